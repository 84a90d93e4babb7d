import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '../../rules/time.js';
import { succeeded } from './support/families.js';
import { portalBrowser } from './support/portalBrowser.js';
import { everyRow } from './support/storage.js';
import { worldFor } from './support/world.js';

const EMAIL = 'parent@example.org';
const FIRST_PAGE = 'Get your family key';

async function portalFor(t, options) {
  const world = await worldFor(t, options);
  return { world, browser: portalBrowser(world), code: () => world.mailbox.codeFor(EMAIL) };
}

const otherThan = (code) => (code === '000000' ? '111111' : '000000');

test('a parent registers, and is shown a working key exactly once', async (t) => {
  const { world, browser } = await portalFor(t);
  const { key, headers, html } = await browser.register(EMAIL, '  Café   Crew ');
  assert.equal(headers['cache-control'], 'no-store');
  assert.match(html, /src="data:image\/png/);
  assert.equal((await succeeded(world.enterKey(key))).family.displayName, 'Café Crew');

  const reloaded = await browser.submit('/family', { displayName: 'Café Crew', isGuardian: 'yes' });
  assert.match(reloaded.problem, /shown only once/);
  assert.ok(!reloaded.html.includes(key));
  await succeeded(world.enterKey(key));

  const { parents, families } = await everyRow(world.ctx.db);
  assert.deepEqual(
    families.map((family) => family.authUserId),
    [parents[0].id],
  );
});

test('an address and a code work as people really type them', async (t) => {
  const { world, code } = await portalFor(t);
  await portalBrowser(world).register(EMAIL);
  const typings = [
    ' Parent@Example.ORG\r\n',
    'ｐａｒｅｎｔ＠example.org',
    `Me <${EMAIL}>`,
    `mailto:${EMAIL}\u200B`,
  ];
  for (const email of typings) {
    world.pass(MINUTE);
    const browser = portalBrowser(world);
    await browser.submit('/email', { email });
    const page = await browser.submit('/code', {
      code: ` ${code().slice(0, 3)}-${code().slice(3)}\n`,
    });
    assert.equal(page.title, 'The Bookworms');
  }
});

test('what is not one address is refused by name, kept in the form, and mails nobody', async (t) => {
  const { world, browser } = await portalFor(t);
  const typings = [
    'parent',
    'parent@example',
    'a b@example.org',
    'a@example.org,b@example.org',
    'a@example.org\r\nBcc: b@example.org',
  ];
  for (const email of typings) {
    const page = await browser.submit('/email', { email });
    assert.deepEqual([page.status, page.valuesOf('email')], [400, [email]]);
    assert.match(page.problem, /e-mail address/);
  }
  assert.deepEqual(world.mailbox.letters, []);
});

test('known and unknown addresses get the same pages and the same mail', async (t) => {
  const { world } = await portalFor(t);
  const { email: known } = await world.register();
  await world.ctx.settled();
  async function seenFor(email) {
    const browser = portalBrowser(world);
    const pages = [
      await browser.submit('/email', { email }),
      await browser.submit('/email', { email }),
    ];
    const letter = world.mailbox.to(email).at(-1);
    const seen = [
      ...pages.flatMap(({ status, html }) => [status, html]),
      letter.text.replace(letter.code, ''),
    ];
    return seen
      .join()
      .replaceAll(email, '')
      .replace(/name="_csrf" value="[^"]+"/g, '');
  }
  assert.equal(await seenFor(known), await seenFor(EMAIL));
});

test('a code has five tries, even when they come at once', async (t) => {
  const { browser, code } = await portalFor(t);
  await browser.submit('/email', { email: EMAIL });
  assert.match((await browser.submit('/code', { code: '12' })).problem, /has 6 digits/);
  assert.match(
    (await browser.submit('/code', { code: otherThan(code()) })).problem,
    /4 tries left/,
  );

  const guesses = await Promise.all(
    Array.from({ length: 20 }, () => browser.submit('/code', { code: otherThan(code()) })),
  );
  assert.equal(guesses.filter(({ problem }) => /not the code/.test(problem)).length, 4);
  assert.match((await browser.submit('/code', { code: code() })).problem, /no longer works/);
});

test('a code lasts ten minutes, and a new one ends the old', async (t) => {
  const { world, browser, code } = await portalFor(t);
  await browser.submit('/email', { email: EMAIL });
  world.pass(10 * MINUTE);
  assert.match((await browser.submit('/code', { code: code() })).problem, /no longer works/);

  await browser.submit('/email', { email: EMAIL });
  const [oldCode, oldCookies] = [code(), { ...browser.cookies }];
  world.pass(MINUTE);
  await browser.submit('/email', { email: EMAIL });
  const stale = Object.assign(portalBrowser(world), { cookies: oldCookies });
  assert.equal((await stale.submit('/code', { code: oldCode })).title, FIRST_PAGE);

  world.pass(10 * MINUTE - SECOND);
  assert.equal((await browser.submit('/code', { code: code() })).title, 'Name your family');
});

test('a code works only in the browser that asked, and a cookie copied before it is useless', async (t) => {
  const { world, browser, code } = await portalFor(t);
  const elsewhere = portalBrowser(world);
  await elsewhere.submit('/email', { email: 'other@example.org' });
  await browser.submit('/email', { email: EMAIL });
  const copy = Object.assign(portalBrowser(world), { cookies: { ...browser.cookies } });

  assert.equal((await elsewhere.submit('/code', { code: code() })).title, 'Check your e-mail');
  assert.equal((await browser.submit('/code', { code: code() })).title, 'Name your family');
  assert.equal((await copy.open()).title, FIRST_PAGE);
});

test('no step can be taken before the code', async (t) => {
  const { world, browser } = await portalFor(t);
  const { email, key } = await world.register();
  await browser.submit('/email', { email });
  const pages = [
    await browser.submit('/family', { displayName: 'Intruders', isGuardian: 'yes' }),
    await browser.submit('/replace-key', { keyNumber: 1 }),
    await browser.open('/lost-key'),
  ];
  for (const page of pages) assert.equal(page.title, 'Check your e-mail');
  await succeeded(world.enterKey(key));
});

test('a mail failure verifies nobody, says so, and costs the parent no wait', async (t) => {
  const { world, browser } = await portalFor(t);
  world.mailbox.isRefusing = true;
  const page = await browser.submit('/email', { email: EMAIL });
  assert.deepEqual([page.status, page.title, page.valuesOf('email')], [503, FIRST_PAGE, [EMAIL]]);
  assert.match(page.problem, /could not send/);
  assert.deepEqual((await everyRow(world.ctx.db)).portalVisits, []);

  world.mailbox.isRefusing = false;
  assert.equal((await browser.signIn(EMAIL)).title, 'Name your family');
});

test('one recipient gets a code a minute and ten a day', async (t) => {
  const { world } = await portalFor(t);
  const ask = (n) =>
    portalBrowser(world, { ip: `192.0.2.${n}` }).submit('/email', { email: EMAIL });
  const burst = await Promise.all([1, 2, 3, 4].map(ask));
  assert.deepEqual(burst.map((page) => page.status).sort(), [200, 429, 429, 429]);
  assert.match((await ask(5)).problem, /Try again in 1 minute/);

  for (let n = 0; n < 12; n += 1) {
    world.pass(MINUTE);
    await ask(n);
  }
  assert.equal(world.mailbox.letters.length, 10);
  world.pass(DAY - 12 * MINUTE);
  assert.equal((await ask(1)).status, 200);
});

test('one source address gets thirty codes an hour', async (t) => {
  const { world } = await portalFor(t);
  const ask = (n) => portalBrowser(world).submit('/email', { email: `parent${n}@example.org` });
  await Promise.all(Array.from({ length: 33 }, (_, n) => ask(n)));
  assert.equal(world.mailbox.letters.length, 30);
  world.pass(HOUR);
  assert.equal((await ask(40)).status, 200);
});

test('the family form names each fault, keeps what was typed, and shows it as text', async (t) => {
  const { browser } = await portalFor(t);
  await browser.signIn(EMAIL);
  const faults = [
    [{ displayName: 'Maple House' }, /Tick the box/],
    [{ displayName: '\u200B ', isGuardian: 'yes' }, /cannot be empty/],
    [{ displayName: 'x'.repeat(31), isGuardian: 'yes' }, /up to 30 characters/],
    [{ displayName: 'Call 07700 900123', isGuardian: 'yes' }, /phone number/],
  ];
  for (const [fields, reason] of faults) {
    const page = await browser.submit('/family', fields);
    assert.match(page.problem, reason);
    assert.deepEqual([page.status, page.valuesOf('displayName')], [400, [fields.displayName]]);
    assert.equal(/required checked/.test(page.html), 'isGuardian' in fields);
  }

  const markup = '"><img src=x>';
  assert.ok(!(await browser.submit('/family', { displayName: markup })).html.includes(markup));
  await browser.submit('/family', { displayName: markup, isGuardian: 'yes' });
  assert.equal((await browser.open()).title, '&quot;&gt;&lt;img src=x&gt;');
});
