import assert from 'node:assert/strict';
import { stepFrom } from '../../../rules/distance.js';
import { worldFor } from './world.js';

export const PARK = { lat: 52.4862, lng: -1.8904 };
export const GRUFFALO = { isbn: '9780333710937', title: 'The Gruffalo', category: 'pictureBook' };
export const MATILDA = { isbn: '9780142410370', title: 'Matilda', category: 'novel' };
export const NO_ISBN = { title: 'Grandad’s Old Atlas', category: 'other' };

export async function succeeded(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `${status}: ${JSON.stringify(body)}`);
  return body;
}

export async function refused(call, status, code) {
  const { status: actual, body } = await call;
  assert.deepEqual([actual, body.code], [status, code]);
  return body;
}

/** A signed-in family with a home and a child, acting only through the API. */
export async function joinFamily(
  world,
  { name, from = PARK, north, east, home = stepFrom(from, { north, east }) } = {},
) {
  const family = await world.register(name);
  const call = async (method, url, body, headers) => {
    const reply = await world.call(method, url, { body, headers, token: family.accessToken });
    if (reply.body.code !== 'tokenExpired') return reply;
    await signIn();
    return call(method, url, body, headers);
  };
  const signIn = async () => Object.assign(family, await succeeded(world.enterKey(family.key)));
  await signIn();

  Object.assign(family, {
    home,
    call,
    get: (url) => succeeded(call('GET', url)),
    addChild: (nickname) => succeeded(call('POST', '/children', { nickname, ageBand: '6-8' })),
    shelve: (book = GRUFFALO) =>
      succeeded(call('POST', '/books', { ownerChildId: family.child.id, authors: [], ...book })),
    ask: (book, child = family.child) =>
      call('POST', '/loans', { bookId: book.id, borrowerChildId: child.id }),
    move: (loan, to, proof) => call('POST', `/loans/${loan.id}/transition`, { to, ...proof }),
    say: (loan, presetCode, carried) =>
      call('POST', `/loans/${loan.id}/messages`, { presetCode, ...carried }),
    bookNow: async (book) => (await family.get('/books')).books.find(({ id }) => id === book.id),
  });
  if (home) await succeeded(call('PUT', '/home', home));
  family.child = await family.addChild('Bear');
  return family;
}

export const twoNeighbours = async (world) => ({
  lender: await joinFamily(world, { name: 'Maple House' }),
  borrower: await joinFamily(world, { name: 'The Blue Door', east: 800 }),
});

export async function neighboursFor(t, options) {
  const world = await worldFor(t, options);
  return { world, ...(await twoNeighbours(world)) };
}

const ROUTES_TO = {
  draft: [],
  requested: ['requested'],
  accepted: ['requested', 'accepted'],
  handedOver: ['requested', 'accepted', 'handedOver'],
  returned: ['requested', 'accepted', 'handedOver', 'returned'],
  declined: ['requested', 'declined'],
  cancelled: ['requested', 'cancelled'],
};

/** Shelves a book and takes a loan of it to `state`. */
export async function loanIn(
  state,
  { lender, borrower },
  details = GRUFFALO,
  child = borrower.child,
) {
  const book = await lender.shelve(details);
  let loan = await succeeded(borrower.ask(book, child));
  for (const to of ROUTES_TO[state]) {
    const [actor, other] = ['accepted', 'declined', 'returned'].includes(to)
      ? [lender, borrower]
      : [borrower, lender];
    loan = await succeeded(actor.move(loan, to, { barcode: book.isbn }));
    if (loan.state !== to) loan = await succeeded(other.move(loan, to));
  }
  return { book, loan };
}
