import { GRUFFALO, joinFamily, MATILDA } from '../backend/tests/support/families.js';
import { expect, test } from './support/fixtures.js';

test.use({
  outsidePages: {
    [`/isbn/${GRUFFALO.isbn}.json`]: (reply) => reply.destroy(),
    [`/isbn/${MATILDA.isbn}.json`]: {
      title: 'Matilda',
      isbn_10: ['0000000019'],
      authors: [{ key: '/authors/OL1A' }],
      covers: [5],
    },
    '/authors/OL1A.json': { name: 'Dahl, Roald' },
  },
});

async function scannerOf(world, newPhone) {
  const family = await joinFamily(world);
  const phone = await newPhone();
  await phone.signIn(family);
  await phone.goTo('Scan');
  return { family, phone };
}

test('acceptance check 6: with the catalogue unreachable, an empty form has the ISBN and saves', async ({
  world,
  newPhone,
}) => {
  const { family, phone } = await scannerOf(world, newPhone);
  await phone.holdUp(GRUFFALO.isbn);
  await expect(phone.field('ISBN')).toHaveValue(GRUFFALO.isbn);
  await expect(phone.field('Title')).toHaveValue('');
  await phone.field('Title').fill('The Gruffalo');
  await phone.choose('Picture book');
  await phone.tap('Save to shelf');
  await phone.sees('is on your shelf');
  expect((await family.get('/books')).books).toMatchObject([GRUFFALO]);
});

test('a second copy warns and takes one tap, and its cover comes through our own server', async ({
  world,
  newPhone,
}) => {
  const { family, phone } = await scannerOf(world, newPhone);
  world.outside.pages['/b/id/5-M.jpg?default=false'] = await phone.page.screenshot({
    type: 'jpeg',
  });
  await phone.holdUp(MATILDA.isbn);
  await phone.choose('Novel');
  await phone.holdUpPicture(null);
  await phone.tap('Save to shelf');
  await phone.field('Or type the ISBN').fill(MATILDA.isbn);
  await phone.tap('Look up');
  await phone.sees('Already on your shelf');
  await phone.tap('Save to shelf');

  await phone.goTo('My Shelf');
  await phone.sees('Bear · Available · 2');
  const cover = phone.page.locator('img[src*="/covers/"]').first();
  await expect.poll(() => cover.evaluate((image) => image.naturalWidth)).toBe(390);
  expect((await family.get('/books')).books).toMatchObject(
    Array(2).fill({ ...MATILDA, authors: ['Dahl, Roald'] }),
  );
});

test('the web map asks for the operator’s tiles, and shows their credit as text', async ({
  world,
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.signIn(await joinFamily(world));
  await phone.sees('<i>Test tiles</i>');
  await expect.poll(() => world.outside.calls[0]?.url).toMatch(/^\/tiles\/1\d\/\d+\/\d+\.png$/);
});
