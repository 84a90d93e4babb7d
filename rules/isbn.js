const LABEL = /^ISBN(?:-?1[03](?=[:\s]))?:?/;
// Includes the Japanese long-vowel mark, which the hyphen key types there.
const SEPARATORS = /[\s\p{Pd}\p{Cf}\u2212\u30FC]/gu;
const DASHES = /\p{Pd}/gu;
const EAN_WITH_ADD_ON = /^(\d{13})(?:\d{2}|\d{5})?$/;
const BOOK_PREFIX = /^(?:978|979[1-9])/;
const JAPANESE_PRICE_PREFIX = '192';

const weightedSum = (digits, weightAt) =>
  [...digits].reduce((sum, digit, i) => sum + weightAt(i) * (digit === 'X' ? 10 : +digit), 0);

export function withCheckDigit(twelveDigits) {
  const sum = weightedSum(twelveDigits, (i) => (i % 2 ? 3 : 1));
  return `${twelveDigits}${(10 - (sum % 10)) % 10}`;
}

function readIsbn10(digits) {
  if (/^0+$/.test(digits)) return { problem: 'notIsbn' };
  if (weightedSum(digits, (i) => 10 - i) % 11) return { problem: 'wrongCheckDigit' };
  return { isbn: withCheckDigit(`978${digits.slice(0, 9)}`) };
}

function readEan13(digits) {
  if (digits.startsWith(JAPANESE_PRICE_PREFIX)) return { problem: 'priceCode' };
  if (!BOOK_PREFIX.test(digits)) return { problem: 'notIsbn' };
  if (withCheckDigit(digits.slice(0, 12)) !== digits) return { problem: 'wrongCheckDigit' };
  return { isbn: digits };
}

/**
 * Reads a scanned or typed number as `{isbn}`, always ISBN-13, or as `{problem}`. No table of
 * publishers' ranges is consulted, since a stale one would refuse newly printed books.
 */
export function readIsbn(text) {
  const digits = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^[\s\p{Cf}]+/u, '')
    .replace(DASHES, '-')
    .replace(LABEL, '')
    .replace(SEPARATORS, '');

  if (/^\d{9}[\dX]$/.test(digits)) return readIsbn10(digits);
  const ean = EAN_WITH_ADD_ON.exec(digits);
  return ean ? readEan13(ean[1]) : { problem: 'notIsbn' };
}
