// Saves what this release stores, on each database and on a phone, for later releases to open.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { sql } from 'kysely';
import * as people from '../backend/tests/support/families.js';
import { folderOf, THIS_RELEASE } from '../backend/tests/support/releases.js';
import { everyRow } from '../backend/tests/support/storage.js';
import { openWorld } from '../backend/tests/support/world.js';
import { launchOptions } from '../e2e/support/chromium.js';
import { openPhone } from '../e2e/support/phone.js';
import { controlSignal } from '../e2e/support/signal.js';
import { stepFrom } from '../rules/distance.js';
import { LOAN_STATES } from '../rules/loans.js';
import { DAY } from '../rules/time.js';

const { GRUFFALO, joinFamily, loanIn, MATILDA, NO_ISBN, PARK, succeeded } = people;
const COMIC = { title: 'Astérix le Gaulois', series: 'Astérix', volume: 1, category: 'comic' };

async function liveALittle(world) {
  const { lender, borrower } = await people.twoNeighbours(world);
  const third = await joinFamily(world, { name: 'Les Müller "本" 🦊', north: 1500 });
  const homeless = await joinFamily(world, { name: 'Newcomers', home: null });
  await homeless.shelve(MATILDA);
  await third.shelve({ ...COMIC, authors: ['René Goscinny', 'Albert Uderzo'] });
  const hidden = await third.shelve(MATILDA);
  await succeeded(third.call('PATCH', `/books/${hidden.id}`, { status: 'hidden' }));
  await succeeded(lender.call('PATCH', '/settings', { loanDays: 14, notifyRequests: false }));
  for (const state of LOAN_STATES) await loanIn(state, { lender, borrower: third }, NO_ISBN);

  const { loan } = await loanIn('accepted', { lender, borrower });
  await succeeded(lender.say(loan, 'meetAt', { at: new Date(world.now + DAY).toISOString() }));
  await succeeded(lender.say(loan, 'meetHere', { point: stepFrom(PARK, { east: 400 }) }));

  const write = { body: { nickname: 'Fox', ageBand: '13+' }, headers: { 'idempotency-key': 'k' } };
  write.reply = await succeeded(lender.call('POST', '/children', write.body, write.headers));
  const lockedDeviceId = randomUUID();
  for (let n = 0; n < 5; n += 1) await world.enterKey('wrong', { deviceId: lockedDeviceId });
  return { families: [lender, borrower, third, homeless], write, lockedDeviceId, loanId: loan.id };
}

/** A phone with a PIN, saved replies, and a scan that waits for a signal. */
async function usePhone(world, family) {
  await world.listen();
  const browser = await chromium.launch(launchOptions());
  const phone = await openPhone(browser, world, []);
  const signal = await controlSignal(phone);
  const pin = '2580';
  await phone.signIn(family, pin);
  await phone.sees('2 families within 2 km');
  await phone.goTo('Requests');
  await phone.goTo('Outgoing');
  await phone.sees('Scan at handover');
  await signal.lose();
  await phone.tap('Scan at handover');
  await phone.holdUp(GRUFFALO.isbn);
  await phone.sees('Waiting to send');
  const items = await phone.page.evaluate('({ ...localStorage })');
  await browser.close();
  return { pin, items };
}

async function everythingSeenBy(family) {
  const { key, accessToken, refreshToken, home } = family;
  const urls = ['/family', '/settings', '/books', '/loans'];
  urls.push(...(await family.get('/loans')).loans.map(({ id }) => `/loans/${id}`));
  if (home) {
    urls.push('/map', '/map?category=comic', '/map?series=asterix');
    urls.push(...(await family.get('/map')).pins.map((pin) => `/families/${pin.familyId}/books`));
  }
  const replies = {};
  for (const url of urls) replies[url] = await family.get(url);
  return { key, accessToken, refreshToken, replies };
}

// Without psql's own commands, which older versions of it do not know.
const dumpOf = (url) =>
  execFileSync('pg_dump', ['--no-owner', url], { encoding: 'utf8' }).replace(
    /^\\(un)?restrict .*/gm,
    '',
  );

for (const engine of ['sqlite', 'postgres']) {
  const world = await openWorld({ postgres: engine === 'postgres' });
  const { DATA_DIR, DATABASE_URL, SERVER_SECRET } = world.env;
  const { families, ...story } = await liveALittle(world);
  const phone = DATABASE_URL ? undefined : await usePhone(world, families[1]);
  await world.ctx.settled();

  const folder = folderOf(THIS_RELEASE, engine);
  const file = (name) => path.join(folder, name);
  fs.rmSync(folder, { recursive: true, force: true });
  fs.mkdirSync(folder, { recursive: true });
  if (DATABASE_URL) fs.writeFileSync(file('books.sql'), dumpOf(DATABASE_URL));
  else await sql`vacuum into ${file('books.sqlite')}`.execute(world.ctx.db);

  const tables = Object.entries(await everyRow(world.ctx.db));
  const record = {
    now: world.now,
    secret: SERVER_SECRET ?? fs.readFileSync(path.join(DATA_DIR, 'server-secret'), 'utf8'),
    rowCounts: Object.fromEntries(tables.map(([name, rows]) => [name, rows.length])),
    families: await Promise.all(families.map(everythingSeenBy)),
    phone,
    ...story,
  };
  fs.writeFileSync(file('record.json'), JSON.stringify(record));
  await world.close();
}
