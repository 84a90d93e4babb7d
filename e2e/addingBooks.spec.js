import { joinFamily } from '../backend/tests/support/families.js';
import { everyRow } from '../backend/tests/support/storage.js';
import { metresBetween } from '../rules/distance.js';
import { expect, test } from './support/fixtures.js';

test('acceptance check 5: a known ISBN fills the form, and the saved book shows as available', async ({
  world,
  newPhone,
}) => {
  const phone = await newPhone();
  await phone.signIn(await joinFamily(world));
  await phone.goTo('Scan');
  await phone.holdUp('012345678905', 'upca');
  await phone.sees('That is not an ISBN');

  await phone.holdUp('9780439846813');
  const filled = {
    Title: 'The Stonekeeper',
    Authors: 'Kazu Kibuishi',
    Series: 'Amulet',
    Volume: '1',
  };
  for (const [name, value] of Object.entries(filled))
    await expect(phone.field(name)).toHaveValue(value);
  await phone.choose('Comic');
  await phone.tap('Save to shelf');
  await phone.goTo('My Shelf');
  await expect(phone.button('Save to shelf')).toBeHidden();
  await phone.sees('Bear · Available · 1');
  await phone.sees('Amulet · Vol. 1');
});

test('with the camera refused an ISBN is typed, and a refused form loses nothing', async ({
  world,
  newPhone,
}) => {
  const family = await joinFamily(world);
  const phone = await newPhone({ cameraRefused: true });
  await phone.signIn(family);
  await phone.goTo('Scan');
  await phone.sees('You can type instead');
  await phone.field('Or type the ISBN').fill('0-8044-2957-x');
  await phone.tap('Look up');
  await phone.sees('We couldn’t look this book up');
  await expect(phone.field('ISBN')).toHaveValue('9780804429573');

  await phone.field('Volume').fill('two');
  await phone.field('Authors').fill('x'.repeat(101));
  await phone.tap('Save to shelf');
  for (const fault of [
    'title cannot be empty',
    'up to 100 characters',
    'whole number',
    'Choose a category',
  ])
    await phone.sees(fault);

  await phone.field('Title').fill('Ring 07700 900123');
  await phone.field('Authors').fill('Aesop, ');
  await phone.field('Volume').fill('２');
  await phone.choose('Other');
  await phone.tap('Save to shelf');
  await phone.sees('The title cannot hold a link');
  await phone.tap('Back');
  await phone.tap('Keep editing');

  await phone.field('Title').fill('<b>Fables</b>');
  await phone.tap('Save to shelf');
  await phone.sees('“<b>Fables</b>” is on your shelf');
  expect((await family.get('/books')).books).toMatchObject([
    { authors: ['Aesop'], volume: 2, isbn: '9780804429573' },
  ]);
});

test('with location refused the home is placed by hand', async ({ world, newPhone }) => {
  const phone = await newPhone({ permissions: [] });
  await phone.openApp();
  await phone.enterKey((await world.register()).key);
  await phone.sees('Location is off');
  await phone.field('Town, district or coordinates').fill('51.443');
  await phone.tap('Search');
  await phone.sees('Write a latitude and a longitude');

  await phone.field('Town, district or coordinates').fill('51.443° N, 0.274° W');
  const map = phone.page.getByRole('group', { name: 'Map for placing your home' });
  await phone
    .button('Your home’s block')
    .dragTo(map, { targetPosition: { x: 300, y: 60 }, steps: 5 });
  await phone.tap('Save home');
  await phone.choosePin();
  await phone.isOn('Books nearby');

  const [{ homeLat: lat, homeLng: lng }] = (await everyRow(world.ctx.db)).familyPrivate;
  const moved = metresBetween({ lat, lng }, { lat: 51.443, lng: -0.274 });
  expect(moved).toBeGreaterThan(60);
  expect(moved).toBeLessThan(1000);
});
