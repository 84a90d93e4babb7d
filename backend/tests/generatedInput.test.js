import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { GRUFFALO, loanIn, MATILDA, neighboursFor } from './support/families.js';
import { goodBodies, OPEN_TO_ALL } from './support/goodBodies.js';
import * as hostile from './support/hostile.js';
import { portalBrowser } from './support/portalBrowser.js';
import { openSocket } from './support/socket.js';
import { everyRow } from './support/storage.js';

const RUNS = {
  seed: Number(process.env.SEED ?? 2027),
  numRuns: Number(process.env.RUNS ?? 40),
  endOnFailure: true,
};
// Only a hang takes this long.
const timeout = 10_000 * RUNS.numRuns;

/** A refused key or code is counted on purpose, and nothing else may change. */
const COUNTERS = ['attempts', 'buckets', 'portalVisits'];

async function lendingWorld(t) {
  const { world, lender, borrower } = await neighboursFor(t);
  const { loan } = await loanIn('accepted', { lender, borrower });
  const ids = {
    children: borrower.child.id,
    families: lender.familyId,
    books: (await borrower.shelve()).id,
    loans: loan.id,
    catalogue: GRUFFALO.isbn,
    covers: '1-a',
  };
  const bodies = goodBodies({
    id: randomUUID(),
    childId: ids.children,
    bookId: (await lender.shelve(MATILDA)).id,
  });
  const routes = Object.entries(bodies).map(([route, body]) => {
    const [method, pattern] = route.split(' ');
    return {
      route,
      method,
      pattern,
      body,
      url: pattern.replace(/:\w+/, ids[pattern.split('/')[1]]),
    };
  });
  return { world, borrower, routes };
}

async function storedIn(world, ignored = []) {
  await world.ctx.settled();
  const tables = Object.entries(await everyRow(world.ctx.db));
  return tables.filter(([name]) => !ignored.includes(name));
}

const withField = (body, valueFor) =>
  Object.entries(body ?? {}).map(([name, good]) =>
    valueFor(good).map((value) => ({ body: { ...body, [name]: value } })),
  );

/** Changes to a good call, each of which makes it a bad one. */
function spoilers({ route, method, pattern, url, body }) {
  const always = [hostile.hostileInUrl.map((name) => ({ url: `${url}?${name}=1` }))];
  const inPath = hostile.hostileInUrl.map((part) => ({ url: pattern.replace(/:\w+/, () => part) }));
  const token = hostile.hostileHeader.map((text) => ({
    headers: { authorization: `Bearer ${text}` },
  }));
  const json = JSON.stringify(body ?? {});
  const inBody = [
    hostile.bytes.map((junk) => ({ body: Buffer.concat([Buffer.from('}'), junk]) })),
    hostile.anotherTypeThan({}).map((value) => ({ body: JSON.stringify(value) })),
    hostile.hostileText.map((name) => ({ body: { ...body, [`x${name}`]: 1 } })),
    hostile.hostileHeader.map((type) => ({ body: json, headers: { 'content-type': type } })),
    fc.integer({ min: 1, max: json.length - 1 }).map((end) => ({ body: json.slice(0, end) })),
    ...withField(body, hostile.anotherTypeThan),
  ];
  return fc.oneof(
    ...always,
    ...(pattern.includes(':') ? [inPath] : []),
    ...(OPEN_TO_ALL.test(route) ? [] : [token]),
    ...(method === 'GET' ? [] : inBody),
  );
}

function send(family, route, changes) {
  const { method, url, body, headers } = { ...route, ...changes };
  return family.call(method, url, body ?? undefined, {
    'content-type': 'application/json',
    ...headers,
  });
}

test(
  'a spoilt call to any route gets a 4xx with a sentence, and changes no row',
  { timeout },
  async (t) => {
    const { world, borrower, routes } = await lendingWorld(t);
    const before = await storedIn(world);
    for (const route of routes) {
      const isRefused = async (changes) => {
        const { status, body } = await send(borrower, route, changes);
        assert.ok(
          status >= 400 && status < 500 && body.error && body.code,
          `${route.route}: ${status}`,
        );
      };
      await fc.assert(fc.asyncProperty(spoilers(route), isRefused), RUNS);
      assert.deepEqual(await storedIn(world), before, route.route);
    }
  },
);

