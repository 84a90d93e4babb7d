import {
  METRES_PER_DEGREE,
  metresBetween,
  metresPerDegreeEast,
  stepFrom,
  wrapLongitude,
} from './distance.js';

export const MAX_LATITUDE = 85;

const CELL_METRES = 250;
const BLOCKS_ACROSS_A_CELL = 4;
const MAX_OFFSET_METRES = 100;
// A doorstep is at most 45 m from its block's centre, so this keeps the pin 50 m from the door.
const MIN_PIN_METRES = 95;

const withinLatitudes = (lat) => Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));

function squareAround({ lat, lng }, divisions) {
  const cellHeight = CELL_METRES / METRES_PER_DEGREE;
  const rowLat = (Math.floor(lat / cellHeight) + 0.5) * cellHeight;
  // A whole number of columns, so that each row closes at the antimeridian.
  const columns = Math.round((360 * metresPerDegreeEast(rowLat)) / CELL_METRES);

  const height = cellHeight / divisions;
  const width = 360 / columns / divisions;
  const south = Math.floor(lat / height) * height;
  const west = Math.floor((wrapLongitude(lng) + 180) / width) * width - 180;
  return {
    centre: { lat: withinLatitudes(south + height / 2), lng: west + width / 2 },
    corners: [
      { lat: south, lng: west },
      { lat: south, lng: west + width },
      { lat: south + height, lng: west + width },
      { lat: south + height, lng: west },
    ],
  };
}

export const cellAround = (point) => squareAround(point, 1);

/** The app saves a block's centre as the home, so the doorstep never leaves the phone. */
export const blockAround = (point) => squareAround(point, BLOCKS_ACROSS_A_CELL);

/**
 * The point that neighbours see. `drawAt(n)` gives two numbers in [0, 1), and must be secret and
 * stable for the family. At least one draw in eleven is far enough from the home.
 */
export function publicPointFor(home, drawAt) {
  const { centre } = cellAround(home);
  for (let n = 0; ; n += 1) {
    const [area, turn] = drawAt(n);
    const metres = MAX_OFFSET_METRES * Math.sqrt(area);
    const angle = 2 * Math.PI * turn;
    const pin = stepFrom(centre, {
      north: metres * Math.cos(angle),
      east: metres * Math.sin(angle),
    });
    if (metresBetween(pin, home) >= MIN_PIN_METRES) return pin;
  }
}
