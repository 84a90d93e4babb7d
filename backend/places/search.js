import fs from 'node:fs';
import path from 'node:path';
import { readCoordinates } from '../../rules/coordinates.js';
import { wordsOf } from './names.js';

/** Written by scripts/buildPlaces.js. */
export const GAZETTEER = path.join(import.meta.dirname, 'dist/gazetteer.tsv');

const MOST_PLACES = 25;
const MOST_WORDS = 8;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

let gazetteer;

function lineAround(lines, offset) {
  const start = offset && lines.lastIndexOf('\n', offset - 1) + 1;
  const next = lines.indexOf('\n', offset) + 1;
  return { start, next, text: lines.toString('utf8', start, next - 1) };
}

/** A binary search, for the offset of the first line that does not sort before `text`. */
function firstLineFrom(lines, text) {
  let [low, high] = [0, lines.length];
  while (low < high) {
    const line = lineAround(lines, (low + high) >> 1);
    if (line.text < text) low = line.next;
    else high = line.start;
  }
  return low;
}

function* placesStartingWith(lines, start) {
  for (let at = firstLineFrom(lines, start); at < lines.length;) {
    const { text, next } = lineAround(lines, at);
    if (!text.startsWith(start)) return;
    at = next;
    const [, name, region, code, lat, lng] = text.split('\t');
    yield {
      name,
      region,
      code,
      country: countryNames.of(code),
      lat: Number(lat),
      lng: Number(lng),
    };
  }
}

function isWithin({ region, country, code }, words) {
  const around = wordsOf(`${region} ${country} ${code} ${{ GB: 'uk', US: 'usa' }[code] ?? ''}`);
  return words.every((word) => around.some((known) => known.startsWith(word)));
}

/** Whole names first, then a name followed by its region or country, then names that start so. */
export function searchPlaces(query) {
  const point = readCoordinates(query);
  if (point) return [{ name: `${point.lat}, ${point.lng}`, region: '', country: '', ...point }];

  const words = wordsOf(query).slice(0, MOST_WORDS);
  if (!words.length) return [];
  const lines = (gazetteer ??= fs.readFileSync(GAZETTEER));

  const readings = words.map((_, n) => [
    `${words.slice(0, words.length - n).join(' ')}\t`,
    words.slice(words.length - n),
  ]);
  const places = new Map();
  for (const [start, qualifiers] of [...readings, [words.join(' '), []]]) {
    for (const place of placesStartingWith(lines, start)) {
      if (isWithin(place, qualifiers)) places.set(`${place.name} ${place.lat} ${place.lng}`, place);
      if (places.size === MOST_PLACES) return [...places.values()];
    }
  }
  return [...places.values()];
}
