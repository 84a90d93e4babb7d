import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  GRUFFALO,
  joinFamily,
  loanIn,
  MATILDA,
  NO_ISBN,
  neighboursFor,
  refused,
  succeeded,
} from './support/families.js';
import { everyRow } from './support/storage.js';

const statusesOf = (replies) => replies.map((reply) => reply.status).sort();
const keyed = (key) => ({ 'idempotency-key': key });
const SCAN = { to: 'handedOver', barcode: GRUFFALO.isbn };

test('of 20 families approving a request for one book at once, exactly one wins', async (t) => {
  const { world, lender } = await neighboursFor(t);
  const book = await lender.shelve();
  const drafts = [];
  for (let n = 0; n < 20; n += 1) {
    const family = await joinFamily(world, { north: n * 50 });
    drafts.push([family, await succeeded(family.ask(book))]);
  }
  const replies = await Promise.all(drafts.map(([family, loan]) => family.move(loan, 'requested')));
  assert.deepEqual(replies.map(({ body }) => body.code ?? body.state).sort(), [
    ...Array(19).fill('bookTaken'),
    'requested',
  ]);
  assert.equal((await lender.get('/loans')).loans.length, 1);
});

test('of 12 requests at once by one child, exactly five are made', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const books = await Promise.all(Array.from({ length: 12 }, () => lender.shelve()));
  const replies = await Promise.all(books.map((book) => borrower.ask(book)));
  assert.deepEqual(statusesOf(replies), [...Array(5).fill(201), ...Array(7).fill(409)]);
});

test('accept racing cancel ends cancelled, with the book free and a timeline in order', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  for (let round = 0; round < 10; round += 1) {
    const { book, loan } = await loanIn('requested', { lender, borrower });
    const race = [() => lender.move(loan, 'accepted'), () => borrower.move(loan, 'cancelled')];
    const replies = await Promise.all((round % 2 ? race : race.toReversed()).map((run) => run()));
    const { state, events } = await lender.get(`/loans/${loan.id}`);
    const bothWon = replies.every(({ status }) => status === 200);
    assert.deepEqual([state, (await lender.bookNow(book)).reserved], ['cancelled', false]);
    assert.deepEqual(
      events.map((event) => event.state),
      ['requested', ...(bothWon ? ['accepted'] : []), 'cancelled'],
    );
  }
});

test('a scan racing a cancel, and an approval racing a deletion, each have one winner', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  for (let round = 0; round < 6; round += 1) {
    const child = await borrower.addChild('Fox');
    const { book, loan } = await loanIn('accepted', { lender, borrower }, GRUFFALO, child);
    const [scan, cancel] = await Promise.all([
      borrower.move(loan, 'handedOver', SCAN),
      lender.move(loan, 'cancelled'),
    ]);
    assert.deepEqual(statusesOf([scan, cancel]), [200, 409]);
    assert.equal((await lender.bookNow(book)).status, scan.status === 200 ? 'onLoan' : 'available');

    const draft = await loanIn('draft', { lender, borrower }, MATILDA, child);
    const [approval, deletion] = await Promise.all([
      borrower.move(draft.loan, 'requested'),
      lender.call('DELETE', `/books/${draft.book.id}`),
    ]);
    assert.deepEqual(
      [approval.status, deletion.status],
      approval.status === 200 ? [200, 409] : [409, 204],
    );
  }
});

test('a scan sent twice hands over once, and two taps at once hand over too', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const { loan } = await loanIn('accepted', { lender, borrower });
  assert.deepEqual(
    statusesOf(await Promise.all([1, 2].map(() => borrower.move(loan, 'handedOver', SCAN)))),
    [200, 409],
  );
  assert.equal((await borrower.get(`/loans/${loan.id}`)).events.length, 4);

  const tapped = await loanIn('accepted', { lender, borrower }, NO_ISBN);
  await Promise.all(
    [lender, borrower].map((family) => succeeded(family.move(tapped.loan, 'handedOver'))),
  );
  assert.equal((await lender.bookNow(tapped.book)).status, 'onLoan');
});

test('repeats with one Idempotency-Key get the first reply, at once, later and after a restart', async (t) => {
  const { world, lender, borrower } = await neighboursFor(t);
  const book = await lender.shelve();
  const ask = () =>
    borrower.call(
      'POST',
      '/loans',
      { bookId: book.id, borrowerChildId: borrower.child.id },
      keyed('one'),
    );
  const replies = await Promise.all(Array.from({ length: 15 }, ask));
  await succeeded(borrower.move(replies[0].body, 'cancelled'));
  await world.restart();

  for (const { status, body } of [...replies, await ask()])
    assert.deepEqual([status, body], [201, replies[0].body]);
  assert.equal((await everyRow(world.ctx.db)).loans.length, 1);

  const remove = () => lender.call('DELETE', `/books/${book.id}`, undefined, keyed('one'));
  assert.deepEqual(statusesOf([await remove(), await remove()]), [204, 204]);
});

test('a refusal is repeated too, and a key cannot be used for something else', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const { loan } = await loanIn('requested', { lender, borrower });
  const send = (body, key) =>
    borrower.call('POST', `/loans/${loan.id}/transition`, body, keyed(key));
  await refused(send(SCAN, 'early'), 409, 'loanMovedOn');
  await succeeded(lender.move(loan, 'accepted'));

  await refused(send(SCAN, 'early'), 409, 'loanMovedOn');
  await refused(send({ to: 'cancelled' }, 'early'), 409, 'keyReused');
  await refused(send(SCAN, 'k'.repeat(256)), 400, 'invalidInput');
  assert.equal((await succeeded(send(SCAN, 'later'))).state, 'handedOver');
});

test('confirming the key takes only the family’s own, under the lockout, whatever the headers', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const confirm = (key, n) => lender.call('POST', '/auth/confirm-key', { key }, keyed(`try ${n}`));
  await succeeded(confirm(lender.key.toLowerCase(), 0));
  for (let n = 1; n <= 5; n += 1) await refused(confirm(borrower.key, n), 401, 'keyNotRecognised');
  await refused(confirm(lender.key, 6), 429, 'keyEntryLocked');
});
