export const insertVisit = (db, visit) => db.insertInto('portalVisits').values(visit).execute();

export const findVisit = (db, tokenHash, now) =>
  db
    .selectFrom('portalVisits')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

/** Spends one try before the code is compared. Nothing is returned once they are used up. */
export const spendCodeTry = (db, tokenHash, mostTries) =>
  db
    .updateTable('portalVisits')
    .set((visit) => ({ codeTries: visit('codeTries', '+', 1) }))
    .where('tokenHash', '=', tokenHash)
    .where('codeTries', '<', mostTries)
    .returning('codeTries')
    .executeTakeFirst();

export const deleteVisit = (db, tokenHash) =>
  db
    .deleteFrom('portalVisits')
    .where('tokenHash', '=', tokenHash)
    .returning('email')
    .executeTakeFirst();

export const deleteOtherVisits = (db, email, tokenHash) =>
  db
    .deleteFrom('portalVisits')
    .where('email', '=', email)
    .where('tokenHash', '!=', tokenHash)
    .execute();

export const deleteVisitsOf = (db, email) =>
  db.deleteFrom('portalVisits').where('email', '=', email).execute();
