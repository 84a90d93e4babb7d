import { GRUFFALO, MATILDA, PARK } from '../backend/tests/support/families.js';
import { everyRow } from '../backend/tests/support/storage.js';
import { stepFrom } from '../rules/distance.js';
import { blockAround } from '../rules/grid.js';
import { expect, test } from './support/fixtures.js';

test('two families go from the portal to a returned book', async ({ world, newPhone }) => {
  const doorsteps = [PARK, stepFrom(PARK, { east: 900 })];
  const [lender, borrower] = await Promise.all(doorsteps.map((at) => newPhone({ at })));

  for (const [phone, name] of [
    [lender, 'Maple House'],
    [borrower, 'The Blue Door'],
  ]) {
    await test.step(`${name} registers and sets its home`, async () => {
      await phone.page.goto(`${world.url}/portal`);
      const key = await phone.register(
        `${name.replaceAll(' ', '').toLowerCase()}@example.org`,
        name,
      );
      await phone.openApp();
      await phone.enterKey(key);
      await phone.sees('exact address is never sent');
      await phone.tap('Save home');
      await phone.choosePin();
      await phone.sees(phone === lender ? 'No neighbours sharing yet' : '1 family within 2 km');
    });
  }
  const { familyPrivate } = await everyRow(world.ctx.db);
  const stored = familyPrivate.map((home) => ({ lat: home.homeLat, lng: home.homeLng }));
  expect(stored).toEqual(doorsteps.map((doorstep) => blockAround(doorstep).centre));

  await test.step('the lender scans a book onto the shelf', async () => {
    await lender.goTo('Scan');
    await lender.holdUp(GRUFFALO.isbn);
    await expect(lender.field('Title')).toHaveValue('The Gruffalo');
    await lender.holdUpPicture(null);
    await lender.choose('Picture book');
    await lender.addChild('Fox');
    await lender.tap('Save to shelf');
    await lender.sees('is on your shelf');
  });

  await test.step('a child finds it on the map, and a parent approves', async () => {
    await borrower.page.reload();
    await borrower.page.getByRole('button', { name: /^Maple House, 1 book available/ }).click();
    await borrower.page.getByRole('button', { name: /^The Gruffalo/ }).click();
    await expect(borrower.button('Request loan')).toBeDisabled();
    await borrower.addChild('Otter');
    await borrower.tap('Request loan');
    await borrower.sees('Waiting for a grown-up');
    await borrower.tap('Approve');
    await borrower.sees('Waiting for Maple House to answer');
  });

  await test.step('the lender accepts', async () => {
    await lender.goTo('Requests');
    await lender.tap('Accept');
    await lender.sees('They scan the book when you hand it over');
  });

  await test.step('the borrower scans a wrong book, then the right one', async () => {
    await borrower.tap('Scan at handover');
    await borrower.holdUp(MATILDA.isbn);
    await borrower.sees('This is not the requested book');
    await borrower.holdUp(GRUFFALO.isbn);
    await borrower.sees('Handed over');
    await borrower.sees('barcode scanned');
  });

  await test.step('the lender scans it back', async () => {
    await lender.goTo('My Shelf');
    await lender.sees('Fox · On loan · 1');
    await lender.goTo('Requests');
    await lender.tap('Scan at return');
    await lender.holdUp(GRUFFALO.isbn);
    await lender.sees('The book is back home');
    await lender.tap('Back');
    await lender.goTo('My Shelf');
    await lender.sees('Fox · Available · 1');
  });

  const { loanEvents } = await everyRow(world.ctx.db);
  expect(loanEvents.map((event) => event.state)).toEqual([
    'draft',
    'requested',
    'accepted',
    'handedOver',
    'returned',
  ]);
});
