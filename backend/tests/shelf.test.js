import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readIsbn } from '../../rules/isbn.js';
import { LIMITS } from '../../rules/limits.js';
import { refuseUnfitText } from '../services/publicText.js';
import { STAND_IN_BOOKS } from '../catalogue/standIn.js';
import { GRUFFALO, joinFamily, refused, twoNeighbours } from './support/families.js';
import { worldFor } from './support/world.js';

test('the catalogue answers either form of an ISBN, and 404 for one it lacks', async (t) => {
  const family = await joinFamily(await worldFor(t));
  assert.deepEqual(await family.get('/catalogue/0-439-84681-1'), {
    isbn: '9780439846813',
    title: 'The Stonekeeper',
    authors: ['Kazu Kibuishi'],
    series: 'Amulet',
    volume: 1,
    coverUrl: null,
  });
  await refused(family.call('GET', '/catalogue/9781234567897'), 404, 'notFound');
  for (const { isbn } of STAND_IN_BOOKS) assert.deepEqual(readIsbn(isbn), { isbn });
});

test('a book is stored tidy, with its ISBN as ISBN-13', async (t) => {
  const family = await joinFamily(await worldFor(t));
  const book = await family.shelve({
    isbn: 'ISBN 0-333-71093-2',
    title: ' The\u0000  Gruffalo\r\n',
    authors: ['Rene\u0301 '],
    series: ' ',
    category: 'other',
  });
  assert.deepEqual(
    [book.isbn, book.title, book.authors, book.series, book.volume, book.status, book.reserved],
    ['9780333710937', 'The Gruffalo', ['René'], null, null, 'available', false],
  );
  assert.deepEqual(await family.get('/books'), { books: [book] });
  assert.equal((await family.shelve({ ...GRUFFALO, isbn: '' })).isbn, null);
});

test('a book cannot be given to another family’s child', async (t) => {
  const { lender, borrower } = await twoNeighbours(await worldFor(t));
  const book = { ...GRUFFALO, authors: [], ownerChildId: borrower.child.id };
  await refused(lender.call('POST', '/books', book), 404, 'notFound');
});

test('the limit on children holds when they are added at once', async (t) => {
  const family = await joinFamily(await worldFor(t));
  const add = () => family.call('POST', '/children', { nickname: 'Twin', ageBand: '0-5' });
  await Promise.all(Array.from({ length: LIMITS.childrenPerFamily + 5 }, add));
  assert.equal((await family.get('/family')).children.length, LIMITS.childrenPerFamily);
  await refused(add(), 409, 'tooManyChildren');
});

test('unfit text is refused with the field’s name', async (t) => {
  const family = await joinFamily(await worldFor(t));
  const book = { ...GRUFFALO, ownerChildId: family.child.id, authors: ['mail me@example.org'] };
  assert.equal(
    (await refused(family.call('POST', '/books', book), 400, 'contactDetails')).field,
    'authors',
  );
});

test('rude words and contact details are caught, and innocent titles and names pass', () => {
  const verdictOn = (title, catalogued) => {
    try {
      refuseUnfitText({ title }, catalogued);
      return 'fine';
    } catch (refusal) {
      return refusal.code;
    }
  };
  const expected = {
    fine: [
      'Moby Dick',
      'Dick Bruna',
      'The Dickinsons',
      'The Owl and the Pussy-Cat',
      'The Cummings Family',
      'Fukuda Family',
      'Penistone Readers',
      'Scunthorpe Stories',
      'Fagin’s Girl',
      'War Horse 1914–1918',
      '20,000 Leagues Under the Sea',
      '1 2 3 4 5 6 7 Ducks',
      'Mr.Men',
      'The 717 Club',
      '1,455 Facts',
      'Boeing 717s',
    ],
    blockedWords: [
      'Shit',
      'sh1tty',
      'a55',
      'Bullshit',
      'F\u200Buck',
      'ＦＵＣＫ',
      'Dickhead',
      'Wankers',
      'Assholes',
    ],
    contactDetails: [
      'www.example',
      'see example.com',
      'https://x',
      'a@b.org',
      '07700 900123',
      '(555) 010-0199',
    ],
  };
  for (const [verdict, titles] of Object.entries(expected)) {
    for (const title of titles) assert.equal(verdictOn(title), verdict, title);
  }
  for (let n = 0; n < 10_000; n += 1) assert.equal(verdictOn(`Book ${n}`), 'fine', `Book ${n}`);
  assert.equal(verdictOn('Call 8675309', { title: 'call 8675309' }), 'fine');
});

test('a series that folds to many times its length is stored whole, and found', async (t) => {
  const { lender, borrower } = await twoNeighbours(await worldFor(t));
  // It folds to 6,600 bytes, which fit in a PostgreSQL index only by compression.
  const series = '\uFDFA'.repeat(LIMITS.series);

  assert.equal((await lender.shelve({ ...GRUFFALO, series })).series, series);
  assert.equal((await borrower.get(`/map?series=${encodeURIComponent(series)}`)).pins.length, 1);
});
