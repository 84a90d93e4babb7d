import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ALLOWANCES, relevantFor, shutUntil } from '../allowances.js';
import { MINUTE } from '../time.js';
import { always } from './support.js';

test('no allowance admits more than its limit in any span, or refuses before it is reached', () => {
  const gaps = fc.array(fc.nat(40), { minLength: 120, maxLength: 120 });
  always(fc.constantFrom(...Object.values(ALLOWANCES)), gaps, (allowance, steps) => {
    const admitted = [];
    const within = (end, span) => admitted.filter((time) => time > end - span);
    let now = 1;
    for (const step of steps) {
      now += Math.floor((step * allowance.span) / allowance.most / 30);
      const isShut = shutUntil(allowance, within(now, relevantFor(allowance))) > now;
      if (!isShut) admitted.push(now);
      assert.ok(within(now, allowance.span).length <= allowance.most);
      if (isShut) assert.equal(within(admitted.at(-1), allowance.span).length, allowance.most);
    }
  });
});

test('a lock runs from the last failure, and a plain limit from the first', () => {
  const minutes = (...times) => times.map((time) => time * MINUTE);
  assert.equal(shutUntil(ALLOWANCES.keysPerDevice, minutes(1, 2, 3, 4, 15)), 30 * MINUTE);
  assert.equal(shutUntil(ALLOWANCES.keysPerDevice, minutes(1, 2, 3, 4, 16)), 0);
  assert.equal(shutUntil({ most: 2, span: 10 * MINUTE }, minutes(7, 1)), 11 * MINUTE);
});
