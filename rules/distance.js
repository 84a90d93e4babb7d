const EARTH_RADIUS_METRES = 6_371_008.8;
const RADIANS = Math.PI / 180;

export const RANGE_METRES = 2000;
export const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS;

export const wrapLongitude = (lng) => ((((lng + 180) % 360) + 360) % 360) - 180;

export const metresPerDegreeEast = (lat) => METRES_PER_DEGREE * Math.cos(lat * RADIANS);

/** The haversine distance. */
export function metresBetween(a, b) {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const h = north ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** The distance that a family may be told, or null if the two homes are out of range. */
export function distanceInRange(a, b) {
  const metres = metresBetween(a, b);
  return metres <= RANGE_METRES ? Math.round(metres / 100) * 100 : null;
}

/** A short step over ground that is taken to be flat. */
export const stepFrom = ({ lat, lng }, { north = 0, east = 0 }) => ({
  lat: lat + north / METRES_PER_DEGREE,
  lng: wrapLongitude(lng + east / metresPerDegreeEast(lat)),
});

/** Latitudes and longitudes that hold every point in range: two spans at the antimeridian. */
export function boundsOfRange({ lat, lng }) {
  const reach = RANGE_METRES + 1;
  const latReach = reach / METRES_PER_DEGREE;
  const lngReach = reach / metresPerDegreeEast(Math.abs(lat) + latReach);
  const [west, east] = [wrapLongitude(lng - lngReach), wrapLongitude(lng + lngReach)];
  const wrapped = [
    { west, east: 180 },
    { west: -180, east },
  ];
  return {
    south: lat - latReach,
    north: lat + latReach,
    spans: west < east ? [{ west, east }] : wrapped,
  };
}
