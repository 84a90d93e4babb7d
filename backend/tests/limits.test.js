import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '../../rules/limits.js';
import { createWriteQueue } from '../http/writeQueue.js';
import { insertBook } from '../models/books.js';
import { joinFamily, MATILDA, neighboursFor, refused, succeeded } from './support/families.js';
import { firstFrameOf, openSocket } from './support/socket.js';
import { worldFor } from './support/world.js';

const times = (count, work) => Promise.all(Array.from({ length: count }, (_, n) => work(n)));

test('2,000 signed-in calls at once from one address are all answered', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const reads = ['/map', '/loans', '/family', '/settings'];
  await times(2000, (n) => (n % 25 ? borrower.get(reads[n % reads.length]) : lender.shelve()));
  assert.equal((await borrower.get('/map')).pins[0].count, 80);
});

test('one family’s writes wait their turn up to a limit, and hold up no other family', async () => {
  const inTurn = createWriteQueue();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const burst = Array.from({ length: LIMITS.waitingWritesPerFamily + 100 }, () =>
    inTurn('busy', () => held).catch(({ code }) => code),
  );
  assert.equal(await inTurn('quiet', () => 'done'), 'done');
  assert.equal(await burst.at(-1), 'tooManyRequests');

  release('done');
  const done = (await Promise.all(burst)).filter((outcome) => outcome === 'done');
  assert.ok(done.length >= LIMITS.waitingWritesPerFamily);
});

test('a shelf takes books up to its limit, and neighbours see them all', async (t) => {
  const { world, lender, borrower } = await neighboursFor(t);
  const book = { ...MATILDA, authors: [], ownerChildId: lender.child.id };
  await world.ctx.db.transaction().execute(async (db) => {
    const stored = { ...book, familyId: lender.familyId, status: 'available', createdAt: 0 };
    for (let n = 1; n < LIMITS.booksPerFamily; n += 1)
      await insertBook(db, { ...stored, id: randomUUID() });
  });
  await lender.shelve();
  await refused(lender.call('POST', '/books', book), 409, 'shelfFull');

  const { books } = await borrower.get(`/families/${lender.familyId}/books`);
  assert.deepEqual([books.length, (await borrower.get('/map')).pins[0].count], [5000, 5000]);
});

test('past the request rate a family or an address waits, and nobody else does', async (t) => {
  const { world, lender, borrower } = await neighboursFor(t);
  const callers = [() => lender.call('GET', '/map/tiles'), () => world.call('GET', '/')];
  for (const call of callers) {
    const { headers } = await call();
    assert.equal(Number(headers['x-ratelimit-limit']), LIMITS.callsPerMinute);
    // The limiter keeps the real time, so a slow machine may pass into a new minute.
    let reply;
    for (let n = 0; n < 3 * LIMITS.callsPerMinute && reply?.status !== 429; n += 1)
      reply = await call();
    await refused(reply, 429, 'tooManyRequests');
    assert.equal(Number(reply.headers['retry-after']), reply.body.retryAfterSeconds);

    await succeeded(borrower.call('GET', '/family'));
    await succeeded(world.call('GET', '/health', { ip: '203.0.113.9' }));
  }
});

test('a family’s sockets stop at their limit', async (t) => {
  const world = await worldFor(t);
  const frame = firstFrameOf(await joinFamily(world));
  const url = await world.listen();
  const sockets = await times(LIMITS.socketsPerFamily, () => openSocket(url, frame));
  assert.equal(await (await openSocket(url, frame)).closed, 4429);
  assert.deepEqual(await sockets[0].heard(), []);
});
