import {
  joinFamily,
  loanIn,
  NO_ISBN,
  PARK,
  twoNeighbours,
} from '../backend/tests/support/families.js';
import { STAND_IN_BOOKS } from '../backend/catalogue/standIn.js';
import { stepFrom } from '../rules/distance.js';
import { DAY } from '../rules/time.js';
import { test } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

const SIZES = { dark: { width: 390, height: 844 }, light: { width: 320, height: 640 } };

async function phoneIn(scheme, newPhone) {
  const phone = await newPhone({ viewport: SIZES[scheme], colorScheme: scheme, at: PARK });
  await phone.context.addInitScript(() => localStorage.setItem('appearance', 'auto'));
  async function check(name, text) {
    await phone.sees(text);
    await inspect(phone, `${scheme}-${name}`);
  }
  return { ...phone, check };
}

const stocked = ({ isbn, title, authors, series, volume, category }) => ({
  isbn,
  title,
  authors,
  series,
  volume,
  category,
});

for (const scheme of Object.keys(SIZES)) {
  test(`the portal and key entry pass axe and fit, ${scheme}`, async ({ world, newPhone }) => {
    const phone = await phoneIn(scheme, newPhone);
    const { page, check } = phone;
    await page.goto(`${world.url}/portal`);
    await check('portal-email', 'Get your family key');
    await phone.field('Your e-mail address').fill('parent@example.org');
    await phone.tap('Send me a code');
    await phone.field('6-digit code').fill('123');
    await phone.tap('Continue');
    await check('portal-code', 'The code has 6 digits');
    await phone.field('6-digit code').fill(world.mailbox.codeFor('parent@example.org'));
    await phone.tap('Continue');
    await check('portal-family', 'Name your family');
    await phone.field('Family name that neighbours see').fill('The Bookworms');
    await page.getByRole('checkbox').check();
    await phone.tap('Make my family key');
    await check('portal-key', 'only time');
    const key = await page.locator('#family-key').textContent();
    await world.enterKey(key);
    for (const [path, text] of Object.entries({
      '': 'Devices signed in',
      'lost-key': 'Replace your key?',
      privacy: 'What other families see',
      nowhere: 'could not be found',
    })) {
      await page.goto(`${world.url}/portal/${path}`);
      await check(`portal-${path || 'account'}`, text);
    }

    await phone.openApp();
    await check('key-entry', 'Family key');
    for (let tries = 1; tries <= 5; tries += 1) {
      await phone.enterKey(`AAAA-BBBB-CCC${tries}`);
      await phone.sees('Key not recognised');
      if (tries === 1) await check('key-wrong', 'Key not recognised');
    }
    await check('key-locked', 'Try again in');
    await page.evaluate(() => localStorage.clear());
    await phone.openApp();
    await phone.enterKey(key);
    await check('home-setup', 'exact address is never sent');
    await phone.tap('Save home');
    await check('pin-setup', 'Choose a parent PIN');
    await phone.choosePin('2580');
    await check('map-empty', 'No neighbours sharing yet');
    await phone.goTo('My Shelf');
    await check('shelf-empty', 'Your shelf is empty');
    await phone.goTo('Family');
    await check('pin-gate', 'For grown-ups');
    await phone.tap('Enter PIN');
    await phone.pressPin('111122');
    await check('pin-prompt', 'That is not the PIN');
    await phone.tap('Forgot PIN');
    await check('pin-forgotten', 'Enter your family key');
  });

  test(`the lending screens pass axe and fit, ${scheme}`, async ({ world, newPhone }) => {
    const { lender, borrower } = await twoNeighbours(world);
    const books = STAND_IN_BOOKS.map(stocked);
    const third = await joinFamily(world, {
      name: 'Comet Crew Featherstonehaughs',
      north: 1100,
      east: 1500,
    });
    for (const n of [4, 9, 15]) await lender.shelve(books[n]);
    for (const n of [1, 17]) await borrower.shelve(books[n]);
    await third.shelve(books[6]);
    const { loan } = await loanIn('accepted', { lender, borrower }, books[2]);
    await lender.say(loan, 'meetAt', { at: new Date(world.now + 2 * DAY).toISOString() });
    await lender.say(loan, 'meetHere', { point: stepFrom(PARK, { east: 400 }) });
    await borrower.say(loan, 'thatWorks');
    await loanIn('draft', { lender, borrower }, NO_ISBN);
    await loanIn(
      'requested',
      { lender: borrower, borrower: third },
      { ...books[13], title: 'Der satanarchäolügenialkohöllische Wunschpunsch' },
    );
    await loanIn('handedOver', { lender: borrower, borrower: lender }, books[7]);

    const phone = await phoneIn(scheme, newPhone);
    const { open, check } = phone;
    await phone.signIn(borrower);
    await check('map', '2 families within 2 km');
    await phone.tap('Filter books');
    await check('filter', 'Show books');
    await phone.tap('Close');
    await phone.tap('Show as a list');
    await check('map-list', 'Comet Crew');
    await open(/^Maple House/);
    await check('book-list', 'Dog Man');
    await open(/^Harry Potter/);
    await check('book-detail', 'Request loan');
    await phone.tap('Add a child');
    await check('add-child', 'Save child');
    await phone.openApp('shelf');
    await check('shelf', 'Wunschpunsch');
    await open(/Wunschpunsch/);
    await check('edit-book', 'Delete book');
    await phone.tap('Back');
    await phone.goTo('Requests');
    await check('incoming', 'would like to borrow');
    await phone.tap('Decline');
    await check('confirm', 'Decline this request?');
    await phone.tap('Keep it');
    await phone.goTo('Outgoing');
    await check('outgoing', 'Waiting for a grown-up');
    await open(/^The Gruffalo/);
    await check('loan', 'Meeting for the handover');
    await phone.tap('Suggest a time');
    await check('meeting-time', 'Choose a time');
    await phone.tap('Close');
    await phone.tap('Meet here');
    await check('meeting-place', 'Tap a public place');
    await phone.tap('Close');
    await phone.text('Timeline').scrollIntoViewIfNeeded();
    await check('messages', 'On my way');
    await phone.tap('Scan at handover');
    await phone.holdUp(books[0].isbn);
    await check('handover', 'This is not the requested book');
    await phone.openApp('scan');
    await check('scan', 'Or type the ISBN');
    await phone.holdUp(books[5].isbn);
    await check('book-form', 'Whose book is it?');
    await phone.openApp('family');
    await check('family', 'Bear');
    await open(/^Bear/);
    await check('edit-child', 'Remove this child');
    await phone.tap('Close');
    await phone.tap('Settings');
    await check('settings', 'Appearance');
    await phone.tap('Delete all family data');
    await phone.tap('Yes, delete everything');
    await check('deletion-blocked', 'cannot be deleted');
    await open(/^Home/);
    await phone.field('Town, district or coordinates').fill('york');
    await phone.tap('Search');
    await phone.text('Pennsylvania').scrollIntoViewIfNeeded();
    await check('place-search', 'Pennsylvania');
  });
}
