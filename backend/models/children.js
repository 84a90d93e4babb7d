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
