import { joinFamily, MATILDA } from '../backend/tests/support/families.js';
import { everyRow } from '../backend/tests/support/storage.js';
import { MINUTE } from '../rules/time.js';
import { expect, test } from './support/fixtures.js';
import { handsOn } from './support/phone.js';

const NOBODY_NEARBY = 'No neighbours sharing yet';

async function signedIn(world, newPhone) {
  const family = await joinFamily(world);
  const phone = await newPhone();
  await phone.signIn(family);
  await phone.sees(NOBODY_NEARBY);
  return { family, phone };
}

test('the app opens signed in when the server cannot be reached', async ({ world, newPhone }) => {
  const { phone } = await signedIn(world, newPhone);
  world.pass(60 * MINUTE);
  await phone.page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await phone.page.reload();
  await phone.isOn('Books nearby');
  await phone.sees('Can’t reach the server');

  await phone.sees(NOBODY_NEARBY);

  await phone.page.unrouteAll();
  await phone.goTo('My Shelf');
  await phone.sees('Your shelf is empty');
});

test('a refresh whose reply is lost signs nobody out, even across a restart', async ({
  world,
  newPhone,
}) => {
  const { phone } = await signedIn(world, newPhone);
  world.pass(11 * MINUTE);
  await phone.page.route('**/auth/refresh', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await phone.page.reload();
  await phone.sees('Can’t reach the server');

  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.openApp('shelf');
  await phone.sees('Your shelf is empty');
});

test('tabs share one sign-in, take turns to refresh, and sign out together', async ({
  world,
  newPhone,
}) => {
  const { family, phone } = await signedIn(world, newPhone);
  const tabs = [
    phone,
    handsOn(await phone.context.newPage(), world),
    handsOn(await phone.context.newPage(), world),
  ];
  for (let round = 0; round < 3; round += 1) {
    world.pass(11 * MINUTE);
    await family.shelve({ title: `Book ${round}`, category: 'other' });
    await Promise.all(tabs.map((tab) => tab.openApp('shelf')));
    for (const tab of tabs) await tab.sees(`Book ${round}`);
  }

  await phone.goTo('Family');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.tap('Yes, sign out');
  for (const tab of tabs) await expect(tab.field('Family key')).toBeVisible();
  expect((await everyRow(world.ctx.db)).devices.map((device) => device.platform)).not.toContain(
    'web',
  );
});

test('a device removed in the portal is sent to Key Entry, and the next family sees nothing of it', async ({
  world,
  newPhone,
}) => {
  const { family, phone } = await signedIn(world, newPhone);
  await family.shelve(MATILDA);
  await phone.goTo('My Shelf');
  await phone.sees('Matilda');

  const laptop = await newPhone();
  await laptop.page.goto(`${world.url}/portal`);
  await laptop.verifyEmail(family.email);
  await laptop.page.getByRole('button', { name: /^Remove Web browser/ }).click();
  await laptop.sees('That device is signed out');

  await phone.sees('This device was signed out');
  await expect
    .poll(() =>
      phone.page.evaluate(() =>
        Object.keys(localStorage).filter((name) => /kept|Pin|signIn/.test(name)),
      ),
    )
    .toEqual([]);
  await phone.page.route('**/books', (route) => route.abort());
  await phone.enterKey((await joinFamily(world)).key);
  await phone.choosePin();
  await phone.goTo('My Shelf');
  await phone.sees('This could not be loaded');
  await expect(phone.page.getByText('Matilda')).toHaveCount(0);
});
