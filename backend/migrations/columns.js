export const primary = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const unique = (column) => column.notNull().unique();

/** The row goes when its owner does. */
export const ownedBy = (table) => (column) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');

/** The row outlives what it points at. */
export const pointsAt = (table) => (column) =>
  column.references(`${table}.id`).onDelete('set null');

export const addIndex = (db, table, ...columns) =>
  db.schema
    .createIndex(`${table}_${columns.join('_')}`)
    .on(table)
    .columns(columns)
    .execute();
