const toRow = ({ loanDays, notifyRequests, notifyDue }) => ({
  loanDays,
  notifyRequests: Number(notifyRequests),
  notifyDue: Number(notifyDue),
});

export const saveSettings = (db, familyId, settings) =>
  db
    .insertInto('settings')
    .values({ familyId, ...toRow(settings) })
    .onConflict((conflict) => conflict.column('familyId').doUpdateSet(toRow(settings)))
    .execute();

export async function findSettings(db, familyId) {
  const row = await db
    .selectFrom('settings')
    .selectAll()
    .where('familyId', '=', familyId)
    .executeTakeFirst();
  return (
    row && {
      loanDays: row.loanDays,
      notifyRequests: Boolean(row.notifyRequests),
      notifyDue: Boolean(row.notifyDue),
    }
  );
}
