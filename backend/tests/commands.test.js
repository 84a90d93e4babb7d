import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { readConfig } from '../config.js';
import { runCommand, serverFor, worldThrough } from './support/commandLine.js';
import { succeeded } from './support/families.js';
import { freePort } from './support/postgresCluster.js';
import { settingsFor } from './support/storage.js';

const signIn = (server, key) => succeeded(worldThrough(server.call).enterKey(key));

const ADD_FAMILY = ['add-family', '--email', ' Parent@Example.org', '--name', 'Maple House'];

test('add-family works beside a running server, and prints the key last', async (t) => {
  const env = await settingsFor(t);
  const server = await serverFor(t, ['serve'], env);
  assert.match(server.stdout, /SMTP_URL is not set/);
  await succeeded(server.call('GET', '/health'));

  const { stdout } = await runCommand(ADD_FAMILY, env);
  assert.equal(
    (await signIn(server, stdout.trim().split('\n').at(-1))).family.displayName,
    'Maple House',
  );

  const again = await runCommand(ADD_FAMILY, env);
  assert.deepEqual(
    [again.exitCode, again.stderr],
    [1, 'That e-mail address already has a family.\n'],
  );
  assert.equal((await server.stop()).exitCode, 0);
});

test('with no SMTP_URL a code goes to the terminal and the data folder, never the page', async (t) => {
  const env = await settingsFor(t);
  const server = await serverFor(t, ['serve'], env);
  const form = await fetch(`${server.url}/portal`);
  const [, _csrf] = /name="_csrf" value="([^"]+)"/.exec(await form.text());
  const cookieFrom = (reply) => reply.headers.getSetCookie()[0].split(';')[0];
  const sent = await fetch(`${server.url}/portal/email`, {
    method: 'POST',
    redirect: 'manual',
    headers: { cookie: cookieFrom(form) },
    body: new URLSearchParams({ _csrf, email: 'parent@example.org' }),
  });

  const [, code] = await server.printed(/Your code is (\d{6})/);
  const page = await (
    await fetch(`${server.url}/portal`, { headers: { cookie: cookieFrom(sent) } })
  ).text();
  assert.match(page, /in the terminal/);
  assert.ok(!page.includes(code));
  const folder = path.join(env.DATA_DIR, 'mail');
  assert.ok(fs.readFileSync(path.join(folder, fs.readdirSync(folder)[0]), 'utf8').includes(code));
});

test('a setting that is unsafe or wrong stops the start with a sentence that names it', async (t) => {
  const env = await settingsFor(t, false);
  const faults = [
    [{ HOST: '0.0.0.0', SMTP_URL: 'smtp://127.0.0.1' }, 'HOST'],
    [{ HOST: '0.0.0.0', TRUSTED_PROXIES: '127.0.0.1' }, 'SMTP_URL'],
    [{ PUBLIC_URL: 'http://books.example' }, 'PUBLIC_URL'],
    [{ TLS_CERT: import.meta.filename }, 'TLS_KEY'],
    [{ TLS_KEY: import.meta.filename }, 'TLS_CERT'],
    [{ TLS_CERT: import.meta.filename, TLS_KEY: import.meta.filename }, 'TLS_CERT'],
    [{ DATA_DIR: import.meta.filename }, 'DATA_DIR'],
    [
      { DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/x`, SERVER_SECRET: 'x'.repeat(32) },
      'DATABASE_URL',
    ],
    [{ PUBLIC_URL: 'https://books.example' }, 'SMTP_URL'],
    [{ TRUSTED_PROXIES: '127.0.0.1' }, 'SMTP_URL'],
    [{ TRUSTED_PROXIES: '1' }, 'TRUSTED_PROXIES'],
    [{ PORT: 'eighty' }, 'PORT'],
    [{ PUBLIC_URL: 'books.example' }, 'PUBLIC_URL'],
    [{ SERVER_SECRET: 'short' }, 'SERVER_SECRET'],
    [{ DATABASE_URL: 'postgres://127.0.0.1/books' }, 'SERVER_SECRET'],
  ];
  await Promise.all(
    faults.map(async ([settings, name]) => {
      const { exitCode, stderr } = await runCommand(['serve'], { ...env, ...settings });
      assert.equal(exitCode, 1);
      assert.match(stderr, new RegExp(`^${name} .*\\.\n$`));
    }),
  );
});

test('--help names every command and setting', async () => {
  const { stdout } = await runCommand(['--help']);
  const settings = Object.keys(readConfig({})).map((name) =>
    name.replace(/[A-Z]/g, '_$&').toUpperCase(),
  );
  for (const name of ['serve', 'demo', 'add-family', 'backup', 'restore', ...settings])
    assert.match(stdout, new RegExp(`^  ${name} +\\S`, 'm'));
});

test('the secret and the database are owner-only, and a lost or changed secret stops the start', async (t) => {
  const env = await settingsFor(t, false);
  await runCommand(ADD_FAMILY, env);
  for (const name of ['server-secret', 'books.sqlite']) {
    assert.equal(fs.statSync(path.join(env.DATA_DIR, name)).mode & 0o777, 0o600);
  }

  const changed = await runCommand(['serve'], { ...env, SERVER_SECRET: 'x'.repeat(32) });
  assert.match(changed.stderr, /SERVER_SECRET is not the one/);
  fs.rmSync(path.join(env.DATA_DIR, 'server-secret'));
  assert.match((await runCommand(['serve'], env)).stderr, /server-secret is missing/);
});

test('the demo has neighbours and barcodes, and leaves real data alone', async (t) => {
  const env = await settingsFor(t);
  const demo = await serverFor(t, ['demo'], env);
  const [key] = /\w{4}-\w{4}-\w{4}/.exec(demo.stdout);
  const { accessToken } = await signIn(demo, key);
  const { pins } = await succeeded(demo.call('GET', '/map', { token: accessToken }));
  assert.deepEqual(
    pins.map((pin) => pin.count),
    [4, 4, 4],
  );
  assert.equal((await (await fetch(`${demo.url}/demo`)).text()).match(/<svg/g).length, 21);
  assert.deepEqual(fs.readdirSync(env.DATA_DIR), []);
});

test('the demo serves plain HTTP to other machines only with --lan', async (t) => {
  const headers = { 'x-forwarded-proto': 'http' };
  for (const [args, status] of [
    [['demo'], 403],
    [['demo', '--lan'], 200],
  ]) {
    const demo = await serverFor(t, args, {});
    assert.equal((await demo.call('GET', '/health', { headers })).status, status);
  }
});
