import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stepFrom } from '../../rules/distance.js';
import {
  GRUFFALO,
  joinFamily,
  loanIn,
  MATILDA,
  neighboursFor,
  NO_ISBN,
  PARK,
  refused,
  succeeded,
} from './support/families.js';
import { portalBrowser } from './support/portalBrowser.js';
import { everyRow } from './support/storage.js';

test('a family and its children are renamed, by that family alone', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  await succeeded(lender.call('PATCH', '/family', { displayName: ' Oak  House ' }));
  assert.equal(
    (
      await refused(
        lender.call('PATCH', '/family', { displayName: 'Shit House' }),
        400,
        'blockedWords',
      )
    ).field,
    'displayName',
  );
  assert.equal((await borrower.get('/map')).pins[0].displayName, 'Oak House');

  const rename = (family) =>
    family.call('PATCH', `/children/${lender.child.id}`, { nickname: 'Cub' });
  await refused(rename(borrower), 404, 'notFound');
  await succeeded(rename(lender));
  assert.deepEqual((await lender.get('/family')).children, [{ ...lender.child, nickname: 'Cub' }]);
});

test('a child is removed only with no open loan, and their books go to a sibling', async (t) => {
  const { lender, borrower } = await neighboursFor(t);
  const { loan } = await loanIn('draft', { lender, borrower });
  const book = await borrower.shelve();
  const sibling = await borrower.addChild('Fox');
  const remove = (heir, family = borrower) =>
    family.call('DELETE', `/children/${borrower.child.id}${heir ? `?booksTo=${heir.id}` : ''}`);

  await refused(remove(sibling), 409, 'childHasLoan');
  assert.equal((await borrower.bookNow(book)).ownerChildId, borrower.child.id);
  await succeeded(borrower.move(loan, 'cancelled'));
  for (const heir of [undefined, borrower.child]) await refused(remove(heir), 409, 'childHasBooks');
  await refused(remove(lender.child), 404, 'notFound');
  await refused(remove(lender.child, lender), 404, 'notFound');

  await succeeded(remove(sibling));
  assert.equal((await borrower.bookNow(book)).ownerChildId, sibling.id);
  assert.equal((await borrower.get(`/loans/${loan.id}`)).state, 'cancelled');
});

test('deletion is blocked for both families by an accepted or handed-over loan, which it names', async (t) => {
  for (const state of ['accepted', 'handedOver']) {
    const { lender, borrower } = await neighboursFor(t);
    await loanIn(state, { lender, borrower });
    for (const family of [lender, borrower]) {
      assert.match(
        (await refused(family.call('DELETE', '/family'), 409, 'deletionBlocked')).error,
        /“The Gruffalo”/,
      );
    }
  }
});

test('after deletion no table holds anything of the family, and its neighbour carries on', async (t) => {
  const { world, lender: leaver, borrower: neighbour } = await neighboursFor(t);
  const keyed = { 'idempotency-key': 'one' };
  const { book } = await loanIn('returned', { lender: leaver, borrower: neighbour }, MATILDA);
  await succeeded(
    neighbour.call(
      'POST',
      '/loans',
      { bookId: book.id, borrowerChildId: neighbour.child.id },
      keyed,
    ),
  );
  const asked = await loanIn('requested', { lender: neighbour, borrower: leaver });
  await succeeded(leaver.say(asked.loan, 'onMyWay'));
  await succeeded(leaver.call('PUT', '/home', stepFrom(PARK, { north: 200 })));
  await portalBrowser(world).signIn(leaver.email);

  await succeeded(leaver.call('DELETE', '/family', undefined, keyed));
  await world.ctx.settled();
  const rows = await everyRow(world.ctx.db);
  for (const trace of [
    leaver.familyId,
    leaver.email,
    leaver.child.id,
    book.id,
    'Maple House',
    'Matilda',
  ]) {
    assert.ok(!JSON.stringify(rows).includes(trace), trace);
  }
  assert.deepEqual(
    [rows.parents.length, rows.familyPrivate.length, rows.loanEvents.length],
    [1, 1, 0],
  );

  await refused(leaver.call('GET', '/family'), 401, 'signedOut');
  await refused(world.enterKey(leaver.key), 401, 'keyNotRecognised');
  assert.deepEqual(
    [(await neighbour.get('/map')).pins, (await neighbour.get('/loans')).loans],
    [[], []],
  );
  assert.equal((await neighbour.bookNow(asked.book)).reserved, false);
  world.pass(60_000);
  await succeeded(world.enterKey((await portalBrowser(world).register(leaver.email)).key));
});

