import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../rules/time.js';
import { refused, succeeded } from './support/families.js';
import { portalBrowser } from './support/portalBrowser.js';
import { everyRow } from './support/storage.js';
import { worldFor } from './support/world.js';

const EMAIL = 'parent@example.org';
const FIRST_PAGE = 'Get your family key';

test('every form checks its CSRF token', async (t) => {
  const world = await worldFor(t);
  const browser = portalBrowser(world);
  const { key } = await browser.register(EMAIL);
  const stranger = portalBrowser(world);
  await stranger.open();

  for (const path of [
    '/email',
    '/code',
    '/family',
    '/remove-device',
    '/replace-key',
    '/sign-out',
  ]) {
    for (const _csrf of ['', stranger.csrf]) {
      const page = await browser.submit(path, { _csrf, email: 'other@example.org', keyNumber: 1 });
      assert.deepEqual([path, page.status, page.title], [path, 403, 'The Bookworms']);
    }
  }
  await succeeded(world.enterKey(key));
});

test('a removed device is refused on its next call, and only its own family can remove it', async (t) => {
  const world = await worldFor(t);
  const browser = portalBrowser(world);
  const { key } = await browser.register(EMAIL);
  const kept = await succeeded(world.enterKey(key));
  world.pass(MINUTE);
  const lost = await succeeded(world.enterKey(key, { platform: 'android' }));
  const whoAmI = ({ accessToken }) => world.call('GET', '/family', { token: accessToken });
  const [deviceId] = (await browser.open()).valuesOf('deviceId');

  const neighbour = portalBrowser(world);
  await neighbour.register('other@example.org');
  await neighbour.submit('/remove-device', { deviceId });
  await succeeded(whoAmI(lost));

  const page = await browser.submit('/remove-device', { deviceId });
  assert.equal(page.valuesOf('deviceId').length, 1);
  await refused(whoAmI(lost), 401, 'signedOut');
  await succeeded(whoAmI(kept));
});

test('replacing the key ends every device and other visit, is mailed, and survives a reload', async (t) => {
  const world = await worldFor(t);
  const browser = portalBrowser(world);
  const earlier = portalBrowser(world);
  const { key: lostKey } = await earlier.register(EMAIL);
  const { accessToken } = await succeeded(world.enterKey(lostKey));
  world.pass(MINUTE);
  await browser.signIn(EMAIL);

  const [keyNumber] = (await browser.open('/lost-key')).valuesOf('keyNumber');
  const { key } = await browser.submit('/replace-key', { keyNumber });
  assert.match((await browser.submit('/replace-key', { keyNumber })).problem, /shown only once/);

  await refused(world.call('GET', '/family', { token: accessToken }), 401, 'signedOut');
  await refused(world.enterKey(lostKey), 401, 'keyNotRecognised');
  await succeeded(world.enterKey(key));
  assert.equal((await earlier.open()).title, FIRST_PAGE);
  await world.ctx.settled();
  assert.equal(world.mailbox.to(EMAIL).filter(({ subject }) => /replaced/.test(subject)).length, 1);
});

test('a sign-in racing the replacement of its key does not outlive it', async (t) => {
  const world = await worldFor(t);
  const browser = portalBrowser(world);
  const { key } = await browser.register(EMAIL);
  const signIns = Array.from({ length: 12 }, (_, n) =>
    world.enterKey(key, { ip: `192.0.2.${n % 3}` }),
  );
  await Promise.all([browser.submit('/replace-key', { keyNumber: 1 }), ...signIns]);
  assert.deepEqual((await everyRow(world.ctx.db)).devices, []);
});

test('a portal visit ends at sign-out, or after 15 minutes', async (t) => {
  const world = await worldFor(t);
  const browser = portalBrowser(world);
  await browser.register(EMAIL);
  world.pass(15 * MINUTE);
  assert.match((await browser.submit('/replace-key', { keyNumber: 1 })).problem, /signed out/);

  await browser.signIn(EMAIL);
  const copy = Object.assign(portalBrowser(world), { cookies: { ...browser.cookies } });
  await browser.submit('/sign-out');
  assert.equal((await copy.open()).title, FIRST_PAGE);
});

test('cookies are closed to scripts, and to plain HTTP when the server is on HTTPS', async (t) => {
  const world = await worldFor(t, { env: { PUBLIC_URL: 'https://books.example' } });
  const browser = portalBrowser(world);
  const first = await world.app.inject('/portal');
  await browser.open();
  const second = await world.app.inject({
    method: 'POST',
    url: '/portal/email',
    cookies: browser.cookies,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    payload: `_csrf=${browser.csrf}&email=${EMAIL}`,
  });
  const cookies = [...first.cookies, ...second.cookies];
  assert.deepEqual(
    cookies.map(({ name, httpOnly, secure, sameSite, path }) => [
      name,
      httpOnly,
      secure,
      sameSite,
      path,
    ]),
    ['_csrf', 'visit'].map((name) => [name, true, true, 'Lax', '/portal']),
  );
});
