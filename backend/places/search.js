import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { readCoordinates } from '../../rules/coordinates.js';
import { wordsOf } from './names.js';

const MOST_PLACES = 25;
const MOST_WORDS = 8;

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

async function buildGazetteer() {
  const [text] = await once(new Worker(new URL('buildGazetteer.js', import.meta.url)), 'message');
  return Buffer.from(text);
}

let gazetteer;

function* placesStartingWith(lines, start) {
  for (let at = lines.indexOf(`\n${start}`); at >= 0; at = lines.indexOf(`\n${start}`, at + 1)) {
    const [, name, region, code, lat, lng] = lines
      .toString('utf8', at + 1, lines.indexOf('\n', at + 1))
      .split('\t');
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
export async function searchPlaces(query) {
  const point = readCoordinates(query);
  if (point) return [{ name: `${point.lat}, ${point.lng}`, region: '', country: '', ...point }];

  const words = wordsOf(query).slice(0, MOST_WORDS);
  if (!words.length) return [];
  const lines = await (gazetteer ??= buildGazetteer());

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
