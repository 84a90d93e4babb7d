import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openLibraryAt } from '../catalogue/openLibrary.js';
import { seriesIn } from '../catalogue/series.js';
import { openCatalogueServer } from './support/catalogueServer.js';
import { joinFamily, refused, succeeded } from './support/families.js';
import { worldFor } from './support/world.js';

const ISBN = '9781234567897';
const EDITION = `/isbn/${ISBN}.json`;
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);
const hang = () => {};

const records = () => ({
  [EDITION]: (reply) => reply.writeHead(302, { location: '/books/OL1M.json' }).end(),
  '/books/OL1M.json': {
    key: '/books/OL1M',
    title_prefix: 'The ',
    title: 'Fir Tree',
    works: [{ key: '/works/OL1W' }],
    covers: [-1, 77],
  },
  '/works/OL1W.json': { type: { key: '/type/redirect' }, location: '/works/OL2W' },
  '/works/OL2W.json': {
    authors: [
      { author: { key: '/authors/OL1A' } },
      { author: { key: '/authors/OL2A' } },
      { author: { key: '/../admin' } },
    ],
    series: [{ series: { key: '/series/OL1L' }, position: '3' }],
  },
  '/authors/OL1A.json': { name: 'Hans Christian Andersen' },
  '/authors/OL2A.json': { type: { key: '/type/delete' }, name: 'Removed' },
  '/series/OL1L.json': { name: 'Fairy Tales' },
  '/b/id/77-M.jpg?default=false': JPEG,
});

async function catalogueFor(t, pages) {
  const source = await openCatalogueServer(pages);
  t.after(source.close);
  const env = {
    CATALOGUE_URL: `${source.url}/`,
    COVERS_URL: source.url,
    CATALOGUE_RATE: '1000',
    MAIL_FROM: 'Books <books@example.org>',
  };
  const world = await worldFor(t, { env });
  const family = await joinFamily(world);
  return { source, world, family, lookUp: () => family.call('GET', `/catalogue/${ISBN}`) };
}

test('a look-up follows both kinds of redirect, is made once, and gives a cover through this server', async (t) => {
  const { source, world, family, lookUp } = await catalogueFor(t, records());
  const [{ coverUrl, ...book }] = await Promise.all([1, 2, 3].map(() => succeeded(lookUp())));
  assert.deepEqual(book, {
    isbn: ISBN,
    title: 'The Fir Tree',
    authors: ['Hans Christian Andersen'],
    series: 'Fairy Tales',
    volume: 3,
  });
  await succeeded(lookUp());
  assert.equal(source.calls.length, 7);
  assert.equal(source.calls[0].agent, 'NeighbourhoodBooks (books@example.org)');

  assert.equal((await family.shelve({ ...book, category: 'other' })).coverUrl, coverUrl);
  assert.deepEqual((await world.app.inject(coverUrl)).rawPayload, JPEG);
  await refused(world.call('GET', coverUrl.replace('77', '78')), 404, 'notFound');
  assert.equal(source.calls.length, 8);

  await world.restart();
  assert.equal((await family.shelve({ ...book, category: 'other' })).coverUrl, coverUrl);
});

test('a cover that is not a picture is not passed on', async (t) => {
  const { world, lookUp } = await catalogueFor(t, {
    ...records(),
    '/b/id/77-M.jpg?default=false': Buffer.from('<script>'),
  });
  await refused(world.call('GET', (await succeeded(lookUp())).coverUrl), 404, 'notFound');
});

test('a 404 is "not found", while a 429, an HTML 200 or a hang is an outage that is not remembered', async (t) => {
  const { source, family, lookUp } = await catalogueFor(t, records());
  await refused(family.call('GET', '/catalogue/9780333710937'), 404, 'notFound');

  const outages = [
    (reply) => reply.writeHead(429).end(),
    Buffer.from('<html>Busy</html>'),
    { error: 'busy' },
    Buffer.alloc(2 ** 21, 32),
    hang,
  ];
  for (const outage of outages) {
    source.pages[EDITION] = outage;
    await refused(lookUp(), 503, 'catalogueDown');
  }
  Object.assign(source.pages, records());
  assert.equal((await succeeded(lookUp())).title, 'The Fir Tree');
});

