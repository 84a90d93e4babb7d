import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { metresBetween, stepFrom } from '../../rules/distance.js';
import { DAY } from '../../rules/time.js';
import {
  GRUFFALO,
  joinFamily,
  MATILDA,
  PARK,
  refused,
  succeeded,
  twoNeighbours,
} from './support/families.js';
import { worldFor } from './support/world.js';

test('the map shows a neighbour’s pin, count and rounded distance, and neither home', async (t) => {
  const { lender, borrower } = await twoNeighbours(await worldFor(t));
  await lender.shelve(GRUFFALO);
  await lender.shelve(MATILDA);

  const { centre, pins } = await borrower.get('/map');
  const [{ lat, lng, ...pin }] = pins;
  assert.deepEqual(pin, {
    familyId: lender.familyId,
    displayName: 'Maple House',
    count: 2,
    distanceMetres: 800,
  });
  assert.ok(metresBetween({ lat, lng }, lender.home) >= 95);
  assert.ok(metresBetween(centre, borrower.home) >= 95);
});

test('range holds at 1,999 m and ends at 2,001 m, anywhere on Earth', async (t) => {
  const world = await worldFor(t);
  for (const from of [
    PARK,
    { lat: 70, lng: 25 },
    { lat: -16.8, lng: 179.995 },
    { lat: 0, lng: -180 },
  ]) {
    const family = await joinFamily(world, { from });
    const inRange = [];
    for (const [axis, sign] of [
      ['north', 1],
      ['north', -1],
      ['east', 1],
      ['east', -1],
    ]) {
      inRange.push((await joinFamily(world, { from, [axis]: sign * 1999 })).familyId);
      const far = await joinFamily(world, { from, [axis]: sign * 2001 });
      await refused(family.call('GET', `/families/${far.familyId}/books`), 404, 'notFound');
    }
    const { pins } = await family.get('/map');
    assert.deepEqual(
      pins.map((pin) => pin.familyId),
      inRange.sort(),
    );
  }
});

test('filters ignore case and accents, and take punctuation literally', async (t) => {
  const { lender, borrower } = await twoNeighbours(await worldFor(t));
  await lender.shelve({ title: 'Le Gaulois', category: 'comic', series: 'Astérix' });
  await lender.shelve({ title: 'Howl', category: 'novel', series: '100% Wolf!' });
  const counts = async (query) =>
    (await borrower.get(`/map?${new URLSearchParams(query)}`)).pins.map((pin) => pin.count);

  assert.deepEqual(await counts({ category: '', series: '' }), [2]);
  assert.deepEqual(await counts({ series: ' ASTERI' }), [1]);
  assert.deepEqual(await counts({ series: '% wolf!' }), [1]);
  assert.deepEqual(await counts({ series: 'a_t' }), []);
  assert.deepEqual(await counts({ category: 'novel', series: 'astérix' }), []);
});

test('a neighbour’s shelf names no child, and a family with no home sees nobody', async (t) => {
  const world = await worldFor(t);
  const { lender, borrower } = await twoNeighbours(world);
  await lender.shelve();
  const shelf = await borrower.get(`/families/${lender.familyId}/books`);
  assert.deepEqual([shelf.books[0].title, shelf.family.loanDays], ['The Gruffalo', 21]);
  assert.doesNotMatch(JSON.stringify(shelf), new RegExp(`${lender.child.id}|Bear|example.org`));

  const homeless = await joinFamily(world, { home: null });
  await refused(homeless.call('GET', '/map'), 409, 'homeNeeded');
  await refused(homeless.call('GET', `/families/${lender.familyId}/books`), 404, 'notFound');
  await refused(borrower.call('GET', `/families/${randomUUID()}/books`), 404, 'notFound');
});

test('a home changes five times in 30 days, and the same home keeps its pin', async (t) => {
  const world = await worldFor(t);
  const family = await joinFamily(world);
  const moveTo = (north) => family.call('PUT', '/home', stepFrom(PARK, { north }));
  const pin = await succeeded(moveTo(0));
  for (const north of [300, 600, 900, 1200]) await succeeded(moveTo(north));
  assert.deepEqual(await succeeded(moveTo(0)), pin);

  assert.equal(
    (await refused(moveTo(300), 429, 'tooManyHomeChanges')).retryAfterSeconds,
    30 * 86_400,
  );
  assert.deepEqual(await succeeded(moveTo(0)), pin);
  world.pass(30 * DAY);
  await succeeded(moveTo(300));
});
