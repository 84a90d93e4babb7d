import { GRUFFALO, loanIn, MATILDA, twoNeighbours } from '../backend/tests/support/families.js';
import { PIN_OPEN_FOR } from '../rules/pin.js';
import { expect, test } from './support/fixtures.js';

const PIN = '2580';

async function isStopped(phone, button) {
  await phone.tap(button);
  await phone.isOn('Ask a grown-up');
  await phone.tap('Close');
}

test('a child without the PIN can neither send a request nor confirm a handover without the book', async ({
  world,
  newPhone,
}) => {
  const { lender, borrower } = await twoNeighbours(world);
  const { loan } = await loanIn('accepted', { lender, borrower });
  const unbarcoded = await loanIn(
    'accepted',
    { lender, borrower },
    { title: 'Old Atlas', category: 'other' },
  );
  const wanted = await lender.shelve(MATILDA);
  const own = await borrower.shelve();
  const phone = await newPhone();
  await phone.signIn(borrower, PIN);
  const seenByLender = await lender.get('/loans');

  await phone.openApp(`neighbours/${lender.familyId}/${wanted.id}`);
  await isStopped(phone, 'Add a child');
  await phone.tap('Request loan');
  await phone.tap('Approve');
  for (let tries = 1; tries < 5; tries += 1) {
    await phone.pressPin(`111${tries}`);
    await phone.sees('That is not the PIN');
  }
  await phone.pressPin('1115');
  await phone.sees('Try again in a minute');
  await phone.page.reload();
  await phone.tap('Approve');
  await phone.pressPin(PIN);
  await phone.sees('Try again in a minute');

  await phone.openApp(`loans/${unbarcoded.loan.id}`);
  for (const button of ['Confirm handover', 'On my way', 'Suggest a time', 'Meet here'])
    await isStopped(phone, button);
  await phone.openApp(`books/${own.id}`);
  for (const button of ['Save to shelf', 'Hide from neighbours', 'Delete book'])
    await isStopped(phone, button);
  await phone.openApp('add?isbn=9780545581608');
  await phone.field('Title').fill('Come to my house');
  await isStopped(phone, 'Save to shelf');
  for (const path of ['family', 'settings']) {
    await phone.openApp(path);
    await phone.isOn('For grown-ups');
  }

  await phone.openApp(`loans/${loan.id}/scan`);
  await phone.field('Or type the ISBN').fill(GRUFFALO.isbn);
  await isStopped(phone, 'Confirm ISBN');
  await phone.sees('A typed ISBN needs the parent PIN');
  expect(await lender.get('/loans')).toEqual(seenByLender);
  expect((await lender.get(`/loans/${unbarcoded.loan.id}`)).messages).toEqual([]);
  expect((await borrower.get('/books')).books).toEqual([own]);

  await phone.holdUp(GRUFFALO.isbn);
  await phone.sees('Handed over');
});

test('the PIN lets a parent through, stays open for a few minutes, and then closes', async ({
  world,
  newPhone,
}) => {
  const { lender, borrower } = await twoNeighbours(world);
  const { loan } = await loanIn('accepted', { lender, borrower });
  const phone = await newPhone({ cameraRefused: true });
  await phone.page.clock.install();
  await phone.signIn(borrower, PIN);

  await phone.openApp(`loans/${loan.id}/scan`);
  await phone.field('Or type the ISBN').fill('0-333-71093-2');
  await phone.tap('Confirm ISBN');
  await phone.pressPin(PIN);
  await phone.sees('ISBN typed');
  await phone.tap('On my way');
  await expect.poll(async () => (await lender.get(`/loans/${loan.id}`)).messages.length).toBe(1);

  await phone.page.clock.fastForward(PIN_OPEN_FOR);
  await isStopped(phone, 'Running late');
});

test('a forgotten PIN is replaced with the family’s own key, and no other', async ({
  world,
  newPhone,
}) => {
  const { lender, borrower } = await twoNeighbours(world);
  const phone = await newPhone();
  await phone.signIn(borrower, PIN);
  await phone.goTo('Family');
  await phone.tap('Enter PIN');
  await phone.tap('Forgot PIN');
  await phone.enterKey(lender.key);
  await phone.sees('Key not recognised');
  await phone.enterKey(borrower.key);
  await phone.isOn('Choose a parent PIN');
  await phone.tap('Close');
  await phone.tap('Enter PIN');
  await phone.tap('Forgot PIN');
  await phone.enterKey(borrower.key);

  await phone.isOn('Choose a parent PIN');
  await phone.pressPin('13571358');
  await phone.sees('did not match');
  await phone.choosePin('1357');
  await phone.tap('Enter PIN');
  await phone.pressPin('1357');
  await phone.sees('Bear');
});
