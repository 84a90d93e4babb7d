import { lockRow } from './rows.js';

const accounts = (db) =>
  db
    .selectFrom('parents')
    .innerJoin('families', 'families.authUserId', 'parents.id')
    .select([
      'parents.id as parentId',
      'families.id as familyId',
      'email',
      'keyNumber',
      'keyIssuedAt',
      'displayName',
    ]);

export const findAccountByEmail = (db, email) =>
  accounts(db).where('email', '=', email).executeTakeFirst();

export const findAccountOfFamily = (db, familyId) =>
  accounts(db).where('families.id', '=', familyId).executeTakeFirst();

export const findAccountByKey = (db, keyHash) =>
  accounts(db).where('keyHash', '=', keyHash).executeTakeFirst();

/** The lock orders a sign-in against the replacement of its key. */
export async function lockAccountByKey(db, keyHash) {
  return (await lockRow(db, 'parents', { keyHash })) && findAccountByKey(db, keyHash);
}

/** Nothing is returned if the address is taken. */
export const insertParent = (db, parent) =>
  db
    .insertInto('parents')
    .values(parent)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();

/** Nothing is returned if the key with that number has been replaced already. */
export const swapKey = (db, parentId, keyNumber, key) =>
  db
    .updateTable('parents')
    .set({ ...key, keyNumber: keyNumber + 1 })
    .where('id', '=', parentId)
    .where('keyNumber', '=', keyNumber)
    .returning('id')
    .executeTakeFirst();

export const deleteParent = (db, id) => db.deleteFrom('parents').where('id', '=', id).execute();
