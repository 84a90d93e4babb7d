import {
  GRUFFALO,
  joinFamily,
  MATILDA,
  succeeded,
  twoNeighbours,
} from '../backend/tests/support/families.js';
import { expect, test } from './support/fixtures.js';

test('a filter narrows the Map, carries into the Book List, and says when it is the cause', async ({
  world,
  newPhone,
}) => {
  const { lender, borrower } = await twoNeighbours(world);
  await lender.shelve({ title: 'Le Gaulois', category: 'comic', series: 'Astérix & Co' });
  await lender.shelve(MATILDA);
  const phone = await newPhone();
  await phone.signIn(borrower);
  await phone.tap('Filter books');
  await phone.choose('Manga');
  await phone.field('Series').fill('ASTERIX &');
  await phone.tap('Show books');
  await phone.sees('No books nearby match');

  await phone.open(/^Manga/);
  await phone.choose('Comic');
  await phone.tap('Show books');
  await phone.open(/^Maple House, 1 book/);
  await phone.sees('Le Gaulois');
  await expect(phone.text('Matilda')).toBeHidden();
  await phone.tap('Clear the filter');
  await phone.sees('Matilda');
});

test('a parent renames the family, removes a child, hides a book and moves house', async ({
  world,
  newPhone,
}) => {
  const { lender: family, borrower: neighbour } = await twoNeighbours(world);
  await family.shelve();
  await family.addChild('Fox');
  const phone = await newPhone();
  await phone.signIn(family);
  await phone.goTo('Family');
  await phone.open(/^Maple House/);
  await phone.field('Family name').fill('Shit House');
  await phone.tap('Save name');
  await phone.sees('The family name has a word that is not allowed');
  await expect(phone.field('Family name')).toHaveValue('Shit House');
  await phone.field('Family name').fill('Oak House');
  await phone.tap('Save name');

  await phone.open(/^Bear/);
  await phone.tap('Remove this child');
  await phone.tap('Yes, remove');
  await phone.sees('still has books');
  await phone.choose('Fox');
  await phone.tap('Yes, remove');
  await phone.goTo('My Shelf');
  await phone.open(/^The Gruffalo/);
  await phone.tap('Hide from neighbours');
  await phone.sees('no longer see this book');
  await phone.tap('Back');
  await phone.sees('Fox · Hidden · 1');
  expect((await neighbour.get('/map')).pins).toMatchObject([
    { displayName: 'Oak House', count: 0 },
  ]);

  await phone.openApp('settings');
  await phone.choose('14 days');
  await phone.open(/^Home/);
  await phone.field('Town, district or coordinates').fill('ZURICH switzerland');
  await phone.tap('Search');
  await phone.open(/^Zürich Zurich/);
  await phone.tap('Save home');
  await phone.sees('Your home is saved');
  expect([(await neighbour.get('/map')).pins, (await family.get('/settings')).loanDays]).toEqual([
    [],
    14,
  ]);
});

test('with location, camera and notifications all refused, a family still lends a book', async ({
  world,
  newPhone,
}) => {
  const phone = await newPhone({ permissions: [], cameraRefused: true });
  await phone.openApp();
  await phone.enterKey((await world.register()).key);
  await phone.field('Town, district or coordinates').fill('reykjavik');
  await phone.tap('Search');
  await phone.open(/^Reykjavík/);
  await phone.tap('Save home');
  await phone.choosePin();
  await phone.goTo('Scan');
  await phone.field('Or type the ISBN').fill(GRUFFALO.isbn);
  await phone.tap('Look up');
  await phone.choose('Picture book');
  await phone.addChild('Fox');
  await phone.tap('Save to shelf');
  await phone.sees('is on your shelf');

  const borrower = await joinFamily(world, { from: { lat: 64.135, lng: -21.895 } });
  const [{ familyId }] = (await borrower.get('/map')).pins;
  const loan = await succeeded(
    borrower.ask((await borrower.get(`/families/${familyId}/books`)).books[0]),
  );
  await succeeded(borrower.move(loan, 'requested'));
  await phone.goTo('Requests 1 waiting for you');
  await phone.tap('Accept');
  await phone.sees('They scan the book');
  await succeeded(borrower.move(loan, 'handedOver', { barcode: GRUFFALO.isbn }));
  await phone.tap('Scan at return');
  await phone.field('Or type the ISBN').fill(GRUFFALO.isbn);
  await phone.tap('Confirm ISBN');
  await phone.sees('The book is back home');
});
