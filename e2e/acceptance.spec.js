// Checks 1, 5, 6 and 12 are with the other tests of key entry, adding books and meeting up.
import {
  GRUFFALO,
  joinFamily,
  loanIn,
  MATILDA,
  NO_ISBN,
  PARK,
  succeeded,
  twoNeighbours,
} from '../backend/tests/support/families.js';
import { metresBetween, stepFrom } from '../rules/distance.js';
import { DAY } from '../rules/time.js';
import { expect, test } from './support/fixtures.js';

async function phoneOf(newPhone, family, path) {
  const phone = await newPhone();
  await phone.signIn(family);
  if (path) await phone.openApp(path);
  return phone;
}

/** Opens the scan for a loan in `state`, on the phone of the family in `role`. */
async function scanning(world, newPhone, state, role) {
  const families = await twoNeighbours(world);
  const { loan, book } = await loanIn(state, families);
  const phone = await phoneOf(newPhone, families[role], `loans/${loan.id}`);
  await phone.open(/^Scan at/);
  const now = async () => ({
    ...(await families.lender.get(`/loans/${loan.id}`)),
    status: (await families.lender.bookNow(book)).status,
  });
  return { phone, now };
}

test('acceptance check 2: with nobody nearby the Map says so, and draws a 2 km circle', async ({
  world,
  newPhone,
}) => {
  const { page, sees } = await phoneOf(newPhone, await joinFamily(world));
  await sees('No neighbours sharing yet');
  const scale = page.locator('.leaflet-control-scale-line');
  await expect(scale).toHaveText('1 km');
  const kilometresAcross =
    (await page.locator('.area-shade').boundingBox()).width / (await scale.boundingBox()).width;
  expect(Math.round(kilometresAcross)).toBe(4);
});

test('acceptance check 3: a family at 1.9 km has a pin with badge 3, and at 2.1 km has none', async ({
  world,
  newPhone,
}) => {
  const neighbour = await joinFamily(world, { name: 'Maple House', north: 1900 });
  for (const book of [GRUFFALO, MATILDA, NO_ISBN]) await neighbour.shelve(book);
  const phone = await phoneOf(newPhone, await joinFamily(world));
  const pin = phone.page.getByRole('button', { name: /^Maple House.*1\.9 km/ });
  await expect(pin).toHaveText('3');

  await succeeded(neighbour.call('PUT', '/home', stepFrom(PARK, { north: 2100 })));
  await phone.goTo('My Shelf');
  await phone.goTo('Map');
  await phone.sees('No neighbours sharing yet');
  await expect(pin).toHaveCount(0);
});

test('acceptance check 4: the pin is at least 50 m from the neighbour’s exact home', async ({
  world,
  newPhone,
}) => {
  const doorstep = stepFrom(PARK, { east: 700 });
  const neighbour = await newPhone({ at: doorstep });
  await neighbour.openApp();
  await neighbour.enterKey((await world.register('Maple House')).key);
  await neighbour.sees('exact address is never sent');
  await neighbour.tap('Save home');
  await neighbour.choosePin();

  const phone = await newPhone();
  const map = phone.page.waitForResponse(`${world.url}/map`);
  await phone.signIn(await joinFamily(world));
  const [pin] = (await (await map).json()).pins;
  await expect(phone.page.getByRole('button', { name: /^Maple House/ })).toBeVisible();
  expect(metresBetween(pin, doorstep)).toBeGreaterThanOrEqual(50);
});

test('acceptance check 7: a child’s request is a draft, and once approved is in the lender’s Incoming', async ({
  world,
  newPhone,
}) => {
  const { lender, borrower } = await twoNeighbours(world);
  const book = await lender.shelve();
  const theirs = await phoneOf(newPhone, lender, 'requests');
  const ours = await phoneOf(newPhone, borrower, `neighbours/${lender.familyId}/${book.id}`);
  await ours.tap('Request loan');
  await ours.sees('Waiting for a grown-up');
  expect((await borrower.get('/loans')).loans).toMatchObject([{ state: 'draft' }]);
  await theirs.sees('No requests yet');

  await ours.tap('Approve');
  await theirs.sees('Incoming (1)');
  await theirs.sees('Requested');
});

test('acceptance check 8: a different barcode is refused, and the loan stays accepted', async ({
  world,
  newPhone,
}) => {
  const { phone, now } = await scanning(world, newPhone, 'accepted', 'borrower');
  await phone.holdUp('078073003501', 'upca');
  await phone.sees('This is not the requested book');
  expect((await now()).state).toBe('accepted');
});

test('acceptance check 9: the right barcode hands the book over, due in 21 days', async ({
  world,
  newPhone,
}) => {
  const { phone, now } = await scanning(world, newPhone, 'accepted', 'borrower');
  await phone.holdUp(GRUFFALO.isbn);
  await phone.sees('Due back');
  expect(await now()).toMatchObject({
    state: 'handedOver',
    status: 'onLoan',
    dueAt: new Date(world.now + 21 * DAY).toISOString(),
  });
});

test('acceptance check 10: the lender’s scan returns the book, and it is available again', async ({
  world,
  newPhone,
}) => {
  const { phone, now } = await scanning(world, newPhone, 'handedOver', 'lender');
  await phone.holdUp(GRUFFALO.isbn);
  await phone.sees('The book is back home');
  expect(await now()).toMatchObject({ state: 'returned', status: 'available' });
});

test('acceptance check 11: deleting is blocked with a reason while a book is handed over', async ({
  world,
  newPhone,
}) => {
  const { lender, borrower } = await twoNeighbours(world);
  const { loan } = await loanIn('handedOver', { lender, borrower });
  const phone = await phoneOf(newPhone, borrower, 'settings');
  await phone.tap('Delete all family data');
  await phone.tap('Yes, delete everything');
  await phone.sees(/cannot be deleted.*“The Gruffalo”/);

  await succeeded(lender.move(loan, 'returned', { barcode: GRUFFALO.isbn }));
  await phone.tap('Delete all family data');
  await phone.tap('Yes, delete everything');
  await phone.sees('data has been deleted');
  await expect
    .poll(() => phone.page.evaluate(() => Object.keys(localStorage)))
    .toEqual(['deviceId']);
});
