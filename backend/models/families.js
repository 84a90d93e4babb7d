import { lockRow } from './rows.js';

export const insertFamily = (db, family) => db.insertInto('families').values(family).execute();

export const findFamily = (db, id) =>
  db.selectFrom('families').selectAll().where('id', '=', id).executeTakeFirst();

export const lockFamily = (db, id) => lockRow(db, 'families', { id });

export const updateFamily = (db, id, changes) =>
  db.updateTable('families').set(changes).where('id', '=', id).execute();
