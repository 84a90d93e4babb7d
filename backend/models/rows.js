/**
 * Reads a row and keeps other transactions from changing it until this one ends. An update does
 * that on both engines, where SELECT ... FOR UPDATE exists on only one.
 */
export const lockRow = (db, table, match) =>
  db
    .updateTable(table)
    .set((row) => ({ createdAt: row.ref('createdAt') }))
    .where((row) => row.and(match))
    .returningAll()
    .executeTakeFirst();

export async function countRows(query) {
  const { total } = await query.select((rows) => rows.fn.countAll().as('total')).executeTakeFirst();
  return total;
}

export const deleteExpired = (db, table, now) =>
  db.deleteFrom(table).where('expiresAt', '<=', now).execute();

/** The next place in a loan's events or messages. Their times alone could tie. */
export const nextPosition = (db, table, loanId) =>
  db
    .selectFrom(table)
    .select((rows) => rows.fn.countAll().as('total'))
    .where('loanId', '=', loanId);