test('deletion racing an acceptance never erases an accepted loan', async (t) => {
  const { world, lender } = await neighboursFor(t);
  for (let round = 0; round < 6; round += 1) {
    const borrower = await joinFamily(world);
    const { loan } = await loanIn('requested', { lender, borrower });
    const [deletion, acceptance] = await Promise.all([
      borrower.call('DELETE', '/family'),
      lender.move(loan, 'accepted'),
    ]);
    assert.deepEqual(
      [deletion.status, acceptance.status],
      deletion.status === 204 ? [204, 404] : [409, 200],
    );
  }
});

test('no route shows a neighbour or a stranger a home, child, draft or hidden book', async (t) => {
  const { world, lender: watched, borrower: neighbour } = await neighboursFor(t);
  const stranger = await joinFamily(world, { north: 9000, east: 9000 });
  const home = stepFrom(PARK, { north: 123, east: 45 });
  await succeeded(watched.call('PUT', '/home', home));
  const child = await watched.addChild('Secretkid');
  const hidden = await watched.shelve({
    ...NO_ISBN,
    title: 'Secret Diary',
    series: 'Secrets',
    ownerChildId: child.id,
  });
  await succeeded(watched.call('PATCH', `/books/${hidden.id}`, { status: 'hidden' }));
  const lent = await loanIn(
    'handedOver',
    { lender: watched, borrower: neighbour },
    { ...GRUFFALO, ownerChildId: child.id },
  );
  const borrowed = await loanIn(
    'accepted',
    { lender: neighbour, borrower: watched },
    MATILDA,
    child,
  );
  const draft = await loanIn('draft', { lender: neighbour, borrower: watched }, MATILDA, child);

  const ids = [
    watched.familyId,
    child.id,
    hidden.id,
    lent.loan.id,
    borrowed.loan.id,
    draft.loan.id,
  ];
  const secrets = [home.lat, home.lng]
    .map((degrees) => String(degrees).slice(0, 10))
    .concat(watched.email, child.id, hidden.id, draft.loan.id, 'Secret');
  for (const family of [neighbour, stranger]) {
    const calls = [
      ...[
        '/family',
        '/device',
        '/settings',
        '/books',
        '/loans',
        '/map',
        '/map/tiles',
        '/map?series=secret',
        `/catalogue/${GRUFFALO.isbn}`,
      ].map((url) => ['GET', url]),
      ['POST', '/places/search', { query: 'Secret Diary zz' }],
      ...ids.flatMap((id) => [
        ['GET', `/families/${id}/books`],
        ['GET', `/loans/${id}`],
        ['PATCH', `/books/${id}`, {}],
        ['DELETE', `/books/${id}`],
        ['PATCH', `/children/${id}`, {}],
        ['DELETE', `/children/${id}`],
        ['POST', '/books', { ...NO_ISBN, authors: [], ownerChildId: id }],
        ['POST', '/loans', { bookId: id, borrowerChildId: family.child.id }],
        ['POST', `/loans/${id}/messages`, { presetCode: 'onMyWay' }],
        ['POST', `/loans/${id}/transition`, { to: 'cancelled' }],
      ]),
    ];
    for (const [method, url, sent] of calls) {
      const { status, body } = await family.call(method, url, sent);
      for (const secret of secrets)
        assert.ok(!JSON.stringify(body).includes(secret), `${method} ${url} shows ${secret}`);
      const namesASecret = secrets.some(
        (secret) => ids.includes(secret) && JSON.stringify([url, sent]).includes(secret),
      );
      if (namesASecret) assert.equal(status, 404, `${method} ${url}`);
    }
  }
  assert.deepEqual((await neighbour.get('/map?series=secret')).pins, []);
});

test('places are found whatever the case, accents or punctuation, and so are coordinates', async (t) => {
  const { lender } = await neighboursFor(t);
  const first = async (query) =>
    (await succeeded(lender.call('POST', '/places/search', { query }))).places[0];
  const expected = {
    ' SAO paulo, brazil': ['São Paulo', 'Brazil'],
    lodz: ['Łódź', 'Poland'],
    'Saint Albans uk': ['St Albans', 'United Kingdom'],
    'stoke on trent': ['Stoke-on-Trent', 'United Kingdom'],
    'paris texas': ['Paris', 'United States'],
    reykjav: ['Reykjavík', 'Iceland'],
  };
  for (const [query, place] of Object.entries(expected)) {
    const { name, country } = (await first(query)) ?? {};
    assert.deepEqual([name, country], place, query);
  }
  const { lat, lng } = await first('33.87° S, 151.21° E');
  assert.deepEqual(
    [lat, lng, await first('%%%'), await first('zzqq')],
    [-33.87, 151.21, undefined, undefined],
  );
});
