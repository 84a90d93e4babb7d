import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../rules/time.js';
import { sendDueReminders } from '../services/reminders.js';
import { GRUFFALO, loanIn, neighboursFor, succeeded } from './support/families.js';

const REQUEST = 'A neighbour would like to borrow a book';
const DUE = 'A book is due back';
const OVERDUE = 'A book is three days overdue';

/** Lets time pass, runs three senders at once, and gives the reminders that each family was mailed. */
async function mailAfter({ world, lender, borrower }, milliseconds) {
  await world.ctx.settled();
  world.pass(milliseconds);
  await Promise.all([1, 2, 3].map(() => sendDueReminders(world.ctx)));
  const mailed = [lender, borrower].map(({ email }) =>
    world.mailbox
      .to(email)
      .map(({ subject }) => subject)
      .filter((subject) => / book/.test(subject)),
  );
  world.mailbox.letters.length = 0;
  return mailed;
}

/** Answers as gorush does in its synchronous mode. */
async function gatewayFor(t) {
  const gateway = { received: [], status: 200, failures: 0 };
  const server = http.createServer(async (request, reply) => {
    const { notifications } = await json(request);
    gateway.received.push(...notifications);
    const logs = Array(gateway.failures).fill({
      type: 'failed-push',
      token: '****',
      error: 'BadDeviceToken',
    });
    reply
      .writeHead(request.url === '/api/push' ? gateway.status : 404)
      .end(JSON.stringify({ counts: notifications.length, logs, success: 'ok' }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return Object.assign(gateway, { env: { PUSH_URL: `http://127.0.0.1:${server.address().port}` } });
}

test('a request, the due date and three days later are each mailed once, across restarts', async (t) => {
  const families = await neighboursFor(t, { env: { PUBLIC_URL: 'https://books.example' } });
  const { world, lender, borrower } = families;
  const { loan } = await loanIn('draft', families);
  assert.deepEqual(await mailAfter(families, 0), [[], []]);
  await succeeded(borrower.move(loan, 'requested'));
  await world.ctx.settled();
  assert.ok(
    world.mailbox.to(lender.email)[0].text.includes(`https://books.example/app/loans/${loan.id}`),
  );
  assert.deepEqual(await mailAfter(families, 0), [[REQUEST], []]);

  await succeeded(lender.move(loan, 'accepted'));
  await succeeded(borrower.move(loan, 'handedOver', { barcode: GRUFFALO.isbn }));
  for (const [wait, subjects] of [
    [21 * DAY - 1, []],
    [1, [DUE]],
    [3 * DAY - 1, []],
    [1, [OVERDUE]],
    [30 * DAY, []],
  ]) {
    await world.restart();
    assert.deepEqual(await mailAfter(families, wait), [subjects, subjects]);
  }
});

test('reminders obey each family’s toggles, and stop at the return', async (t) => {
  const families = await neighboursFor(t);
  const { lender, borrower } = families;
  await succeeded(lender.call('PATCH', '/settings', { notifyRequests: false }));
  const { loan } = await loanIn('handedOver', families);
  await succeeded(borrower.call('PATCH', '/settings', { notifyDue: false }));
  assert.deepEqual(await mailAfter(families, 21 * DAY), [[DUE], []]);

  await succeeded(lender.move(loan, 'returned', { barcode: GRUFFALO.isbn }));
  assert.deepEqual(await mailAfter(families, 3 * DAY), [[], []]);
});

test('one neighbour sets off at most 20 request reminders a day', async (t) => {
  const families = await neighboursFor(t);
  const { world, lender, borrower } = families;
  for (let n = 0; n < 22; n += 1) {
    const { loan } = await loanIn('requested', families);
    await world.ctx.settled();
    await succeeded(borrower.move(loan, 'cancelled'));
  }
  assert.deepEqual(await mailAfter(families, 0), [Array(20).fill(REQUEST), []]);
  assert.equal((await lender.get('/loans')).loans.length, 22);
});

test('a reminder waits out a mail outage', async (t) => {
  const families = await neighboursFor(t);
  families.world.mailbox.isRefusing = true;
  await loanIn('requested', families);
  assert.deepEqual(await mailAfter(families, 5 * MINUTE), [[], []]);
  families.world.mailbox.isRefusing = false;
  assert.deepEqual(await mailAfter(families, 10 * MINUTE), [[REQUEST], []]);
});

test('with a gateway, each phone gets fixed words and the loan’s id, and a family with none gets mail', async (t) => {
  const gateway = await gatewayFor(t);
  const families = await neighboursFor(t, { env: gateway.env });
  const { world, lender, borrower } = families;
  await succeeded(lender.call('PUT', '/device', { pushToken: 'apple-token' }));
  await succeeded(world.enterKey(lender.key, { platform: 'android', pushToken: 'android-token' }));
  assert.deepEqual(
    [await lender.get('/device'), await borrower.get('/device')],
    [{ reachedByPush: true }, { reachedByPush: false }],
  );

  const { loan } = await loanIn('requested', families);
  assert.deepEqual(await mailAfter(families, 0), [[], []]);
  const words = {
    title: REQUEST,
    message: 'Open Neighbourhood Books to answer.',
    data: { loanId: loan.id },
  };
  assert.deepEqual(
    gateway.received.sort((a, b) => a.platform - b.platform),
    [
      { ...words, platform: 1, tokens: ['apple-token'], topic: 'org.neighbourhoodbooks.app' },
      { ...words, platform: 2, tokens: ['android-token'] },
    ],
  );

  await succeeded(lender.move(loan, 'accepted'));
  await succeeded(borrower.move(loan, 'handedOver', { barcode: GRUFFALO.isbn }));
  assert.deepEqual(await mailAfter(families, 21 * DAY), [[], [DUE]]);
  assert.equal(gateway.received.length, 4);
});

test('when the gateway fails, or refuses every token, the reminder goes by mail', async (t) => {
  const gateway = await gatewayFor(t);
  const families = await neighboursFor(t, { env: gateway.env });
  await succeeded(families.lender.call('PUT', '/device', { pushToken: 'apple-token' }));
  for (const fault of [{ status: 500 }, { status: 200, failures: 1 }]) {
    Object.assign(gateway, fault);
    await loanIn('requested', families);
    assert.deepEqual(await mailAfter(families, 0), [[REQUEST], []]);
  }
  assert.doesNotMatch(families.world.logLines.join(), /apple-token/);
});