test(
  'a hostile value of the right type is taken whole or refused whole',
  { timeout },
  async (t) => {
    const { world, borrower, routes } = await lendingWorld(t);
    const filters = hostile.hostileInUrl.map((text) => ({ url: `/map?series=${text}` }));
    let before = await storedIn(world, COUNTERS);

    for (const route of routes.filter(({ body, url }) => body || url === '/map')) {
      const isAllOrNothing = async (changes) => {
        const { status } = await send(borrower, route, changes);
        const after = await storedIn(world, COUNTERS);
        assert.ok(status < 500, `${route.route}: ${status}`);
        if (status >= 400) assert.deepEqual(after, before, route.route);
        before = after;
      };
      const changes = route.body
        ? fc.oneof(...withField(route.body, hostile.hostileLike))
        : filters;
      await fc.assert(fc.asyncProperty(changes, isAllOrNothing), RUNS);
    }
    for (const url of ['/family', '/books', '/loans', '/map']) await borrower.get(url);
  },
);

test(
  'hostile forms, cookies and addresses at each step of the portal change no family',
  { timeout },
  async (t) => {
    const { world } = await lendingWorld(t);
    const browsers = [1, 2, 3, 4].map((n) => portalBrowser(world, { ip: `203.0.113.${n}` }));
    await browsers[1].submit('/email', { email: 'waiting@example.org' });
    await browsers[2].signIn('verified@example.org');
    await browsers[3].register('registered@example.org');
    const before = await storedIn(world, COUNTERS);

    const names = ['email', 'code', 'displayName', 'isGuardian', 'deviceId', 'keyNumber', '_csrf'];
    const fields = fc.array(fc.tuple(fc.constantFrom(...names), hostile.hostileText));
    for (const form of [
      '/email',
      '/code',
      '/family',
      '/remove-device',
      '/replace-key',
      '/sign-out',
    ]) {
      for (const browser of browsers) {
        const isAnswered = async (pairs) =>
          assert.ok((await browser.submit(form, pairs)).status < 500, form);
        await fc.assert(fc.asyncProperty(fields, isAnswered), RUNS);
      }
    }

    const pages = fc.constantFrom(
      '/portal?notice=',
      '/portal/',
      '/portal/assets/',
      '/app/',
      '/app/a.',
      '/',
    );
    const isShown = async (page, rest, text) => {
      const headers = {
        cookie: `visit=${text}; _csrf=${text}`,
        range: text,
        'accept-encoding': text,
      };
      assert.ok((await world.call('GET', page + rest, { headers })).status < 500);
    };
    await fc.assert(fc.asyncProperty(pages, hostile.hostileInUrl, hostile.hostileHeader, isShown), {
      ...RUNS,
      numRuns: 5 * RUNS.numRuns,
    });
    assert.deepEqual(await storedIn(world, COUNTERS), before);
  },
);

test(
  'a hostile frame closes the socket with a refusal, before or after signing in',
  { timeout },
  async (t) => {
    const { world, borrower } = await lendingWorld(t);
    const url = await world.listen();
    const before = await storedIn(world);
    const asToken = (token) => JSON.stringify({ token });
    const frames = fc.oneof(
      hostile.bytes,
      hostile.hostileText,
      fc.json(),
      fc.jsonValue().map(asToken),
      hostile.hostileText.map(asToken),
    );

    const isClosed = async (frame, isSignedIn) => {
      const socket = await openSocket(url, isSignedIn ? asToken(borrower.accessToken) : undefined);
      socket.send(frame);
      assert.match(String(await socket.closed), /^(4400|4401|1009)$/);
    };
    await fc.assert(fc.asyncProperty(frames, fc.boolean(), isClosed), {
      ...RUNS,
      numRuns: 5 * RUNS.numRuns,
    });
    assert.deepEqual(await storedIn(world), before);
  },
);
