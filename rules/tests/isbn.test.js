import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readIsbn, withCheckDigit } from '../isbn.js';
import { always, symbolsFrom } from './support.js';

const nineDigits = symbolsFrom('0123456789', 9).filter((digits) => Number(digits) > 0);

test('printed, typed and scanned forms of a book give one ISBN-13', () => {
  const forms = [
    '080442957X',
    '0-8044-2957-x',
    'ISBN-10: 0 8044 2957 X',
    'isbn‑13: 978–0–8044–2957–3\r\n',
    '\u200EISBN978ー0ー8044ー2957ー3',
    '９７８０８０４４２９５７３',
    '9780804429573 51099',
    '978080442957307',
  ];
  for (const form of forms) assert.deepEqual(readIsbn(form), { isbn: '9780804429573' }, form);
  assert.deepEqual(readIsbn('979-8-88890-450-3'), { isbn: '9798888904503' });
});

test('what is no ISBN is told apart by cause', () => {
  const causes = {
    notIsbn: ['', 'Matilda', '078073003501', '5000112637922', '9790123456785', '0000000000'],
    wrongCheckDigit: ['978-3-453-05829-1', '0804429571'],
    priceCode: ['1920979005004'],
  };
  for (const [problem, texts] of Object.entries(causes)) {
    for (const text of texts) assert.deepEqual(readIsbn(text), { problem }, text);
  }
});

test('exactly one check digit makes an ISBN-10, and it is the same book as its ISBN-13', () => {
  always(nineDigits, (digits) => {
    const read = [...'0123456789X'].map((check) => readIsbn(digits + check).isbn).filter(Boolean);
    assert.deepEqual(read, [withCheckDigit(`978${digits}`)]);
  });
});

test('one wrong digit is never accepted or corrected', () => {
  always(nineDigits, fc.nat(12), fc.integer({ min: 1, max: 9 }), (digits, place, slip) => {
    const mistyped = [...withCheckDigit(`978${digits}`)].map((digit, i) =>
      i === place ? (+digit + slip) % 10 : digit,
    );
    assert.equal(readIsbn(mistyped.join('')).isbn, undefined);
  });
});
