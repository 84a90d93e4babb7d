import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stepFrom } from '../../rules/distance.js';
import { DAY } from '../../rules/time.js';
import {
  GRUFFALO,
  loanIn,
  MATILDA,
  neighboursFor,
  NO_ISBN,
  PARK,
  refused,
  succeeded,
} from './support/families.js';

test('a book added by its ten-digit ISBN is handed over by its thirteen-digit barcode', async (t) => {
  const families = await neighboursFor(t);
  const { loan } = await loanIn('accepted', families, { ...NO_ISBN, isbn: '2253002690' });
  const { state } = await succeeded(
    families.borrower.move(loan, 'handedOver', { barcode: '9782253002697' }),
  );
  assert.equal(state, 'handedOver');
});

test('a 979 ISBN is stored; a shop barcode and a misprint are not looked up, stored or corrected', async (t) => {
  const { lender } = await neighboursFor(t);
  const faults = { '078073003501': /not an ISBN/, '978-3-453-05829-1': /last digit.*no ISBN/ };
  for (const [isbn, cause] of Object.entries(faults)) {
    const book = { ...NO_ISBN, isbn, authors: [], ownerChildId: lender.child.id };
    for (const call of [
      lender.call('POST', '/books', book),
      lender.call('GET', `/catalogue/${isbn}`),
    ]) {
      assert.match((await refused(call, 400, 'invalidInput')).error, cause);
    }
  }
  await lender.shelve({ ...NO_ISBN, isbn: '979-8-88890-450-3' });
  assert.deepEqual(
    (await lender.get('/books')).books.map((book) => book.isbn),
    ['9798888904503'],
  );
});

test('a book with no ISBN moves when both parents tap, and not when one taps twice', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const { book, loan } = await loanIn('accepted', { lender, borrower }, NO_ISBN);
  await refused(borrower.move(loan, 'handedOver', { barcode: GRUFFALO.isbn }), 409, 'wrongBook');

  for (const [from, to, first, second] of [
    ['accepted', 'handedOver', borrower, lender],
    ['handedOver', 'returned', lender, borrower],
  ]) {
    const waiting = await succeeded(first.move(loan, to));
    assert.deepEqual([waiting.state, waiting.actions.includes(to)], [from, false]);
    await refused(first.move(loan, to), 409, 'alreadyTapped');
    assert.equal((await succeeded(second.move(loan, to))).state, to);
  }
  assert.equal((await lender.bookNow(book)).status, 'available');
});

test('once overdue the lender’s tap alone returns a book with no ISBN, and never one that has one', async (t) => {
  const { world, lender, borrower } = await neighboursFor(t);
  const lend = async (book) => (await loanIn('handedOver', { lender, borrower }, book)).loan;
  const [plain, other, barcoded] = [await lend(NO_ISBN), await lend(NO_ISBN), await lend(GRUFFALO)];
  world.pass(22 * DAY);
  assert.equal((await succeeded(lender.move(plain, 'returned'))).state, 'returned');
  assert.equal((await succeeded(borrower.move(other, 'returned'))).state, 'handedOver');
  await refused(lender.move(barcoded, 'returned'), 409, 'scanNeeded');
});

test('a handover at 09:00 in Sydney on 9 October is due on 30 October, and overdue only after', async (t) => {
  const families = await neighboursFor(t, { now: Date.parse('2027-10-09T09:00:00+11:00') });
  const { loan } = await loanIn('handedOver', families);
  assert.equal(Date.parse(loan.dueAt), Date.parse('2027-10-30T09:00:00+11:00'));

  const isOverdue = async () => (await families.lender.get(`/loans/${loan.id}`)).overdue;
  families.world.pass(21 * DAY);
  assert.equal(await isOverdue(), false);
  families.world.pass(1);
  assert.equal(await isOverdue(), true);
});

