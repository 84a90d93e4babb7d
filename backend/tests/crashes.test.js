import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { readConfig } from '../config.js';
import { openDatabase } from '../database/index.js';
import { startServer, worldThrough } from './support/commandLine.js';
import { joinFamily, loanIn } from './support/families.js';
import { startPostgres } from './support/postgresCluster.js';
import { firstFrameOf, openSocket } from './support/socket.js';
import { everyRow, freshStorage, POSTGRES_URL, settingsFor } from './support/storage.js';
import { startTraffic } from './support/traffic.js';

const CRASHES = Number(process.env.CRASHES ?? 4);
const WRITES_BETWEEN = 60;
const timeout = 60_000 * (2 + CRASHES);

// Written apart from the product's own table, so that it can disagree.
const LEGAL_HISTORY =
  /^draft( cancelled| requested( cancelled| declined| accepted( cancelled| handedOver( returned)?)?)?)?$/;

/** Repeats a call until a server answers it, as the app's outbox does. */
function persistentCalls({ signal }, nextServer) {
  const calls = {
    repeats: 0,
    async call(...request) {
      const reply = await (await nextServer()).call(...request).catch(() => null);
      if (reply && reply.body.code !== 'noDatabase') return reply;
      calls.repeats += 1;
      await sleep(20, null, { signal });
      return calls.call(...request);
    },
  };
  return calls;
}

const sorted = (rows, describe = (row) => row.id) => rows.map(describe).sort();

function assertEachStoredOnce(acknowledged, { books, loans, loanMessages, loanEvents }) {
  assert.deepEqual(sorted(books), sorted(acknowledged.books));
  assert.deepEqual(sorted(loans), sorted(acknowledged.loans));
  assert.deepEqual(sorted(loanMessages), sorted(acknowledged.messages));
  assert.deepEqual(
    sorted(
      loanEvents.filter(({ state }) => state !== 'draft'),
      (event) => `${event.loanId} ${event.state}`,
    ),
    sorted(acknowledged.moves, (move) => `${move.id} ${move.to}`),
  );
}

function assertLoanRulesHold({ books, loans, loanEvents, children }) {
  for (const loan of loans) {
    const history = loanEvents
      .filter((event) => event.loanId === loan.id && !event.waits)
      .sort((a, b) => a.position - b.position)
      .map((event) => event.state);
    assert.match(history.join(' '), LEGAL_HISTORY);
    assert.equal(history.at(-1), loan.state);
    assert.notEqual(loan.lenderFamilyId, loan.borrowerFamilyId);
  }
  const open = loans.filter(({ state }) => !['returned', 'declined', 'cancelled'].includes(state));
  for (const { id, status } of books) {
    const holders = open.filter((loan) => loan.bookId === id && loan.state !== 'draft');
    assert.ok(holders.length <= 1);
    assert.equal(status === 'onLoan', holders[0]?.state === 'handedOver');
  }
  for (const { id } of children)
    assert.ok(open.filter((loan) => loan.borrowerChildId === id).length <= 5);
}

async function audit(t, env, traffic, calls) {
  do await traffic.waitForWrites(WRITES_BETWEEN);
  while (!traffic.acknowledged.moves.some(({ state }) => state === 'returned'));
  await traffic.stop();
  const db = await openDatabase(readConfig(env), console);
  const rows = await everyRow(db).finally(() => db.destroy());
  assertEachStoredOnce(traffic.acknowledged, rows);
  assertLoanRulesHold(rows);

  const { pins } = await traffic.families[0].get('/map');
  assert.equal(pins.length, traffic.families.length - 1);
  for (const { familyId, count } of pins) {
    assert.equal(
      count,
      rows.books.filter((book) => book.familyId === familyId && book.status === 'available').length,
    );
  }

  const returned = rows.loans.filter(({ state }) => state === 'returned').length;
  assert.ok(calls.repeats > 0, 'no call met a crash');
  const writes = Object.values(traffic.acknowledged).flat().length;
  t.diagnostic(`${writes} writes, ${returned} loans returned, ${calls.repeats} calls repeated`);
}

test(`killing the server ${CRASHES} times during lending loses nothing`, { timeout }, async (t) => {
  const env = await settingsFor(t);
  let server = startServer(['serve'], env);
  t.after(async () => (await server).stop());
  const calls = persistentCalls(t, () => server);
  const traffic = await startTraffic(worldThrough(calls.call, env));

  for (let crash = 0; crash < CRASHES; crash += 1) {
    await traffic.waitForWrites(WRITES_BETWEEN);
    // Otherwise the kill would always follow a reply, and never land inside a commit.
    await sleep(crash % 7);
    server = (await server).stop('SIGKILL').then(() => startServer(['serve'], env));
  }
  await audit(t, env, traffic, calls);
});

test(
  `restarting PostgreSQL ${CRASHES} times under two servers loses nothing`,
  { skip: !POSTGRES_URL, timeout },
  async (t) => {
    const cluster = await startPostgres();
    const { env, erase } = await freshStorage(true, cluster.url);
    const servers = [await startServer(['serve'], env), await startServer(['serve'], env)];
    t.after(() =>
      Promise.all(servers.map((server) => server.stop()))
        .then(erase)
        .finally(cluster.erase),
    );
    let turn = 0;
    const calls = persistentCalls(t, () => servers[turn++ % 2]);
    const traffic = await startTraffic(worldThrough(calls.call, env));

    const elsewhere = worldThrough(servers[0].call, env);
    const lender = await joinFamily(elsewhere, { north: 9000 });
    const socket = await openSocket(servers[1].url, firstFrameOf(lender));

    for (let crash = 0; crash < CRASHES; crash += 1) {
      await traffic.waitForWrites(WRITES_BETWEEN);
      await cluster.stop(crash % 2 ? 'fast' : 'immediate');
      assert.equal((await servers[0].call('GET', '/health')).status, 503);
      await cluster.start();
      assert.deepEqual(await socket.next(), { type: 'ready' });
    }
    await audit(t, env, traffic, calls);

    const borrower = await joinFamily(elsewhere, { north: 9500 });
    const { loan } = await loanIn('requested', { lender, borrower });
    assert.deepEqual(await socket.next(), { type: 'loan', loanId: loan.id });
  },
);
