// A pin is stored ready to send, as two texts that the database can join for a whole neighbourhood.
// Making an object of each row, and turning its floats to text and back, costs several times as
// much. To change either text, add a migration that sets them to null.
import { CATEGORIES } from '../../rules/inputs.js';

export const COUNTED = ['all', ...CATEGORIES];
export const JSON_SEPARATOR = '\n';

// Byte offsets in `pinNumbers`, which never leaves the server. Its width is a multiple of three,
// so that its base 64 has no padding and can be joined.
const [LAT, LNG, ID_START, COUNTS] = [0, 8, 16, 20];
const WIDTH = 3 * Math.ceil((COUNTS + 2 * COUNTED.length) / 3);

// One accent would make Node decode and encode the whole reply the slow way.
const asAscii = (json) =>
  json.replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

export function packPin({
  familyId,
  homeLat,
  homeLng,
  displayName,
  publicLat,
  publicLng,
  ...counts
}) {
  const numbers = Buffer.alloc(WIDTH);
  numbers.writeDoubleBE(homeLat, LAT);
  numbers.writeDoubleBE(homeLng, LNG);
  numbers.write(familyId.slice(0, 8), ID_START, 'hex');
  COUNTED.forEach((name, n) => numbers.writeUInt16BE(counts[name], COUNTS + 2 * n));

  const shown = JSON.stringify({ familyId, displayName, lat: publicLat, lng: publicLng });
  return { pinNumbers: numbers.toString('base64'), pinJson: asAscii(shown).slice(0, -1) };
}

/** Gives each pin's home as `lat` and `lng`, its `count` in the category, and its unclosed `json`. */
export function unpackPins({ pinNumbers, pinJson }, category) {
  if (pinJson === null) return [];
  const bytes = Buffer.from(pinNumbers, 'base64');
  const numbers = new DataView(bytes.buffer, bytes.byteOffset);
  const countAt = COUNTS + 2 * COUNTED.indexOf(category || 'all');
  return pinJson.split(JSON_SEPARATOR).map((json, n) => ({
    lat: numbers.getFloat64(n * WIDTH + LAT),
    lng: numbers.getFloat64(n * WIDTH + LNG),
    idStart: numbers.getUint32(n * WIDTH + ID_START),
    count: numbers.getUint16(n * WIDTH + countAt),
    json,
  }));
}

export const familyIdOf = ({ json }) => json.split('"', 4)[3];
