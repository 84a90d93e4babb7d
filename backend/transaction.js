import { sql } from 'kysely';

const DEADLOCK = '40P01';

/**
 * Runs `work` with a context whose `db` is one transaction, and whose `afterCommit` holds effects
 * back until it has committed. Inside another transaction it joins that one.
 */
export async function inTransaction(ctx, work, triesLeft = 3) {
  if (ctx.db.isTransaction) return work(ctx);

  const effects = [];
  const afterCommit = (effect) => effects.push(effect);
  try {
    const result = await ctx.db.transaction().execute((db) => work({ ...ctx, db, afterCommit }));
    for (const effect of effects) ctx.inBackground(() => effect(ctx));
    return result;
  } catch (error) {
    // A deletion's cascade takes locks in an order of its own. The loser was undone whole.
    if (error.code === DEADLOCK && triesLeft) return inTransaction(ctx, work, triesLeft - 1);
    throw error;
  }
}

/** Within a transaction: if `work` fails, only its own changes and effects are undone. */
export async function inSavepoint(ctx, work) {
  const effects = [];
  await sql`savepoint attempt`.execute(ctx.db);
  try {
    const result = await work({ ...ctx, afterCommit: (effect) => effects.push(effect) });
    for (const effect of effects) ctx.afterCommit(effect);
    return result;
  } catch (error) {
    await sql`rollback to savepoint attempt`.execute(ctx.db);
    throw error;
  }
}