test('one deadline covers a look-up, and what arrived in time is kept', async (t) => {
  const source = await openCatalogueServer({ ...records(), '/authors/OL1A.json': hang });
  t.after(source.close);
  const { book, isWhole } = await openLibraryAt(
    { catalogueUrl: source.url, catalogueRate: 1000 },
    2000,
  )(ISBN);
  assert.deepEqual(
    [book.title, book.authors, book.series, isWhole],
    ['The Fir Tree', [], 'Fairy Tales', false],
  );
});

test('calls are paced, and those whose turn would come too late fail at once', async (t) => {
  const source = await openCatalogueServer({});
  t.after(source.close);
  const lookUp = openLibraryAt({ catalogueUrl: source.url }, 1900);
  const outcomes = await Promise.allSettled(Array.from({ length: 10 }, () => lookUp(ISBN)));
  assert.equal(outcomes.filter(({ reason }) => /too busy/.test(reason?.message)).length, 8);
  assert.ok(source.calls.length <= 2);
});

test('an untidy record can still be saved, and its words are exempt only as they stand', async (t) => {
  const title = `Ring 07700 900123\n${'long '.repeat(60)}`;
  const { family, lookUp } = await catalogueFor(t, {
    [EDITION]: { title, authors: 'nobody', series: [7], covers: [-1] },
  });
  const { coverUrl, ...book } = await succeeded(lookUp());
  const saved = await family.shelve({ ...book, category: 'other' });
  assert.deepEqual([coverUrl, saved.title.length <= 200], [null, true]);

  await succeeded(family.call('PATCH', `/books/${saved.id}`, { title: saved.title, volume: 2 }));
  await refused(
    family.call('PATCH', `/books/${saved.id}`, { title: 'Ring 07700 900124' }),
    400,
    'contactDetails',
  );
  assert.equal((await succeeded(lookUp())).title, book.title);
});

test('series and volume are read from general patterns, and left empty when in doubt', () => {
  const cases = [
    ['Spy x Family, Vol. 3', 'Spy x Family', 3],
    ['Geronimo Stilton #12: Merry Christmas', 'Geronimo Stilton', 12],
    ['Die wilden Hühner Band 4', 'Die wilden Hühner', 4],
    ['Mortelle Adèle, Tome 2 : L’enfer', 'Mortelle Adèle', 2],
    ['ドラえもん 第3巻', 'ドラえもん', 3],
    ['名探偵コナン（２１） (少年サンデーコミックス)', '名探偵コナン', 21],
    ['Wings of Fire: Book Two', 'Wings of Fire', 2],
    ['Mossflower (Redwall, Book XIV)', 'Redwall', 14],
    ['Fire and Ice (Book Two of Warriors)', 'Warriors', 2],
    ['Moominland Midwinter (Moomins, 6)', 'Moomins', 6],
    ['Apollo 13', null, null],
    ['The Book Thief', null, null],
    ['The No. 1 Car Spotter', null, null],
    ['Danny and the Dinosaur (I Can Read Level 1)', null, null],
    ['Heidi (Puffin Classics)', null, null],
  ];
  for (const [title, series, volume] of cases)
    assert.deepEqual(seriesIn({ title }), { series, volume }, title);
  assert.deepEqual(seriesIn({ title: 'Eldest', seriesNotes: ['Inheritance -- bk. 2'] }), {
    series: 'Inheritance',
    volume: 2,
  });
  assert.deepEqual(seriesIn({ title: 'Momo', seriesNotes: ['El barco de vapor -- 31'] }), {
    series: null,
    volume: null,
  });
});

test('whatever the text, a volume is a whole number that a book can hold', () => {
  const piece = fc.constantFrom(
    'Vol.',
    ' ',
    '#',
    '(',
    ')',
    ',',
    'Book ',
    'x',
    'IV',
    '十',
    '九九九',
    '第',
    '巻',
    '12',
    'Two',
    'Cat',
  );
  const holds = (pieces) => {
    const { volume } = seriesIn({ title: pieces.join('') });
    return volume === null || (Number.isInteger(volume) && volume >= 0 && volume <= 9999);
  };
  fc.assert(fc.property(fc.array(piece, { maxLength: 12 }), holds), { seed: 2027, numRuns: 5000 });
});
