import { sql } from 'kysely';
import { homesAround } from './homes.js';
import { COUNTED, JSON_SEPARATOR, packPin, unpackPins } from './pinFormat.js';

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

/** In the transaction that changes a family's name, home or books, as its last lock. */
export async function drawPins(db, familyIds) {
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
}

export async function familiesWithoutPins(db) {
  const homes = db.selectFrom('familyPrivate').select('familyId').where('pinJson', 'is', null);
  return (await homes.orderBy('familyId').execute()).map((home) => home.familyId);
}

const containing = (text) => `%${text.replace(/[!%_]/g, '!$&')}%`;

/** A series can be any text, so its books are counted on each call. */
const booksInSeries = (query, { category, seriesFolded }) =>
  query
    .selectFrom('books')
    .select(({ cast, fn }) => cast(fn.countAll(), 'text').as('total'))
    .whereRef('books.familyId', '=', 'familyPrivate.familyId')
    .where('status', '=', 'available')
    .$if(Boolean(category), (books) => books.where('category', '=', category))
    .where(sql`${sql.ref('seriesFolded')} like ${containing(seriesFolded)} escape '!'`);

const joined = (text, separator) => sql`string_agg(${text}, ${sql.lit(separator)})`;

/** The other families' pins in the box around the range of `home`, counted under the filter. */
export async function pinsAround(db, familyId, home, filter) {
  const texts = await homesAround(db, home)
    .where('familyId', '!=', familyId)
    .select([
      joined(sql.ref('pinNumbers'), '').as('pinNumbers'),
      joined(sql.ref('pinJson'), JSON_SEPARATOR).as('pinJson'),
    ])
    .$if(Boolean(filter.seriesFolded), (homes) =>
      homes.select((query) => joined(booksInSeries(query, filter), ',').as('seriesCounts')),
    )
    .executeTakeFirst();

  const pins = unpackPins(texts, filter.category);
  texts.seriesCounts?.split(',').forEach((count, n) => (pins[n].count = Number(count)));
  return pins;
}
