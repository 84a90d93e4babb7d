/**
 * Runs `work` with a context whose `db` is one transaction, and whose `afterCommit` holds effects
 * back until it has committed. Inside another transaction it joins that one.
 */
export async function inTransaction(ctx, work) {
  if (ctx.db.isTransaction) return work(ctx);

  const effects = [];
  const afterCommit = (effect) => effects.push(effect);
  const result = await ctx.db.transaction().execute((db) => work({ ...ctx, db, afterCommit }));
  for (const effect of effects) ctx.inBackground(() => effect(ctx));
  return result;
}
