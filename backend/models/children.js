import { lockRow } from './rows.js';

export const insertChild = (db, child) => db.insertInto('children').values(child).execute();

export const childrenOf = (db, familyId) =>
  db
    .selectFrom('children')
    .selectAll()
    .where('familyId', '=', familyId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

export const lockChild = (db, familyId, id) => lockRow(db, 'children', { id, familyId });

export const updateChild = (db, id, changes) =>
  db.updateTable('children').set(changes).where('id', '=', id).execute();

export const deleteChild = (db, id) => db.deleteFrom('children').where('id', '=', id).execute();
