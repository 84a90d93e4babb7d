import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import https from 'node:https';
import path from 'node:path';
import { test } from 'node:test';
import selfsigned from 'selfsigned';
import { runCommand, serverFor } from './support/commandLine.js';
import { openSocket } from './support/socket.js';
import { settingsFor } from './support/storage.js';
import { worldFor } from './support/world.js';

async function certificateIn(folder, name) {
  const pems = await selfsigned.generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const [TLS_CERT, TLS_KEY] = ['crt', 'key'].map((kind) => path.join(folder, `${name}.${kind}`));
  fs.writeFileSync(TLS_CERT, pems.cert);
  fs.writeFileSync(TLS_KEY, pems.private);
  return { TLS_CERT, TLS_KEY };
}

test('with its own certificate the server speaks only HTTPS, on the socket too', async (t) => {
  const env = await settingsFor(t);
  const files = await certificateIn(env.DATA_DIR, 'ours');
  const server = await serverFor(t, ['serve'], { ...env, ...files });
  const ca = fs.readFileSync(files.TLS_CERT);

  const [reply] = await once(https.get(`${server.url}/portal`, { ca }), 'response');
  assert.equal(reply.resume().statusCode, 200);
  assert.match(reply.headers['set-cookie'][0], /; Secure/);
  assert.match(reply.headers['strict-transport-security'], /max-age=/);
  assert.equal(await (await openSocket(server.url, '{}', { ca })).closed, 4401);
  await assert.rejects(fetch(`${server.url.replace('https', 'http')}/health`));
});

test('a key that is missing or is not the certificate’s stops the start', async (t) => {
  const env = await settingsFor(t, false);
  const { TLS_CERT } = await certificateIn(env.DATA_DIR, 'ours');
  const { TLS_KEY: otherKey } = await certificateIn(env.DATA_DIR, 'theirs');
  for (const TLS_KEY of [otherKey, TLS_CERT, `${otherKey}.missing`]) {
    const { exitCode, stderr } = await runCommand(['serve'], { ...env, TLS_CERT, TLS_KEY });
    assert.equal(exitCode, 1);
    assert.match(stderr, /^TLS_KEY .*\.\n$/);
  }
});

test('plain HTTP is answered only for this machine, or for a named proxy that got HTTPS', async (t) => {
  const [proxy, stranger, local] = ['192.0.2.1', '203.0.113.9', '127.0.0.1'];
  const world = await worldFor(t, {
    allowPlainHttp: false,
    env: { TRUSTED_PROXIES: `${proxy}, ${local}` },
  });
  const cases = [
    [local, undefined, 200],
    [local, 'https', 200],
    [local, 'http', 403],
    [proxy, 'https', 200],
    [proxy, 'http', 403],
    [proxy, undefined, 403],
    [stranger, undefined, 403],
    [stranger, 'https', 403],
  ];
  for (const [ip, protocol, expected] of cases) {
    const headers = protocol && { 'x-forwarded-proto': protocol };
    for (const url of [
      '/health',
      '/portal',
      ...(expected === 403 ? ['/app/', '/ws', '/map'] : []),
    ]) {
      const { status, body } = await world.call('GET', url, { ip, headers });
      assert.equal(status, expected, `${url} from ${ip} as ${protocol}`);
      if (expected === 403) assert.match(body.error ?? body, /only over HTTPS/);
    }
  }
});
