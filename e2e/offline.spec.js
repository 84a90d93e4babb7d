import {
  GRUFFALO,
  loanIn,
  MATILDA,
  NO_ISBN,
  twoNeighbours,
} from '../backend/tests/support/families.js';
import { expect, test } from './support/fixtures.js';
import { controlSignal } from './support/signal.js';

// Long enough for the outbox's own retry, if the socket is still backing off.
const SOON = { timeout: 30_000 };

const historyOf = async (family, loan) =>
  (await family.get(`/loans/${loan.id}`)).events.map((event) => event.state);

async function borrowerPhone(newPhone, borrower) {
  const phone = await newPhone();
  const signal = await controlSignal(phone);
  await phone.signIn(borrower);
  await phone.goTo('Requests');
  await phone.goTo('Outgoing');
  return { phone, signal };
}

test('a scan with no signal survives a restart, moves the loan once, and shows on the other phone', async ({
  world,
  newPhone,
}) => {
  const { lender, borrower } = await twoNeighbours(world);
  const { loan } = await loanIn('accepted', { lender, borrower });
  const other = await newPhone();
  await other.signIn(lender);
  await other.goTo('Requests');
  await other.sees('They scan the book when you hand it over');
  const { phone, signal } = await borrowerPhone(newPhone, borrower);
  await phone.sees('Scan at handover');

  await signal.lose();
  await phone.page.reload();
  await phone.sees('This may be out of date');
  await phone.tap('Scan at handover');
  await phone.holdUp(MATILDA.isbn);
  await phone.sees('This is not the requested book');
  await phone.holdUp(GRUFFALO.isbn);
  await phone.sees('Waiting to send');
  await phone.page.reload();
  await phone.sees('Waiting to send');
  await phone.page.screenshot({ path: 'test-results/screens/dark-waiting.png' });
  expect(await historyOf(lender, loan)).toEqual(['requested', 'accepted']);

  signal.regain();
  await expect(other.button('Scan at return')).toBeVisible(SOON);
  await phone.sees('Handed over');
  expect(await historyOf(lender, loan)).toEqual(['requested', 'accepted', 'handedOver']);
});

test('when the other family cancelled meanwhile, the conflict shows and the rest still goes out', async ({
  world,
  newPhone,
}) => {
  const { lender, borrower } = await twoNeighbours(world);
  const { loan } = await loanIn('accepted', { lender, borrower });
  await lender.shelve(MATILDA);
  const { phone, signal } = await borrowerPhone(newPhone, borrower);
  await phone.openApp(`neighbours/${lender.familyId}`);
  await phone.sees('Matilda');

  await signal.lose();
  await lender.move(loan, 'cancelled');
  await phone.openApp(`loans/${loan.id}/scan`);
  await phone.sees('Or type the ISBN');
  await phone.holdUp(GRUFFALO.isbn);
  await phone.sees('Waiting to send');
  await phone.openApp('map');
  await phone.open(/^Maple House/);
  await phone.open(/^Matilda/);
  await phone.tap('Request loan');
  await expect(phone.page.getByText('Waiting to send').filter({ visible: true })).toHaveCount(2);

  signal.regain();
  await expect(phone.text('“The Gruffalo” did not go through. The loan has changed')).toBeVisible(
    SOON,
  );
  await phone.sees('Waiting for a grown-up');
  await phone.page.reload();
  await phone.sees('did not go through');
  await phone.sees('This loan was cancelled');
  await phone.page.screenshot({ path: 'test-results/screens/dark-conflict.png' });
  await phone.tap('OK');
  await expect(phone.text('did not go through')).toBeHidden();
  expect((await borrower.get('/loans')).loans.map(({ state }) => state).sort()).toEqual([
    'cancelled',
    'draft',
  ]);
});

test('a reply that is lost is neither a second loan nor a false conflict', async ({
  world,
  newPhone,
}) => {
  const { lender, borrower } = await twoNeighbours(world);
  const book = await lender.shelve();
  const phone = await newPhone();
  await phone.signIn(borrower);
  await phone.openApp(`neighbours/${lender.familyId}/${book.id}`);
  await phone.page.route('**/loans', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    return route.abort();
  });
  await phone.tap('Request loan');
  await phone.sees('Waiting to send');

  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.page.reload();
  await phone.sees('Waiting for a grown-up');
  const outbox = () =>
    phone.page.evaluate(
      (id) => JSON.parse(localStorage.getItem(`outbox ${id} loans`)),
      borrower.familyId,
    );
  await expect.poll(outbox).toEqual({ waiting: [], conflicts: [] });
  expect((await borrower.get('/loans')).loans).toHaveLength(1);
});

test('going offline shows a banner and queues a step, and signing out warns before it wipes it', async ({
  world,
  newPhone,
}) => {
  const { lender, borrower } = await twoNeighbours(world);
  const { loan } = await loanIn('draft', { lender, borrower }, NO_ISBN);
  const { phone, signal } = await borrowerPhone(newPhone, borrower);
  await phone.sees('Approve');
  await signal.lose();
  await phone.context.setOffline(true);
  await phone.sees('You are offline');
  await phone.tap('Approve');
  await phone.sees('Waiting to send');

  await phone.goTo('Family');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.sees('One action has not been sent yet');
  await phone.tap('Yes, sign out');
  await phone.sees('the server could not be told');
  await expect
    .poll(() => phone.page.evaluate(() => Object.keys(localStorage)))
    .toEqual(['deviceId']);
  expect(await historyOf(borrower, loan)).toEqual(['draft']);
});
