import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { actionsFor, judgeMove, LOAN_STATES } from '../loans.js';
import { waitAfterWrongPins } from '../pin.js';
import { latestPlan, presetsFor } from '../presets.js';
import { HOUR } from '../time.js';
import { always } from './support.js';

const ISBN = '9780333710937';
const role = fc.constantFrom('lender', 'borrower');
const state = fc.constantFrom(...LOAN_STATES);

test('a book with an ISBN changes hands only on that ISBN', () => {
  const loan = fc.record({
    state,
    isbn: fc.constant(ISBN),
    tappedBy: fc.option(role),
    dueAt: fc.nat(2),
  });
  const barcode = fc.option(fc.oneof(fc.string(), fc.constant('9780142410370')));
  always(
    loan,
    role,
    fc.constantFrom('handedOver', 'returned'),
    barcode,
    (current, by, to, shown) => {
      assert.ok(judgeMove(current, by, { to, barcode: shown }, 1).refusal);
    },
  );
});

test('the Cancel preset is offered exactly where a sent request can be cancelled', () => {
  always(state, role, (current, by) => {
    const canCancel = actionsFor({ state: current, isbn: ISBN }, by, 0).includes('cancelled');
    assert.equal(presetsFor(current, by).includes('cancel'), canCancel && current !== 'draft');
  });
});

test('the plan for the return owes nothing to the handover, and its latest time wins', () => {
  const message = fc.record({
    presetCode: fc.constantFrom('meetAt', 'meetHere', 'anotherTime'),
    meeting: fc.constantFrom('handover', 'return'),
    at: fc.option(fc.nat()),
    point: fc.option(fc.nat()),
  });
  always(fc.array(message), fc.nat(), (messages, at) => {
    const returning = messages.filter(({ meeting }) => meeting === 'return');
    assert.deepEqual(latestPlan('handedOver', messages), latestPlan('handedOver', returning));
    assert.equal(
      latestPlan('handedOver', [...messages, { presetCode: 'meetAt', meeting: 'return', at }]).at,
      at,
    );
  });
});

test('the wait after wrong PINs never shrinks, and never passes an hour', () => {
  always(fc.nat(5000), (failures) => {
    assert.ok(waitAfterWrongPins(failures) <= waitAfterWrongPins(failures + 1));
    assert.ok(waitAfterWrongPins(failures) <= HOUR);
  });
});
