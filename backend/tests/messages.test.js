import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stepFrom } from '../../rules/distance.js';
import { DAY, HOUR } from '../../rules/time.js';
import {
  GRUFFALO,
  joinFamily,
  loanIn,
  neighboursFor,
  refused,
  succeeded,
} from './support/families.js';

async function acceptedLoan(t) {
  const families = await neighboursFor(t);
  return { ...families, ...(await loanIn('accepted', families)) };
}

test('the latest time and place head the loan, and start afresh for the return', async (t) => {
  const { lender, borrower, loan } = await acceptedLoan(t);
  const planNow = async () => (await lender.get(`/loans/${loan.id}`)).plan;
  const point = stepFrom(lender.home, { east: 400 });

  await succeeded(lender.say(loan, 'meetAt', { at: '2027-03-06T10:00:00Z' }));
  await succeeded(lender.say(loan, 'meetHere', { point }));
  await succeeded(borrower.say(loan, 'anotherTime'));
  assert.deepEqual(await planNow(), { at: null, point });
  const sent = await succeeded(borrower.say(loan, 'meetAt', { at: '2027-03-07T11:30:00+01:00' }));
  assert.deepEqual(await planNow(), { at: '2027-03-07T10:30:00.000Z', point });

  const { messages, plan } = await succeeded(
    borrower.move(loan, 'handedOver', { barcode: GRUFFALO.isbn }),
  );
  assert.deepEqual([messages.length, messages.at(-1), plan], [4, sent, { at: null, point: null }]);
});

test('no free text, stray field or impossible time gets through', async (t) => {
  const { world, lender, loan } = await acceptedLoan(t);
  const at = (offset) => ({ at: new Date(world.now + offset).toISOString() });
  const malformed = [
    ['Meet me at 5 Elm St'],
    ['constructor'],
    ['onMyWay', { text: 'hi' }],
    ['onMyWay', at(HOUR)],
    ['meetAt'],
    ['meetHere'],
    ['meetAt', { at: 'Saturday' }],
    ['meetHere', { point: { lat: 1, lng: 1, name: 'hi' } }],
  ];
  for (const message of malformed) await refused(lender.say(loan, ...message), 400, 'invalidInput');
  for (const offset of [-HOUR, 16 * DAY])
    await refused(lender.say(loan, 'meetAt', at(offset)), 400, 'badMeetingTime');
  await succeeded(lender.say(loan, 'meetAt', at(14 * DAY)));
});

test('a place is refused beside the sender’s own home, and never tested against the other', async (t) => {
  const { lender, borrower, loan } = await acceptedLoan(t);
  const meetBy = (home, north) =>
    lender.say(loan, 'meetHere', { point: stepFrom(home, { north }) });
  await refused(meetBy(lender.home, 99), 409, 'tooCloseToHome');
  await succeeded(meetBy(lender.home, 101));
  await succeeded(meetBy(borrower.home, 0));
});

test('only the two families talk, only while the loan is open, and only in their own role', async (t) => {
  const { world, lender, borrower, loan } = await acceptedLoan(t);
  await refused((await joinFamily(world)).say(loan, 'onMyWay'), 404, 'notFound');
  await refused(borrower.say(loan, 'keepLonger'), 409, 'presetClosed');
  for (const state of ['draft', 'returned', 'declined']) {
    await refused(
      borrower.say((await loanIn(state, { lender, borrower })).loan, 'onMyWay'),
      409,
      'presetClosed',
    );
  }

  await succeeded(borrower.move(loan, 'handedOver', { barcode: GRUFFALO.isbn }));
  await succeeded(borrower.say(loan, 'keepLonger'));
  for (const preset of ['noHurry', 'cancel'])
    await refused(borrower.say(loan, preset), 409, 'presetClosed');
});

test('a family has 30 messages a day on a loan, and can still cancel with the preset', async (t) => {
  const { world, lender, borrower, book, loan } = await acceptedLoan(t);
  const flood = async () =>
    (await Promise.all(Array.from({ length: 34 }, () => borrower.say(loan, 'imHere')))).filter(
      ({ status }) => status === 201,
    ).length;
  assert.equal(await flood(), 30);
  await refused(borrower.say(loan, 'imHere'), 429, 'tooManyMessages');
  await succeeded(lender.say(loan, 'runningLate'));

  world.pass(DAY);
  await borrower.get('/family');
  assert.equal(await flood(), 30);
  await succeeded(borrower.say(loan, 'cancel'));
  assert.deepEqual(
    [(await lender.get(`/loans/${loan.id}`)).state, (await lender.bookNow(book)).reserved],
    ['cancelled', false],
  );
});
