import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { LIMITS } from '../../rules/limits.js';
import { MINUTE, SECOND } from '../../rules/time.js';
import { refused, succeeded } from './support/families.js';
import { portalBrowser } from './support/portalBrowser.js';
import { everyRow } from './support/storage.js';
import { worldFor } from './support/world.js';

async function signedInPhone(t) {
  const world = await worldFor(t);
  const family = await world.register();
  const deviceId = randomUUID();
  return {
    world,
    deviceId,
    ...family,
    ...(await succeeded(world.enterKey(family.key, { deviceId }))),
    whoAmI: (token) => world.call('GET', '/family', { token }),
    renew: (refreshToken, attemptId = randomUUID()) =>
      world.call('POST', '/auth/refresh', { body: { refreshToken, attemptId } }),
    async subjectsMailed() {
      await world.ctx.settled();
      return world.mailbox.to(family.email).map((letter) => letter.subject);
    },
  };
}

test('a key gives tokens and the family, however it is typed', async (t) => {
  const { world, key, familyId, family, accessToken, whoAmI } = await signedInPhone(t);
  assert.match(key, /^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){2}$/);
  assert.deepEqual(family, { id: familyId, displayName: 'The Bookworms', homeSet: false });
  assert.equal((await succeeded(whoAmI(accessToken))).id, familyId);

  const fullWidth = key.replace(/./g, (symbol) =>
    String.fromCharCode(symbol.charCodeAt(0) + 0xfee0),
  );
  const typings = [
    key.toLowerCase(),
    key.replaceAll('-', ''),
    key.replaceAll('-', ' – '),
    `\u200E ${key}\r\n`,
    fullWidth,
  ];
  for (const typed of typings)
    assert.equal((await succeeded(world.enterKey(typed))).family.id, familyId);
});

test('wrong, malformed and replaced keys get the same answer', async (t) => {
  const { world, key, email } = await signedInPhone(t);
  const browser = portalBrowser(world);
  await browser.signIn(email);
  await browser.submit('/replace-key', { keyNumber: 1 });

  for (const typed of [key, 'AAAA-BBBB-CCCC', '', 'abc', `${key}0`, '\0', 'A'.repeat(60_000)]) {
    const { status, body } = await world.enterKey(typed);
    assert.deepEqual(
      [status, body],
      [401, { error: 'Key not recognised', code: 'keyNotRecognised' }],
    );
  }
});

test('an access token lasts 10 minutes, and cannot be made up', async (t) => {
  const { world, accessToken, refreshToken, whoAmI } = await signedInPhone(t);
  const [, claims] = accessToken.split('.');
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
  const foreign = (await signedInPhone(t)).accessToken;
  for (const token of [undefined, 'x', unsigned, foreign, refreshToken])
    await refused(whoAmI(token), 401, 'signedOut');

  world.pass(10 * MINUTE - SECOND);
  await succeeded(whoAmI(accessToken));
  world.pass(SECOND);
  await refused(whoAmI(accessToken), 401, 'tokenExpired');
});

test('a lost refresh reply signs nobody out', async (t) => {
  const { world, refreshToken, renew, whoAmI } = await signedInPhone(t);
  const attemptId = randomUUID();
  const lost = await Promise.all([1, 2, 3].map(() => succeeded(renew(refreshToken, attemptId))));

  await world.restart();
  world.pass(60 * MINUTE);
  const again = await succeeded(renew(refreshToken, attemptId));
  assert.notEqual(again.refreshToken, refreshToken);
  for (const reply of lost) assert.equal(reply.refreshToken, again.refreshToken);
  await succeeded(whoAmI(again.accessToken));
  await succeeded(renew(again.refreshToken));
});

test('a copied refresh token is caught, however old, and only its device is signed out', async (t) => {
  for (const rotations of [1, 4]) {
    const phone = await signedInPhone(t);
    const tablet = await succeeded(phone.world.enterKey(phone.key));
    let latest = phone;
    for (let n = 0; n < rotations; n += 1)
      latest = await succeeded(phone.renew(latest.refreshToken));

    await refused(phone.renew(phone.refreshToken), 401, 'signedOut');
    await refused(phone.whoAmI(latest.accessToken), 401, 'signedOut');
    await refused(phone.renew(latest.refreshToken), 401, 'signedOut');
    await succeeded(phone.whoAmI(tablet.accessToken));
    assert.ok(
      (await phone.subjectsMailed()).includes('A device was signed out of Neighbourhood Books'),
    );
  }
});

test('two uses of one refresh token at once leave no usable token', async (t) => {
  const { refreshToken, renew, whoAmI } = await signedInPhone(t);
  const replies = await Promise.all([renew(refreshToken), renew(refreshToken)]);
  for (const { body } of replies) await refused(whoAmI(body.accessToken), 401, 'signedOut');
});

test('a made-up refresh token cannot sign a device out', async (t) => {
  const { refreshToken, renew } = await signedInPhone(t);
  const [id, nonce, seal] = refreshToken.split('.');
  for (const forged of [`${id}.${seal}.${seal}`, `${id}.${nonce}.${nonce}`, id, '']) {
    await refused(renew(forged), 401, 'signedOut');
  }
  await succeeded(renew(refreshToken));
});

