import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import diagnostics from 'node:diagnostics_channel';
import { test } from 'node:test';
import { GRUFFALO, loanIn, refused, twoNeighbours } from './support/families.js';
import { goodBodies, OPEN_TO_ALL } from './support/goodBodies.js';
import { portalBrowser } from './support/portalBrowser.js';
import { everyRow } from './support/storage.js';
import { worldFor } from './support/world.js';

const id = randomUUID();

const BODIES = goodBodies({ id });
const JSON_TYPE = { 'content-type': 'application/json' };

const pathOf = (pattern) => pattern.replace(':id', id).replace(':isbn', GRUFFALO.isbn);

function* badCalls(method, pattern, body) {
  const url = pathOf(pattern);
  yield [`${url}?surprise=1`, body, /"surprise" is not known/];
  if (pattern.includes(':')) {
    for (const part of pattern.includes('covers') ? [] : ['nonsense', '%00'])
      yield [pattern.replace(/:\w+/, part), body, /UUID|ISBN/];
    yield [pattern.replace(/:\w+/, '%E0%A4'), body, /percent escape/];
    yield [pattern.replace(/:\w+/, 'x'.repeat(500)), body, /too long/];
  }
  if (method === 'GET') return;

  yield [url, { ...body, surprise: 1 }, /"surprise" is not known/];
  yield [url, '{"key":', /not valid JSON/];
  yield [url, '{"__proto__":{"admin":true}}', /not valid JSON/];
  yield [url, '"text"', /JSON object/];
  yield [url, `${'['.repeat(30_000)}${']'.repeat(30_000)}`, /JSON object/];
  yield [url, { padding: 'x'.repeat(66_000) }, /too large/];
  yield [url, 'a=b', /Content-Type/, { 'content-type': 'text/plain' }];
  if (!body) return;

  yield [url, '', /JSON object/];
  if (method !== 'PATCH' || pattern === '/family') yield [url, {}, /is missing/];
  for (const field of Object.keys(body)) {
    for (const value of [{}, [[]], 1e21])
      yield [url, { ...body, [field]: value }, /must be/, undefined, field];
  }
}

test('bad input on every route gets a 4xx that names the cause, and changes nothing', async (t) => {
  const world = await worldFor(t);
  const { lender, borrower } = await twoNeighbours(world);
  await loanIn('accepted', { lender, borrower });
  const before = await everyRow(world.ctx.db);

  for (const [route, goodBody] of Object.entries(BODIES)) {
    const [method, pattern] = route.split(' ');
    for (const [url, sent, cause, headers = JSON_TYPE, field] of badCalls(
      method,
      pattern,
      goodBody,
    )) {
      const { status, body } = await borrower.call(method, url, sent ?? undefined, headers);
      const about = `${route} ${url.slice(0, 60)} ${JSON.stringify(sent).slice(0, 80)}: ${body.error}`;
      assert.equal(status, /large/.test(cause) ? 413 : 400, about);
      assert.match(body.error, cause, about);
      if (field) assert.equal(body.field, field, about);
    }
  }
  assert.deepEqual(await everyRow(world.ctx.db), before);
});

test('the table of bodies lists every API route, and all but the sign-in routes need a token', async (t) => {
  const routes = [];
  diagnostics.subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`)),
  );
  const world = await worldFor(t);
  await world.app.ready();
  assert.deepEqual(
    routes.filter((route) => !/HEAD| \/$|\/portal|\/app|\/ws/.test(route)).sort(),
    Object.keys(BODIES).sort(),
  );

  for (const route of Object.keys(BODIES).filter((name) => !OPEN_TO_ALL.test(name))) {
    const [method, pattern] = route.split(' ');
    await refused(world.call(method, pathOf(pattern)), 401, 'signedOut');
  }
});

test('a value out of bounds is refused in words for a parent', async (t) => {
  const { borrower } = await twoNeighbours(await worldFor(t));
  const book = BODIES['POST /books'];
  const faults = [
    ['PUT', '/home', { lat: 86, lng: 0 }, /latitude must be a number from -85 to 85/],
    ['POST', '/children', { nickname: 'x'.repeat(21), ageBand: '6-8' }, /up to 20 characters/],
    ['POST', '/books', { ...book, title: ' \n' }, /title cannot be empty/],
    ['POST', '/books', { ...book, volume: 1.5 }, /whole number/],
    ['POST', '/books', { ...book, isbn: '012345678905' }, /not an ISBN/],
    ['POST', '/books', { ...book, isbn: '9780333710938' }, /last digit/],
    ['GET', '/map?category=poetry', undefined, /category must be one of/],
    ['GET', '/map?series=a&series=b', undefined, /series must be text/],
  ];
  for (const [method, url, body, cause] of faults) {
    assert.match(
      (await refused(borrower.call(method, url, body), 400, 'invalidInput')).error,
      cause,
    );
  }
});

test('bad input to the portal and the web app gets a 4xx', async (t) => {
  const world = await worldFor(t);
  const browser = portalBrowser(world);
  await browser.register('parent@example.org');
  for (const form of ['/email', '/remove-device', '/replace-key']) {
    for (const junk of ['', '\0', '9'.repeat(400), 'x'.repeat(70_000)]) {
      const { status, problem } = await browser.submit(form, {
        email: junk,
        deviceId: junk,
        keyNumber: junk,
      });
      assert.equal(status, junk.length > 64_000 ? 413 : 400);
      assert.match(problem, /address|device id|key number|too large/);
    }
  }

  const asJson = await world.call('POST', '/portal/email', { body: { email: 'a@example.org' } });
  assert.equal(asJson.status, 400);
  for (const url of [
    '/portal/nowhere',
    '/portal/assets/%2e%2e%2findex.js',
    '/app/%2e%2e%2f%2e%2e%2fpackage.json',
    '/app/%00.js',
    '/nowhere',
  ]) {
    assert.match(String((await world.call('GET', url)).status), /^40[04]$/, url);
  }
});

test('without its database the server says so, and keeps the details to itself', async (t) => {
  const world = await worldFor(t);
  await world.ctx.db.destroy();
  await refused(world.call('GET', '/health'), 503, 'noDatabase');
  const { error } = await refused(world.enterKey('AAAA-BBBB-CCCC'), 500, 'serverFault');
  assert.equal(error, 'Something went wrong on the server. Try again in a moment.');
});
