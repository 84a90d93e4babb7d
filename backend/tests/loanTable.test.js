import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LOAN_STATES } from '../../rules/loans.js';
import { DAY } from '../../rules/time.js';
import {
  GRUFFALO,
  joinFamily,
  loanIn,
  MATILDA,
  NO_ISBN,
  succeeded,
  twoNeighbours,
} from './support/families.js';
import { everyRow } from './support/storage.js';
import { worldFor } from './support/world.js';

// Written out from the specification, apart from the table that the server uses.
const ALLOWED = [
  'draft requested borrower',
  'draft cancelled borrower',
  'requested accepted lender',
  'requested declined lender',
  'requested cancelled lender',
  'requested cancelled borrower',
  'accepted handedOver borrower',
  'accepted cancelled lender',
  'accepted cancelled borrower',
  'handedOver returned lender',
];

for (const from of LOAN_STATES) {
  test(`from ${from}, each role can reach exactly the states that the table allows`, async (t) => {
    const world = await worldFor(t);
    const families = { ...(await twoNeighbours(world)), stranger: await joinFamily(world) };
    const fresh = async () =>
      (await loanIn(from, families, GRUFFALO, await families.borrower.addChild('Fox'))).loan;
    let loan = await fresh();

    for (const [role, family] of Object.entries(families)) {
      const canSee = role === 'borrower' || (role === 'lender' && from !== 'draft');
      const allowed = LOAN_STATES.filter((to) => ALLOWED.includes(`${from} ${to} ${role}`));
      assert.deepEqual(
        (await family.call('GET', `/loans/${loan.id}`)).body.actions,
        canSee ? allowed : undefined,
      );

      for (const to of LOAN_STATES) {
        const { status } = await family.move(loan, to, { barcode: GRUFFALO.isbn });
        const { state } = await families.borrower.get(`/loans/${loan.id}`);
        const expected = allowed.includes(to) ? [200, to] : [canSee ? 409 : 404, from];
        assert.deepEqual([status, state], expected, `${role} asks for ${to}`);
        if (status === 200) loan = await fresh();
      }
    }
  });
}

const HOLDING = ['requested', 'accepted', 'handedOver'];

function checkRules({ books, loans, reminders }) {
  for (const book of books) {
    const holders = loans.filter((loan) => loan.bookId === book.id && HOLDING.includes(loan.state));
    assert.ok(holders.length <= 1, 'one loan holds a book');
    assert.equal(book.status === 'onLoan', holders[0]?.state === 'handedOver');
    assert.ok(!holders.length || (book.status !== 'hidden' && book.isbn === holders[0].isbn));
  }
  const open = loans.filter((loan) => [...HOLDING, 'draft'].includes(loan.state));
  for (const loan of open) {
    assert.ok(open.filter((other) => other.borrowerChildId === loan.borrowerChildId).length <= 5);
    assert.ok(loan.bookId && loan.lenderFamilyId !== loan.borrowerFamilyId);
  }
  for (const { loanId } of reminders) assert.ok(open.some((loan) => loan.id === loanId));
}

test('random actions by four families, three at a time, never break a loan rule', async (t) => {
  const world = await worldFor(t);
  const families = [];
  for (const east of [0, 500, 1000, 2300]) {
    const family = await joinFamily(world, { east });
    for (const book of [GRUFFALO, MATILDA, NO_ISBN, GRUFFALO]) await family.shelve(book);
    families.push(family);
  }
  let rows = await everyRow(world.ctx.db);
  const pick = (list, n) => list[n % list.length];
  const ownerOf = (book) => families.find(({ familyId }) => familyId === book.familyId);

  const ask = (family, a) => family.ask(pick(rows.books, a));
  async function advance(family, a, b) {
    const loan = pick(
      (await family.get('/loans')).loans.filter(({ actions }) => actions.length),
      a,
    );
    return (
      loan &&
      family.move(loan, b % 8 ? loan.actions[0] : loan.actions.at(-1), { barcode: loan.isbn })
    );
  }
  const blunder = (family, a, b) =>
    rows.loans.length &&
    family.move(pick(rows.loans, a), pick(LOAN_STATES, b), { barcode: MATILDA.isbn });
  async function edit(_family, a, b) {
    const book = pick(rows.books, a);
    const changes = pick(
      [{ status: 'hidden' }, { status: 'available' }, { isbn: null }, { isbn: MATILDA.isbn }, null],
      b,
    );
    const reply = await ownerOf(book).call(
      changes ? 'PATCH' : 'DELETE',
      `/books/${book.id}`,
      changes ?? undefined,
    );
    if (reply.status === 204) await ownerOf(book).shelve();
    return reply;
  }

  function batchesOf(numRuns, ...acts) {
    const action = fc.tuple(fc.constantFrom(...acts), fc.nat(), fc.nat(), fc.nat());
    return fc.sample(fc.tuple(action, action, action), { seed: 2027, numRuns, unbiased: true });
  }
  // It opens with requests alone, so that children are at their limit when the rest begins.
  const walk = [
    ...batchesOf(40, ask),
    ...batchesOf(250, ask, ask, ask, advance, advance, advance, blunder, edit),
  ];

  const refusals = new Set();
  for (const [step, batch] of walk.entries()) {
    const replies = await Promise.all(
      batch.map(([act, who, a, b]) => act(pick(families, who), a, b)),
    );
    for (const { status, body } of replies.filter(Boolean)) {
      assert.ok(status < 500, JSON.stringify(body));
      refusals.add(body.code);
    }
    if (step % 100 === 99) world.pass(22 * DAY);
    rows = await everyRow(world.ctx.db);
    checkRules(rows);
  }

  // The walk has to meet the rules, or it shows nothing.
  for (const code of ['tooManyLoans', 'bookTaken', 'outOfRange', 'bookHeld'])
    assert.ok(refusals.has(code), code);
  assert.ok(rows.loans.some((loan) => loan.state === 'returned'));
  await succeeded(world.call('GET', '/health'));
});
