import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import pg from 'pg';
import { serverFor, worldThrough } from './support/commandLine.js';
import { joinFamily, loanIn, refused, succeeded } from './support/families.js';
import { openMailbox } from './support/mailbox.js';
import { firstFrameOf, openSocket } from './support/socket.js';
import { POSTGRES_URL, settingsFor } from './support/storage.js';

const ON_POSTGRES = { skip: !POSTGRES_URL, timeout: 120_000 };

/** Starts them at the same moment on an empty database, so that they race to migrate it. */
async function threeServers(t) {
  const mailbox = await openMailbox();
  t.after(mailbox.close);
  const env = { ...(await settingsFor(t)), SMTP_URL: mailbox.url };
  const servers = await Promise.all([1, 2, 3].map(() => serverFor(t, ['serve'], env)));
  return { mailbox, servers, worlds: servers.map((server) => worldThrough(server.call, env)) };
}

test('guesses spread over several processes share one lockout', ON_POSTGRES, async (t) => {
  const { worlds } = await threeServers(t);
  const { key } = await worlds[0].register();
  const deviceId = randomUUID();
  const replies = await Promise.all(
    Array.from({ length: 30 }, (_, n) => worlds[n % 3].enterKey('AAAA-BBBB-CCCC', { deviceId })),
  );
  assert.equal(replies.filter(({ status }) => status === 401).length, 5);
  for (const world of worlds)
    await refused(world.enterKey(key, { deviceId }), 429, 'keyEntryLocked');
});

test('frames, sign-outs and reminders cross processes, once each', ON_POSTGRES, async (t) => {
  const { mailbox, servers, worlds } = await threeServers(t);
  const lender = await joinFamily(worlds[0]);
  const borrower = await joinFamily(worlds[1], { east: 800 });
  const sockets = await Promise.all(
    servers.map(({ url }) => openSocket(url, firstFrameOf(lender))),
  );

  const { loan } = await loanIn('requested', { lender, borrower });
  await refused(borrower.move(loan, 'returned'), 409, 'loanMovedOn');
  await succeeded(lender.say(loan, 'thatWorks'));
  for (const socket of sockets) {
    const frames = [await socket.next(), await socket.next()];
    assert.deepEqual(frames.map(({ type, loanId }) => `${type} ${loanId}`).sort(), [
      `loan ${loan.id}`,
      `message ${loan.id}`,
    ]);
  }

  await succeeded(lender.call('POST', '/auth/sign-out'));
  for (const [n, socket] of sockets.entries()) {
    assert.equal(await socket.closed, 4401);
    assert.deepEqual(await socket.heard(), []);
    await refused(
      servers[n].call('GET', '/family', { token: lender.accessToken }),
      401,
      'signedOut',
    );
  }

  for (const server of servers) assert.equal((await server.stop()).exitCode, 0);
  assert.equal(
    mailbox.to(lender.email).filter((letter) => letter.text.includes('Gruffalo')).length,
    1,
  );
});

test(
  'a stopping server finishes a call in progress, and waits for no stalled one',
  { timeout: 60_000 },
  async (t) => {
    const env = await settingsFor(t);
    const server = await serverFor(t, ['serve'], env);
    const family = await joinFamily(worldThrough(server.call, env));
    const socket = await openSocket(server.url, firstFrameOf(family));

    const body = JSON.stringify({ nickname: 'Fox', ageBand: '6-8' });
    async function callWithoutItsBody() {
      const connection = net.connect(new URL(server.url).port, '127.0.0.1');
      const headers = [
        'POST /children HTTP/1.1',
        'Host: 127.0.0.1',
        `Authorization: Bearer ${family.accessToken}`,
        'Content-Type: application/json',
        `Content-Length: ${body.length}`,
        'Expect: 100-continue',
      ];
      connection.write(`${headers.join('\r\n')}\r\n\r\n`);
      await once(connection, 'readable');
      return connection;
    }
    const [slow, stalled] = [await callWithoutItsBody(), await callWithoutItsBody()];

    const stopped = server.stop();
    await socket.closed;
    slow.write(body);
    assert.match(await text(slow), /201 Created.*"nickname":"Fox"/s);
    assert.doesNotMatch(await text(stalled), /201/);
    const { exitCode, stderr } = await stopped;
    assert.deepEqual([exitCode, stderr], [0, '']);
  },
);

test('a stopping server finishes the call of one who has hung up', ON_POSTGRES, async (t) => {
  const env = await settingsFor(t);
  const server = await serverFor(t, ['serve'], env);
  const { accessToken } = await joinFamily(worldThrough(server.call, env));
  const blocker = new pg.Client(env.DATABASE_URL);
  await blocker.connect();
  await blocker.query('begin; lock table devices');
  const until = async (query) => {
    while (!(await blocker.query(`select where ${query}`)).rowCount)
      await blocker.query('select pg_stat_clear_snapshot()');
  };

  const connection = net.connect(new URL(server.url).port, '127.0.0.1');
  connection.write(
    `GET /map HTTP/1.1\r\nHost: 127.0.0.1\r\nAuthorization: Bearer ${accessToken}\r\n\r\n`,
  );
  await until(
    `exists (select from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid)))`,
  );
  connection.destroy();
  const stopped = server.stop();
  // It stops listening for news just before it closes the database.
  await until(
    `not exists (select from pg_stat_activity where datname = current_database() and query like 'listen%')`,
  );
  await blocker.end();

  const { exitCode, stderr } = await stopped;
  assert.deepEqual([exitCode, stderr], [0, '']);
});
