import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '../../rules/time.js';
import { sendDueReminders } from '../services/reminders.js';
import { runCommand } from './support/commandLine.js';
import { GRUFFALO, refused, succeeded } from './support/families.js';
import { recordedReleases, recordingOf, THIS_RELEASE } from './support/releases.js';
import { everyRow, POSTGRES_URL } from './support/storage.js';
import { worldFor } from './support/world.js';

/** Leaves out the fields that replies have gained since `earlier`. */
function asKnownTo(earlier, value) {
  if (!(earlier instanceof Object && value instanceof Object)) return value;
  if (Array.isArray(value)) return value.map((item, n) => asKnownTo(earlier[n], item));
  return Object.fromEntries(
    Object.keys(earlier).map((name) => [name, asKnownTo(earlier[name], value[name])]),
  );
}

test('this release has been recorded', () => assert.ok(recordedReleases().includes(THIS_RELEASE)));

for (const release of recordedReleases()) {
  const record = recordingOf(release, Boolean(POSTGRES_URL));

  test(`every row and reply of ${release} is still there`, async (t) => {
    const world = await worldFor(t, record.worldOptions);
    const rows = await everyRow(world.ctx.db);
    for (const [table, count] of Object.entries(record.rowCounts))
      assert.equal(rows[table].length, count, table);

    for (const { accessToken, replies } of record.families) {
      for (const [url, earlier] of Object.entries(replies)) {
        const reply = await succeeded(world.call('GET', url, { token: accessToken }));
        assert.deepEqual(asKnownTo(earlier, reply), earlier, url);
      }
    }
  });

  test(`keys, sign-ins, locks, loans and reminders of ${release} carry on`, async (t) => {
    const world = await worldFor(t, record.worldOptions);
    const [lender, borrower] = record.families;
    const { reply, ...write } = record.write;
    const repeat = world.call('POST', '/children', { ...write, token: lender.accessToken });
    assert.deepEqual(await succeeded(repeat), reply);
    const locked = world.enterKey(lender.key, { deviceId: record.lockedDeviceId });
    await refused(locked, 429, 'keyEntryLocked');

    for (const { key, refreshToken } of record.families) {
      await succeeded(world.enterKey(key));
      const body = { refreshToken, attemptId: randomUUID() };
      await succeeded(world.call('POST', '/auth/refresh', { body }));
    }
    await succeeded(
      world.call('POST', `/loans/${record.loanId}/transition`, {
        token: borrower.accessToken,
        body: { to: 'handedOver', barcode: GRUFFALO.isbn },
      }),
    );

    await world.ctx.settled();
    world.pass(14 * DAY);
    await sendDueReminders(world.ctx);
    const aboutOldLoan = world.mailbox.letters.filter(({ text }) => text.includes('Old Atlas'));
    assert.equal(aboutOldLoan.length, 2);
  });
}

test('a server refuses a database from a newer release, and leaves it alone', async (t) => {
  const world = await worldFor(t);
  await world.register();
  const { db } = world.ctx;
  const later = { name: '999-later', timestamp: '2099-01-01T00:00:00.000Z' };
  await db.insertInto('kysely_migration').values(later).execute();
  const before = await everyRow(db);

  const { exitCode, stderr } = await runCommand(['serve'], world.env);
  assert.equal(exitCode, 1);
  assert.match(stderr, /^The database was written by a newer version .*\n$/);
  assert.deepEqual(await everyRow(db), before);
});