test('the loan length is the lender’s, read at handover', async (t) => {
  const { world, lender, borrower } = await neighboursFor(t);
  const { loan } = await loanIn('accepted', { lender, borrower });
  const change = (family, loanDays) => family.call('PATCH', '/settings', { loanDays });
  for (const loanDays of [6, 43]) await refused(change(lender, loanDays), 400, 'invalidInput');
  assert.deepEqual(await succeeded(change(lender, 7)), {
    loanDays: 7,
    notifyRequests: true,
    notifyDue: true,
  });
  await succeeded(change(borrower, 42));

  const { dueAt } = await succeeded(borrower.move(loan, 'handedOver', { barcode: GRUFFALO.isbn }));
  assert.equal(Date.parse(dueAt), world.now + 7 * DAY);
  await succeeded(change(lender, 28));
  assert.equal((await borrower.get(`/loans/${loan.id}`)).dueAt, dueAt);
});

test('range is checked at the request and the approval, and not after', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const draft = await loanIn('draft', { lender, borrower });
  const requested = await loanIn('requested', { lender, borrower });
  const unasked = await lender.shelve();
  await succeeded(lender.call('PUT', '/home', stepFrom(PARK, { north: 5000 })));

  for (const call of [borrower.ask(unasked), borrower.move(draft.loan, 'requested')]) {
    assert.equal((await refused(call, 409, 'outOfRange')).error, 'This family is out of range');
  }
  await succeeded(lender.move(requested.loan, 'accepted'));
  await succeeded(borrower.move(requested.loan, 'handedOver', { barcode: GRUFFALO.isbn }));
});

test('a held book cannot be deleted; after the return it can, and the old loan still shows', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const { book, loan } = await loanIn('handedOver', { lender, borrower });
  const remove = (family) => family.call('DELETE', `/books/${book.id}`);
  assert.match(
    (await refused(remove(lender), 409, 'bookHeldNotDeleted')).error,
    /A loan holds this book/,
  );

  await succeeded(lender.move(loan, 'returned', { barcode: book.isbn }));
  const draft = await succeeded(borrower.ask(book));
  await refused(remove(borrower), 404, 'notFound');
  await succeeded(remove(lender));

  for (const family of [lender, borrower]) {
    const { state, title } = await family.get(`/loans/${loan.id}`);
    assert.deepEqual([state, title], ['returned', 'The Gruffalo']);
  }
  assert.equal((await borrower.get(`/loans/${draft.id}`)).state, 'cancelled');
});

test('a held book keeps its ISBN and status, and an edit changes only what it names', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const { book } = await loanIn(
    'requested',
    { lender, borrower },
    { ...GRUFFALO, series: 'Gruffalo', volume: 1 },
  );
  const edit = (changes, family = lender) => family.call('PATCH', `/books/${book.id}`, changes);
  for (const changes of [{ isbn: null }, { isbn: MATILDA.isbn }, { status: 'hidden' }])
    await refused(edit(changes), 409, 'bookHeld');
  await refused(edit({ title: 'Mine now' }, borrower), 404, 'notFound');
  await refused(edit({ ownerChildId: borrower.child.id }), 404, 'notFound');
  await refused(edit({ series: 'see example.com' }), 400, 'contactDetails');

  const edited = await succeeded(edit({ title: 'Gruffalo', isbn: '0333710932', volume: null }));
  assert.deepEqual(edited, { ...book, title: 'Gruffalo', volume: null, reserved: true });
});

test('a hidden book is seen by nobody, and a draft takes the ISBN that the book has at approval', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const { book, loan } = await loanIn('draft', { lender, borrower });
  const edit = (changes) => succeeded(lender.call('PATCH', `/books/${book.id}`, changes));
  await edit({ status: 'hidden', isbn: MATILDA.isbn });
  assert.deepEqual((await borrower.get(`/families/${lender.familyId}/books`)).books, []);
  await refused(borrower.ask(book), 404, 'notFound');
  await refused(borrower.move(loan, 'requested'), 404, 'notFound');

  await edit({ status: 'available' });
  assert.equal((await succeeded(borrower.move(loan, 'requested'))).isbn, MATILDA.isbn);
});
