import { boundsOfRange } from '../../rules/distance.js';

// Stored with each home, so changing it needs a migration. About 1.1 km.
const BANDS_PER_DEGREE = 100;
const bandOf = (lat) => Math.floor(lat * BANDS_PER_DEGREE);

export const findHome = (db, familyId) =>
  db
    .selectFrom('familyPrivate')
    .innerJoin('families', 'families.id', 'familyId')
    .select(['homeLat as lat', 'homeLng as lng', 'publicLat', 'publicLng'])
    .where('familyId', '=', familyId)
    .executeTakeFirst();

export const homeRow = ({ lat, lng }) => ({ homeLat: lat, homeLng: lng, band: bandOf(lat) });

export function saveHome(db, familyId, point) {
  const home = homeRow(point);
  return db
    .insertInto('familyPrivate')
    .values({ familyId, ...home })
    .onConflict((conflict) => conflict.column('familyId').doUpdateSet(home))
    .execute();
}

/** A query on a table's rows in the bands and longitudes that the range of `home` touches. */
export function rowsAround(db, table, home) {
  const { south, north, spans } = boundsOfRange(home);
  const bands = Array.from(
    { length: bandOf(north) - bandOf(south) + 1 },
    (_, i) => bandOf(south) + i,
  );
  return db
    .selectFrom(table)
    .where('band', 'in', bands)
    .where((row) => row.or(spans.map(({ west, east }) => row.between('homeLng', west, east))));
}
