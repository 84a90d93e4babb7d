// Each family's count of available books in each series, stored by place. Counting from the books
// would read a scattered page for every neighbour, which slows as the table outgrows the cache.
import { sql } from 'kysely';
import { rowsAround } from './homes.js';

const KEY = ['books.familyId', 'band', 'homeLng', 'category', 'seriesFolded'];

/** Counts again the series of `changedBooks`, or with none given, every series. */
export async function countSeries(db, familyIds, changedBooks) {
  const names = changedBooks?.map((book) => book.seriesFolded).filter(Boolean);
  if (names?.length === 0) return;
  const isChanged = names ? ['seriesFolded', 'in', names] : ['seriesFolded', 'is not', null];

  await db
    .deleteFrom('pinSeries')
    .where('familyId', 'in', familyIds)
    .where(...isChanged)
    .execute();
  const counts = db
    .selectFrom('books')
    .innerJoin('familyPrivate', 'familyPrivate.familyId', 'books.familyId')
    .select([...KEY, db.fn.countAll().as('total')])
    .where('books.familyId', 'in', familyIds)
    .where('status', '=', 'available')
    .where(...isChanged)
    .groupBy(KEY);
  await db
    .insertInto('pinSeries')
    .columns(['familyId', ...KEY.slice(1), 'total'])
    .expression(counts)
    .execute();
}

const containing = (text) => `%${text.replace(/[!%_]/g, '!$&')}%`;

/** The number of matching books, by the id of each family around `home` that has any. */
export async function seriesCountsAround(db, home, { category, seriesFolded }) {
  const rows = await rowsAround(db, 'pinSeries', home)
    .select(['familyId', db.fn.sum('total').as('count')])
    .$if(Boolean(category), (series) => series.where('category', '=', category))
    .where(sql`${sql.ref('seriesFolded')} like ${containing(seriesFolded)} escape '!'`)
    .groupBy('familyId')
    .execute();
  return new Map(rows.map(({ familyId, count }) => [familyId, count]));
}
