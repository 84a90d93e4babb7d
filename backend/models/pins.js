import { sql } from 'kysely';
import { boundsOfRange } from '../../rules/distance.js';
import { rowsAround } from './homes.js';
import { COUNTED, familyIdOf, JSON_SEPARATOR, packPin, unpackPins } from './pinFormat.js';
import { countSeries, seriesCountsAround } from './pinSeries.js';

const countOf = ({ fn }, name) =>
  name === 'all' ? fn.count('category') : fn.countAll().filterWhere('category', '=', name);

const namesAndCounts = (db, familyIds) =>
  db
    .selectFrom('families')
    .leftJoin('books', (join) =>
      join.onRef('books.familyId', '=', 'families.id').on('status', '=', 'available'),
    )
    .select(['families.id', 'displayName', 'publicLat', 'publicLng'])
    .select((row) => COUNTED.map((name) => countOf(row, name).as(name)))
    .where('families.id', 'in', familyIds)
    .groupBy('families.id')
    .execute();

/**
 * In the transaction that changes a family's name, home or books, as its last lock. If only some
 * books changed, `changedBooks` holds them as they were and as they are.
 */
export async function drawPins(db, familyIds, changedBooks) {
  // Locked before counting, so that of two changes to one shelf, the later sees the earlier.
  const homes = await db
    .updateTable('familyPrivate')
    .set((row) => ({ band: row.ref('band') }))
    .where('familyId', 'in', familyIds)
    .returningAll()
    .execute();
  if (!homes.length) return;

  const families = new Map((await namesAndCounts(db, familyIds)).map((row) => [row.id, row]));
  await db
    .insertInto('familyPrivate')
    .values(
      homes.map((home) => ({ ...home, ...packPin({ ...home, ...families.get(home.familyId) }) })),
    )
    .onConflict((conflict) =>
      conflict.column('familyId').doUpdateSet(({ ref }) => ({
        pinNumbers: ref('excluded.pinNumbers'),
        pinJson: ref('excluded.pinJson'),
      })),
    )
    .execute();
  await countSeries(db, familyIds, changedBooks);
}

export async function familiesWithoutPins(db) {
  const homes = db.selectFrom('familyPrivate').select('familyId').where('pinJson', 'is', null);
  return (await homes.orderBy('familyId').execute()).map((home) => home.familyId);
}

const joined = (column, separator) =>
  sql`string_agg(${sql.ref(column)}, ${sql.lit(separator)})`.as(column);

/** The other families' pins in the box around the range of `home`, counted under the filter. */
export async function pinsAround(db, familyId, home, filter) {
  const { south, north } = boundsOfRange(home);
  const texts = await rowsAround(db, 'familyPrivate', home)
    .where((row) => row.between('homeLat', south, north))
    .where('familyId', '!=', familyId)
    .select([joined('pinNumbers', ''), joined('pinJson', JSON_SEPARATOR)])
    .executeTakeFirst();
  const pins = unpackPins(texts, filter.category);
  if (!filter.seriesFolded) return pins;

  const counts = await seriesCountsAround(db, home, filter);
  for (const pin of pins) pin.count = counts.get(familyIdOf(pin)) ?? 0;
  return pins;
}
