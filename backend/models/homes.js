import { sql } from 'kysely';
import { boundsOfRange } from '../../rules/distance.js';

// Stored with each home, so changing it needs a migration. About 1.1 km.
const BANDS_PER_DEGREE = 100;
const bandOf = (lat) => Math.floor(lat * BANDS_PER_DEGREE);

export const findHome = (db, familyId) =>
  db
    .selectFrom('familyPrivate')
    .select(['homeLat as lat', 'homeLng as lng'])
    .where('familyId', '=', familyId)
    .executeTakeFirst();

export function saveHome(db, familyId, { lat, lng }) {
  const home = { homeLat: lat, homeLng: lng, band: bandOf(lat) };
  return db
    .insertInto('familyPrivate')
    .values({ familyId, ...home })
    .onConflict((conflict) => conflict.column('familyId').doUpdateSet(home))
    .execute();
}

const containing = (text) => `%${text.replace(/[!%_]/g, '!$&')}%`;

/** Families in the box around the range, each with its count of matching available books. */
export function homesAround(db, home, { category, seriesFolded }) {
  const { south, north, spans } = boundsOfRange(home);
  const bands = Array.from(
    { length: bandOf(north) - bandOf(south) + 1 },
    (_, i) => bandOf(south) + i,
  );
  const availableBooks = (query) =>
    query
      .selectFrom('books')
      .select((books) => books.fn.countAll().as('total'))
      .whereRef('books.familyId', '=', 'families.id')
      .where('status', '=', 'available')
      .$if(Boolean(category), (books) => books.where('category', '=', category))
      .$if(Boolean(seriesFolded), (books) =>
        books.where(sql`${sql.ref('seriesFolded')} like ${containing(seriesFolded)} escape '!'`),
      );

  const inSpan = ({ west, east }) =>
    db
      .selectFrom('familyPrivate')
      .innerJoin('families', 'families.id', 'familyPrivate.familyId')
      .select(['familyId', 'displayName', 'publicLat', 'publicLng', 'homeLat', 'homeLng'])
      .select((query) => availableBooks(query).as('count'))
      .where('band', 'in', bands)
      .where((row) => row.between('homeLng', west, east))
      .where((row) => row.between('homeLat', south, north));
  return spans
    .map(inSpan)
    .reduce((all, next) => all.unionAll(next))
    .execute();
}
