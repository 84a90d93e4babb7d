import { addIndex, ownedBy, required } from './columns.js';

// All of this is derived. The server fills it in at start for each home whose pin is null.
export async function up(db) {
  for (const column of ['pinNumbers', 'pinJson'])
    await db.schema.alterTable('familyPrivate').addColumn(column, 'text').execute();
  await db.schema.dropIndex('familyPrivate_band_homeLng_homeLat_familyId').execute();
  await db.schema
    .createIndex('familyPrivate_pins')
    .on('familyPrivate')
    .columns(['band', 'homeLng', 'homeLat', 'familyId', 'pinNumbers', 'pinJson'])
    .execute();

  await db.schema
    .createTable('pinSeries')
    .addColumn('familyId', 'text', ownedBy('families'))
    .addColumn('band', 'integer', required)
    .addColumn('homeLng', 'double precision', required)
    .addColumn('category', 'text', required)
    .addColumn('seriesFolded', 'text', required)
    .addColumn('total', 'integer', required)
    .execute();
  await addIndex(db, 'pinSeries', 'familyId');
  await addIndex(
    db,
    'pinSeries',
    'band',
    'homeLng',
    'seriesFolded',
    'category',
    'total',
    'familyId',
  );
}
