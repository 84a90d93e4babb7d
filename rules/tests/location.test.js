import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { readCoordinates } from '../coordinates.js';
import { boundsOfRange, distanceInRange, metresBetween, stepFrom } from '../distance.js';
import { blockAround, cellAround, publicPointFor } from '../grid.js';
import { always, anyPoint, between } from './support.js';

const drawsFor = (seed) => (n) => {
  const bytes = createHash('sha256').update(`${seed} ${n}`).digest();
  return [bytes.readUInt32BE(0) / 2 ** 32, bytes.readUInt32BE(4) / 2 ** 32];
};

test('distances match known figures, and are told to the nearest 100 m', () => {
  assert.equal(Math.round(metresBetween({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })), 111_195);
  assert.equal(
    Math.round(metresBetween({ lat: 60, lng: 179.99 }, { lat: 60, lng: -179.99 })),
    1112,
  );
  const from = { lat: 48, lng: 2 };
  const told = [49, 51, 1999, 2001].map((north) =>
    distanceInRange(from, stepFrom(from, { north })),
  );
  assert.deepEqual(told, [0, 100, 2000, null]);
});

test('the box around a home holds every point in range', () => {
  always(anyPoint, between(0, 2 * Math.PI), (home, angle) => {
    const other = stepFrom(home, { north: 1999 * Math.cos(angle), east: 1999 * Math.sin(angle) });
    const { south, north, spans } = boundsOfRange(home);
    assert.ok(other.lat >= south && other.lat <= north);
    assert.ok(spans.some(({ west, east }) => other.lng >= west && other.lng <= east));
  });
});

test('a doorstep settles within 45 m on a point that can be saved, and then stays there', () => {
  always(anyPoint, (doorstep) => {
    const { centre } = blockAround(doorstep);
    assert.ok(metresBetween(doorstep, centre) < 45);
    assert.ok(Math.abs(centre.lat) <= 85 && Math.abs(centre.lng) <= 180);
    assert.deepEqual(blockAround(centre).centre, centre);
  });
});

test('the pin is at least 50 m from any doorstep, and within 100 m of its cell’s centre', () => {
  always(anyPoint, fc.nat(), (doorstep, seed) => {
    const home = blockAround(doorstep).centre;
    const pin = publicPointFor(home, drawsFor(seed));
    assert.ok(metresBetween(pin, doorstep) >= 50);
    assert.ok(metresBetween(pin, cellAround(home).centre) <= 100.01);
  });
});

test('coordinates are read as map apps and people write them, or not at all', () => {
  const forms = [
    '51.443, -0.274',
    ' 51.443 −0.274\n',
    '51,443; -0,274',
    '51,443, -0,274',
    '(51.443,-0.274)',
    '51.443° N, 0.274° w',
  ];
  for (const form of forms)
    assert.deepEqual(readCoordinates(form), { lat: 51.443, lng: -0.274 }, form);
  for (const form of ['', 'London', '51.443', '51,443', '51,44', '91.0, 0.1', '1.5, 181.0']) {
    assert.equal(readCoordinates(form), null, form);
  }
});
