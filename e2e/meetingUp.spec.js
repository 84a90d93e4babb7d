import { loanIn, MATILDA, succeeded, twoNeighbours } from '../backend/tests/support/families.js';
import { expect, test } from './support/fixtures.js';

async function phonesOnLoan(newPhone, families, loan, optionsFor = () => ({})) {
  return Promise.all(
    families.map(async (family) => {
      const phone = await newPhone(optionsFor(family));
      await phone.signIn(family);
      await phone.openApp(`loans/${loan.id}`);
      await phone.sees('Timeline');
      return phone;
    }),
  );
}

test('acceptance check 12: the message picker offers only presets, with no text input', async ({
  world,
  newPhone,
}) => {
  const { lender, borrower } = await twoNeighbours(world);
  const { loan } = await loanIn('accepted', { lender, borrower });
  const [ours, theirs] = await phonesOnLoan(newPhone, [lender, borrower], loan, ({ home }) => ({
    at: home,
  }));
  const hasNoTextInput = () =>
    expect(ours.page.locator('input, textarea, [contenteditable]')).toHaveCount(0);
  const presets = ours.page.getByRole('group', { name: 'Send a message' }).getByRole('button');
  await expect(presets).toHaveText([
    'Suggest a time',
    'Meet here',
    'That works',
    'Another time please',
    'On my way',
    'I’m here',
    'Running late',
    'Cancel',
  ]);
  await hasNoTextInput();

  await ours.tap('Suggest a time');
  await ours.page.getByRole('radio', { name: /^Sat/ }).last().click();
  await ours.choose('10:00');
  await hasNoTextInput();
  await ours.open(/^Send “Saturday/);
  await theirs.sees(/^Saturday.* 10:00 works$/);

  await ours.tap('Meet here');
  await ours.tap('Use my location');
  await ours.tap('Send this place');
  await ours.sees('too close to your home');
  await hasNoTextInput();
  await ours.page
    .getByRole('dialog')
    .getByRole('group')
    .click({ position: { x: 280, y: 60 } });
  await ours.tap('Send this place');
  await expect(theirs.button('Meeting place')).toBeVisible();

  await presets.last().click();
  await ours.tap('Yes, cancel it');
  await theirs.sees('This loan was cancelled');
});

test('the socket comes back by itself after the server restarts and the token expires', async ({
  world,
  newPhone,
}) => {
  const { lender, borrower } = await twoNeighbours(world);
  const { loan } = await loanIn('requested', { lender, borrower });
  const [phone] = await phonesOnLoan(newPhone, [borrower], loan);
  world.pass(11 * 60_000);
  await world.restart();
  await succeeded(lender.move(loan, 'accepted'));
  await phone.sees('Request accepted');
  await succeeded(lender.say(loan, 'runningLate'));
  await expect(phone.page.getByText('Running late')).toHaveCount(2);
});

test('a misprinted ISBN is named, and the book is saved without it, lent and returned by taps', async ({
  world,
  newPhone,
}) => {
  const { lender, borrower } = await twoNeighbours(world);
  const ours = await newPhone();
  await ours.signIn(lender);
  await ours.goTo('Scan');
  await ours.field('Or type the ISBN').fill('978-3-453-05829-1');
  await ours.tap('Look up');
  await ours.sees('The last digit of that ISBN does not match');
  await ours.tap('This book has no ISBN');
  await ours.field('Title').fill('Märchen');
  await ours.choose('Novel');
  await ours.tap('Save to shelf');
  await ours.sees('is on your shelf');

  const loan = await succeeded(borrower.ask((await lender.get('/books')).books[0]));
  await succeeded(borrower.move(loan, 'requested'));
  const [theirs] = await phonesOnLoan(newPhone, [borrower], loan);
  await ours.goTo('Requests 1 waiting for you');
  await ours.tap('Accept');
  for (const step of ['Confirm handover', 'Confirm return']) {
    await theirs.tap(step);
    await ours.sees('The Blue Door has confirmed');
    await ours.tap(step);
  }
  await theirs.sees('The book is back home');
});

test('Book Detail says why a book cannot be asked for, and a held book says why it cannot be deleted', async ({
  world,
  newPhone,
}) => {
  const { lender, borrower } = await twoNeighbours(world);
  const asked = await loanIn('draft', { lender, borrower });
  const taken = await loanIn(
    'requested',
    { lender, borrower },
    MATILDA,
    await borrower.addChild('Fox'),
  );
  for (let n = 0; n < 4; n += 1) await loanIn('draft', { lender, borrower });
  const free = await lender.shelve();
  const phone = await newPhone();
  await phone.signIn(borrower);

  for (const [book, reason] of [
    [asked.book, 'already asked'],
    [taken.book, 'reserved or on loan'],
    [free, '5 open loans'],
  ]) {
    await phone.openApp(`neighbours/${lender.familyId}/${book.id}`);
    await phone.choose('Bear');
    await phone.sees(reason);
    await expect(phone.button('Request loan')).toBeDisabled();
  }

  const owner = await newPhone();
  await owner.signIn(lender);
  await owner.goTo('My Shelf');
  await owner.open(/^Matilda/);
  await owner.tap('Delete book');
  await owner.tap('Yes, delete');
  await owner.sees('A loan holds this book');
  await succeeded(lender.move(taken.loan, 'declined'));
  await owner.tap('Delete book');
  await owner.tap('Yes, delete');
  await owner.sees('Bear · Available · 6');
});
