import { addIndex } from './columns.js';

// The pin's columns are derived. The server fills any that are null when it starts.
export async function up(db) {
  for (const column of ['pinNumbers', 'pinJson'])
    await db.schema.alterTable('familyPrivate').addColumn(column, 'text').execute();
  await db.schema.dropIndex('familyPrivate_band_homeLng_homeLat_familyId').execute();
  await db.schema
    .createIndex('familyPrivate_pins')
    .on('familyPrivate')
    .columns(['band', 'homeLng', 'homeLat', 'familyId', 'pinNumbers', 'pinJson'])
    .execute();

  await db.schema.dropIndex('books_familyId_status_category').execute();
  await addIndex(db, 'books', 'familyId', 'status', 'category', 'seriesFolded');
}
