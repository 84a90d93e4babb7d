import { MAX_LATITUDE } from './grid.js';

const DEGREES = String.raw`([+-]?\d{1,3}(?:[.,]\d+)?)\s*°?\s*`;
const PAIR = new RegExp(String.raw`^\(?${DEGREES}([NS])?(?:\s*[,;]\s*|\s+)${DEGREES}([EW])?\)?$`);

const signed = (degrees, hemisphere) => {
  const value = Number(degrees.replace(',', '.'));
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(value) : value;
};

/** Decimal degrees as map apps copy them, such as "51.5074, -0.1278", or null. */
export function readCoordinates(text) {
  const plain = text
    .normalize('NFKC')
    .replace(/[\u2212\p{Pd}]/gu, '-')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toUpperCase();
  const pair = PAIR.exec(plain);
  // Whole degrees are never a home, and "51,5" is more likely half of a pair.
  if (!pair || !/[.,]/.test(pair[1] + pair[3])) return null;

  const point = { lat: signed(pair[1], pair[2]), lng: signed(pair[3], pair[4]) };
  return Math.abs(point.lat) <= MAX_LATITUDE && Math.abs(point.lng) <= 180 ? point : null;
}
