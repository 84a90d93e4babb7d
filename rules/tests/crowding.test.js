import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { badgesAndDots, FEW_PINS } from '../crowding.js';
import { metresBetween, stepFrom } from '../distance.js';

const metres = fc.integer({ min: -2000, max: 2000 });
const pin = fc
  .record({ north: metres, east: metres })
  .map((step) => stepFrom({ lat: 60, lng: 180 }, step));

test('on a crowded map every pin is drawn, and a dot only where a badge is in its way', () => {
  const crowd = fc.array(pin, { minLength: FEW_PINS + 1, maxLength: 150, size: 'max' });
  const holds = (pins, spacing) => {
    const { badges, dots } = badgesAndDots(pins, spacing);
    assert.deepEqual(new Set([...badges, ...dots]), new Set(pins));
    const inTheWayOf = (one) =>
      badges.filter((badge) => badge !== one && metresBetween(badge, one) < spacing);
    assert.ok(badges.every((badge) => inTheWayOf(badge).length === 0));
    assert.ok(dots.every((dot) => inTheWayOf(dot).length > 0));
  };
  fc.assert(fc.property(crowd, fc.integer({ min: 1, max: 1000 }), holds), { seed: 1, numRuns: 50 });
});

test('a few pins keep their badges, however close', () => {
  const pins = Array.from({ length: FEW_PINS }, () => ({ lat: 1, lng: 1 }));
  assert.deepEqual(badgesAndDots(pins, 500), { badges: pins, dots: [] });
});