test('signing out ends both tokens at once', async (t) => {
  const { world, accessToken, refreshToken, renew, whoAmI } = await signedInPhone(t);
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  assert.equal(
    (await world.call('POST', '/auth/sign-out', { token: accessToken, headers })).status,
    204,
  );
  await refused(whoAmI(accessToken), 401, 'signedOut');
  await refused(renew(refreshToken), 401, 'signedOut');
});

test('claiming another family’s device id changes nothing of theirs', async (t) => {
  const { world, deviceId, familyId, accessToken, whoAmI } = await signedInPhone(t);
  const other = await world.register('Maple House');
  const claimed = await succeeded(world.enterKey(other.key, { deviceId }));
  assert.equal(claimed.family.id, other.familyId);
  await world.call('POST', '/auth/sign-out', { token: claimed.accessToken });
  assert.equal((await succeeded(whoAmI(accessToken))).id, familyId);
});

test('a phone that signs in again replaces itself, and only a new device is mailed about', async (t) => {
  const { world, key, deviceId, accessToken, whoAmI, subjectsMailed } = await signedInPhone(t);
  const notices = async () =>
    (await subjectsMailed()).filter((subject) => /new device/.test(subject)).length;
  await succeeded(world.enterKey(key, { deviceId }));
  await refused(whoAmI(accessToken), 401, 'signedOut');
  assert.equal(await notices(), 1);
  await succeeded(world.enterKey(key));
  assert.equal(await notices(), 2);
});

test('a mail server that is down does not stop a sign-in', async (t) => {
  const { world, key } = await signedInPhone(t);
  world.mailbox.isRefusing = true;
  await succeeded(world.enterKey(key));
  await world.ctx.settled();
  assert.match(world.logLines.join(''), /background work failed/);
});

test('past the limit on devices a right key is refused by name, and is not a failure', async (t) => {
  const { world, key } = await signedInPhone(t);
  for (let n = 1; n < LIMITS.devicesPerFamily; n += 1) await succeeded(world.enterKey(key));
  const deviceId = randomUUID();
  for (let n = 0; n < 6; n += 1)
    await refused(world.enterKey(key, { deviceId }), 409, 'tooManyDevices');
});

test('the push token can arrive later, and be withdrawn', async (t) => {
  const { world, accessToken } = await signedInPhone(t);
  for (const pushToken of ['a1b2c3', null]) {
    await succeeded(world.call('PUT', '/device', { token: accessToken, body: { pushToken } }));
    assert.equal((await everyRow(world.ctx.db)).devices[0].pushToken, pushToken);
  }
});

test('no key, mailed code or token appears in the database or the logs', async (t) => {
  const world = await worldFor(t);
  const email = 'parent@example.org';
  const browser = portalBrowser(world);
  const secrets = [];
  let stored = '';
  async function note(...values) {
    secrets.push(...values, browser.cookies.visit);
    await world.ctx.settled();
    stored += JSON.stringify(await everyRow(world.ctx.db));
  }

  await browser.submit('/email', { email });
  await note();
  const code = world.mailbox.codeFor(email);
  await browser.submit('/code', { code });
  const { key } = await browser.submit('/family', {
    displayName: 'Maple House',
    isGuardian: 'yes',
  });
  const first = await succeeded(world.enterKey(key));
  await note(key, first.accessToken, first.refreshToken);
  const body = { refreshToken: first.refreshToken, attemptId: randomUUID() };
  const second = await succeeded(world.call('POST', '/auth/refresh', { body }));
  await note(second.accessToken, second.refreshToken);

  await world.call('GET', `/map?series=${key}&token=${second.accessToken}`, {
    token: second.accessToken,
  });
  await world.call('POST', '/auth/key', {
    body: `{"key":"${key}`,
    headers: { 'content-type': 'application/json' },
  });
  world.mailbox.isRefusing = true;
  await note((await browser.submit('/replace-key', { keyNumber: 1 })).key);

  const logged = world.logLines.join('');
  assert.match(logged, /"route":"\/auth\/key"/);
  assert.match(logged, /background work failed/);
  assert.doesNotMatch(logged, /parent@|Maple/);

  const { dataDir } = world.ctx.config;
  const files = fs
    .readdirSync(dataDir)
    .map((name) => fs.readFileSync(path.join(dataDir, name), 'latin1'));
  const everywhere = [stored, logged, ...files].join('\n');
  // The first part of a refresh token is only the device's row id.
  const parts = secrets.flatMap((secret) => [
    secret.replaceAll('-', ''),
    ...secret.split('.').slice(-2),
  ]);
  for (const part of parts) assert.ok(!everywhere.includes(part), `${part} was kept`);
  assert.doesNotMatch(stored + logged, new RegExp(`(?<![\\w-])${code}(?![\\w-])`));
  assert.ok(!JSON.stringify(world.mailbox.letters).includes(key), 'the key is never mailed');
});
