import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../rules/time.js';
import { joinFamily, loanIn, neighboursFor, succeeded } from './support/families.js';
import { firstFrameOf, openSocket } from './support/socket.js';

async function connect(world, firstFrame) {
  const socket = await openSocket(world.url ?? (await world.listen()), firstFrame);
  return { ...socket, heard: () => world.ctx.settled().then(socket.heard) };
}

const connectAs = (world, family) => connect(world, firstFrameOf(family));

test('changes and messages reach the two families, a draft only its own, and nobody else', async (t) => {
  const { world, lender, borrower } = await neighboursFor(t);
  const sockets = [
    await connectAs(world, lender),
    await connectAs(world, borrower),
    await connectAs(world, await joinFamily(world)),
    await connect(world),
  ];
  const heard = () => Promise.all(sockets.map((socket) => socket.heard()));

  const { loan } = await loanIn('draft', { lender, borrower });
  const change = { type: 'loan', loanId: loan.id };
  assert.deepEqual(await heard(), [[], [change], [], []]);

  await succeeded(borrower.move(loan, 'requested'));
  await succeeded(lender.say(loan, 'thatWorks'));
  const both = [change, { type: 'message', loanId: loan.id }];
  assert.deepEqual(await heard(), [both, both, [], []]);

  await borrower.move(loan, 'returned');
  assert.deepEqual(await heard(), [[], [], [], []]);
});

test('a device that signs out is cut off at once, and the family’s other one is not', async (t) => {
  const { world, lender, borrower } = await neighboursFor(t);
  const [leaving, staying] = [
    await connectAs(world, lender),
    await connectAs(world, await succeeded(world.enterKey(lender.key))),
  ];
  const { loan } = await loanIn('draft', { lender, borrower });
  await succeeded(lender.call('POST', '/auth/sign-out'));
  assert.equal(await leaving.closed, 4401);

  await succeeded(borrower.move(loan, 'requested'));
  assert.deepEqual(
    [await leaving.heard(), await staying.heard()],
    [[], [{ type: 'loan', loanId: loan.id }]],
  );
});

test('a bad first frame closes the socket with a code that says why', async (t) => {
  const { world, lender } = await neighboursFor(t);
  const codes = {
    'not json': 4400,
    null: 4400,
    '{}': 4401,
    '{"token":"x"}': 4401,
    ['x'.repeat(5000)]: 1009,
  };
  for (const [frame, code] of Object.entries(codes))
    assert.equal(await (await connect(world, frame)).closed, code);
  world.pass(10 * MINUTE);
  assert.equal(await (await connectAs(world, lender)).closed, 4401);
  assert.equal(world.ctx.news.listeners.listenerCount(lender.familyId), 0);
});
