import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CATEGORIES } from '../../rules/inputs.js';
import { COUNTED, familyIdOf, JSON_SEPARATOR, packPin, unpackPins } from '../models/pinFormat.js';
import { joinFamily, loanIn, MATILDA, neighboursFor, PARK, succeeded } from './support/families.js';

test('any pins come back from their stored form exactly', () => {
  const degrees = fc.double({ min: -180, max: 180, noNaN: true }).map((value) => value + 0);
  const family = fc.record({
    familyId: fc.uuid(),
    displayName: fc.string({ unit: 'binary' }),
    ...Object.fromEntries(
      ['homeLat', 'homeLng', 'publicLat', 'publicLng'].map((name) => [name, degrees]),
    ),
    ...Object.fromEntries(COUNTED.map((name) => [name, fc.nat(5000)])),
  });
  const roundTrip = (families, category) => {
    const packed = families.map(packPin);
    const pinNumbers = packed.map((pin) => pin.pinNumbers).join('');
    const pinJson = packed.map((pin) => pin.pinJson).join(JSON_SEPARATOR);
    unpackPins({ pinNumbers, pinJson }, category).forEach((pin, n) => {
      const { familyId, displayName, publicLat, publicLng, homeLat, homeLng } = families[n];
      assert.deepEqual(JSON.parse(`${pin.json}}`), {
        familyId,
        displayName,
        lat: publicLat,
        lng: publicLng,
      });
      assert.equal(familyIdOf(pin), familyId);
      assert.deepEqual([pin.lat, pin.lng, pin.count], [homeLat, homeLng, families[n][category]]);
    });
  };
  fc.assert(
    fc.property(fc.array(family, { minLength: 1 }), fc.constantFrom(...COUNTED), roundTrip),
    { seed: 1 },
  );
});

async function assertPinMatchesShelf(viewer, family) {
  const { displayName, publicLat, publicLng } = await family.get('/family');
  const available = (await family.get('/books')).books.filter(
    ({ status }) => status === 'available',
  );
  for (const [category, series] of ['', ...CATEGORIES].flatMap((name) => [
    [name, ''],
    [name, 'Dahl'],
  ])) {
    const count = available.filter(
      (book) => book.category.includes(category) && (book.series ?? '').includes(series),
    ).length;
    const { pins } = await viewer.get(`/map?category=${category}&series=${series}`);
    const pin = pins.find(({ familyId }) => familyId === family.familyId);
    assert.deepEqual(
      pin && [pin.displayName, pin.lat, pin.lng, pin.count],
      count || !(category || series) ? [displayName, publicLat, publicLng, count] : undefined,
    );
  }
}

test('a pin follows every change to its family’s name, home and books', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const book = await lender.shelve({ ...MATILDA, series: 'Dahl Classics' });
  const { loan } = await loanIn(
    'accepted',
    { lender, borrower },
    { ...MATILDA, series: 'Best of Dahl' },
  );
  const changes = [
    () => lender.call('PATCH', '/family', { displayName: '"Müller" \\ 本 🦊}' }),
    () => lender.call('PUT', '/home', { ...PARK, lat: PARK.lat + 0.01 }),
    () => borrower.move(loan, 'handedOver', { barcode: loan.isbn }),
    () => lender.move(loan, 'returned', { barcode: loan.isbn }),
    () => lender.call('PATCH', `/books/${book.id}`, { category: 'manga' }),
    () => lender.call('PATCH', `/books/${book.id}`, { status: 'hidden' }),
    () => lender.call('PATCH', `/books/${book.id}`, { status: 'available' }),
    () => lender.call('PATCH', `/books/${loan.bookId}`, { series: null }),
    () => lender.call('PATCH', `/books/${loan.bookId}`, { series: 'More Dahl' }),
    () => lender.call('DELETE', `/books/${book.id}`),
  ];
  for (const change of changes) {
    await succeeded(change());
    await assertPinMatchesShelf(borrower, lender);
  }
});

test('simultaneous changes to one shelf are all counted, even with a first home', async (t) => {
  const { world, lender, borrower } = await neighboursFor(t);
  const loans = [];
  for (let n = 0; n < 5; n += 1) loans.push((await loanIn('accepted', { lender, borrower })).loan);
  await Promise.all(
    loans.map((loan) => succeeded(borrower.move(loan, 'handedOver', { barcode: loan.isbn }))),
  );
  await assertPinMatchesShelf(borrower, lender);

  for (let round = 0; round < 5; round += 1) {
    const newcomer = await joinFamily(world, { home: null });
    const book = await newcomer.shelve();
    await Promise.all(
      [newcomer.call('DELETE', `/books/${book.id}`), newcomer.call('PUT', '/home', PARK)].map(
        succeeded,
      ),
    );
    await assertPinMatchesShelf(borrower, newcomer);
  }
});
