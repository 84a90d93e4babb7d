export const findInstallation = (db) =>
  db.selectFrom('installation').selectAll().executeTakeFirst();

export const saveInstallationOnce = (db, installation) =>
  db
    .insertInto('installation')
    .values({ id: 1, ...installation })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
