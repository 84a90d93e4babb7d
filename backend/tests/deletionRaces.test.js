import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { joinFamily, loanIn, neighboursFor, PARK, succeeded } from './support/families.js';

test('calls that cross a family’s deletion are answered or refused, and never fail', async (t) => {
  const { world, borrower } = await neighboursFor(t);
  for (let round = 0; round < 6; round += 1) {
    const leaver = await joinFamily(world);
    const { loan, book } = await loanIn('requested', { lender: leaver, borrower });
    const once = () => ({ 'idempotency-key': randomUUID() });
    const calls = [
      () => borrower.call('GET', `/families/${leaver.familyId}/books`),
      () => borrower.call('GET', `/loans/${loan.id}`),
      () =>
        borrower.call('POST', `/loans/${loan.id}/messages`, { presetCode: 'thatWorks' }, once()),
      () => borrower.ask(book),
      ...['/family', '/settings', '/device', '/map'].map((url) => () => leaver.call('GET', url)),
      () => leaver.call('PUT', '/home', PARK),
      () => leaver.call('PATCH', '/settings', { loanDays: 9 }, once()),
      () => leaver.call('PATCH', `/books/${book.id}`, { volume: 1 }),
      () => world.enterKey(leaver.key),
    ];
    let isGone = false;
    const deleting = leaver.call('DELETE', '/family').finally(() => (isGone = true));
    const statuses = [];
    await Promise.all(
      calls.map(async (call) => {
        while (!isGone) statuses.push((await call()).status);
      }),
    );
    await succeeded(deleting);
    assert.deepEqual(
      statuses.filter((status) => status >= 500),
      [],
    );
  }
});
