import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { runCommand } from './support/commandLine.js';
import { loanIn, neighboursFor, succeeded } from './support/families.js';
import { everyRow, POSTGRES_URL, settingsFor } from './support/storage.js';
import { worldFor } from './support/world.js';

async function expectOutcome(exitCode, words, args, env) {
  const run = await runCommand(args, env);
  assert.match(run.stdout + run.stderr, words);
  assert.equal(run.exitCode, exitCode);
}

async function filesFor(t, world) {
  const { DATA_DIR: folder } = await settingsFor(t, false);
  return {
    copy: path.join(folder, 'copy of Monday’s.sqlite'),
    secret: path.join(world.env.DATA_DIR, 'server-secret'),
    folder,
  };
}

test('a backup taken during lending restores elsewhere with its secret, and keys still work', async (t) => {
  const { world, lender, borrower } = await neighboursFor(t, { postgres: false });
  const { copy, secret } = await filesFor(t, world);
  const { loan } = await loanIn('handedOver', { lender, borrower });

  let isCopied = false;
  const copying = expectOutcome(0, /also needs .*server-secret/, ['backup', copy], world.env);
  copying.finally(() => (isCopied = true));
  while (!isCopied) await loanIn('returned', { lender, borrower });
  await copying;
  assert.equal(fs.statSync(copy).mode & 0o777, 0o600);
  assert.ok(!fs.readFileSync(copy).includes(fs.readFileSync(secret, 'utf8').trim()));

  const restored = await worldFor(t, {
    postgres: false,
    preload: (env) => expectOutcome(0, /^Restored/, ['restore', copy, '--secret', secret], env),
  });
  const { accessToken: token } = await succeeded(restored.enterKey(borrower.key));
  assert.deepEqual(await succeeded(restored.call('GET', `/loans/${loan.id}`, { token })), loan);
  const { loans, loanEvents } = await everyRow(restored.ctx.db);
  assert.ok(loans.length > 1);
  for (const { id, state } of loans)
    assert.equal(loanEvents.findLast(({ loanId }) => loanId === id).state, state);
});

test('backup and restore overwrite nothing, and a failed restore leaves nothing', async (t) => {
  const world = await worldFor(t, { postgres: false });
  const { copy, secret, folder } = await filesFor(t, world);
  const empty = await settingsFor(t, false);
  const blank = path.join(folder, 'blank');
  fs.writeFileSync(blank, '');
  await expectOutcome(0, /^Wrote/, ['backup', copy], world.env);

  const postgres = { DATABASE_URL: 'postgres://127.0.0.1/books', SERVER_SECRET: 'x'.repeat(32) };
  const refusals = [
    [/exists already/, ['backup', copy], world.env],
    [/could not be written/, ['backup', path.join(folder, 'no', 'such')], world.env],
    [/holds no database/, ['backup', `${copy}2`], empty],
    [/pg_dump/, ['backup', `${copy}2`], postgres],
    [/is in use/, ['restore', copy, '--secret', secret], world.env],
    [/--secret/, ['restore', copy], empty],
    [/not the secret/, ['restore', copy, '--secret', blank], empty],
    [/blank could not be used/, ['restore', blank, '--secret', secret], empty],
    [/could not be used/, ['restore', secret, '--secret', secret], empty],
  ];
  for (const refusal of refusals) await expectOutcome(1, ...refusal);
  assert.deepEqual(fs.readdirSync(empty.DATA_DIR), []);
  assert.equal(fs.readdirSync(folder).length, 2);
});

test(
  'on PostgreSQL, pg_dump and SERVER_SECRET restore every row',
  { skip: !POSTGRES_URL },
  async (t) => {
    const { world, lender, borrower } = await neighboursFor(t);
    await loanIn('handedOver', { lender, borrower });
    await world.ctx.settled();
    const input = execFileSync('pg_dump', ['--format=custom', world.env.DATABASE_URL]);

    const restored = await worldFor(t, {
      env: { SERVER_SECRET: world.env.SERVER_SECRET },
      preload: ({ DATABASE_URL }) =>
        execFileSync('pg_restore', ['--no-owner', '--dbname', DATABASE_URL], { input }),
    });
    assert.deepEqual(await everyRow(restored.ctx.db), await everyRow(world.ctx.db));
    await succeeded(restored.enterKey(lender.key));
  },
);
