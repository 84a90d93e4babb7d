import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../rules/time.js';
import {
  GRUFFALO,
  joinFamily,
  loanIn,
  MATILDA,
  refused,
  succeeded,
  neighboursFor,
} from './support/families.js';

test('acceptance check 7: a request is a draft until the parent approves, then the lender sees it', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const { book, loan } = await loanIn('draft', { lender, borrower });
  assert.deepEqual([loan.state, loan.actions], ['draft', ['requested', 'cancelled']]);
  assert.deepEqual(await lender.get('/loans'), { loans: [] });
  assert.equal((await lender.bookNow(book)).reserved, false);

  await succeeded(borrower.move(loan, 'requested'));
  const seen = await lender.get(`/loans/${loan.id}`);
  assert.deepEqual([seen.state, seen.otherFamilyName], ['requested', 'The Blue Door']);
  assert.deepEqual(seen.actions, ['accepted', 'declined', 'cancelled']);
  assert.doesNotMatch(
    JSON.stringify(seen),
    new RegExp(`${borrower.child.id}|borrowerChildId|draft`),
  );
  const { status, reserved } = await lender.bookNow(book);
  assert.deepEqual([status, reserved], ['available', true]);
});

test('acceptance check 8: a different barcode leaves the loan accepted', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const { loan } = await loanIn('accepted', { lender, borrower });
  for (const barcode of [MATILDA.isbn, '012345678905', 'hello']) {
    const { error } = await refused(
      borrower.move(loan, 'handedOver', { barcode }),
      409,
      'wrongBook',
    );
    assert.equal(error, 'This is not the requested book');
  }
  await refused(borrower.move(loan, 'handedOver'), 409, 'scanNeeded');
  assert.equal((await borrower.get(`/loans/${loan.id}`)).state, 'accepted');
});

test('acceptance check 9: the right barcode hands the book over for 21 days', async (t) => {
  const { world, lender, borrower } = await neighboursFor(t);
  const { book, loan } = await loanIn('accepted', { lender, borrower });
  world.pass(2 * DAY);
  const lent = await succeeded(borrower.move(loan, 'handedOver', { barcode: GRUFFALO.isbn }));
  assert.deepEqual(
    [lent.state, lent.handoverScanAt, lent.dueAt],
    ['handedOver', '2027-03-03T09:00:00.000Z', '2027-03-24T09:00:00.000Z'],
  );
  assert.equal((await lender.bookNow(book)).status, 'onLoan');
  assert.equal((await borrower.get('/map')).pins[0].count, 0);
});

test('acceptance check 10: the lender’s scan returns the book, and it can be borrowed again', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const { book, loan } = await loanIn('handedOver', { lender, borrower });
  const { state, events } = await succeeded(
    lender.move(loan, 'returned', { barcode: '0333710932', typed: true }),
  );
  assert.equal(state, 'returned');
  assert.deepEqual(
    events.map((event) => [event.state, event.by, event.proof]),
    [
      ['requested', 'borrower', null],
      ['accepted', 'lender', null],
      ['handedOver', 'borrower', 'scanned'],
      ['returned', 'lender', 'typed'],
    ],
  );
  assert.equal((await lender.bookNow(book)).status, 'available');
  await succeeded(borrower.ask(book));
});

test('a draft stays private to the borrower, even once cancelled', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const { loan } = await loanIn('draft', { lender, borrower });
  await succeeded(borrower.move(loan, 'cancelled'));
  await refused(lender.call('GET', `/loans/${loan.id}`), 404, 'notFound');
  assert.deepEqual(await lender.get('/loans'), { loans: [] });
});

test('a request is refused for an own book, a held book, a repeat, or someone else’s child', async (t) => {
  const { world, lender, borrower } = await neighboursFor(t);
  const rival = await joinFamily(world, { north: 300 });
  const { book, loan } = await loanIn('draft', { lender, borrower });
  const rivalDraft = await succeeded(rival.ask(book));

  await refused(lender.ask(book), 409, 'ownBook');
  await refused(borrower.ask(book), 409, 'alreadyAsked');
  await refused(borrower.ask(book, rival.child), 404, 'notFound');
  await succeeded(borrower.move(loan, 'requested'));
  await refused(rival.move(rivalDraft, 'requested'), 409, 'bookTaken');
  await refused(rival.ask(book, await rival.addChild('Fox')), 409, 'bookTaken');
});
