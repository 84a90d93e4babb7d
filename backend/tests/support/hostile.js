// Generators of input that no well-behaved client sends.
import fc from 'fast-check';

const AWKWARD = [
  '',
  ' ',
  '\0',
  '\ud800',
  '\u202e',
  '\r\n',
  "'",
  '"',
  '\\',
  '%',
  '_',
  '$1',
  '../',
  '<b>',
  '__proto__',
  '-1',
  '1e999',
  '９７８',
  '0000-00-00T00:00:00Z',
  '9999-12-31T23:59:59+23:59',
  'ﷺ',
  'e\u0301',
];

const awkward = fc.constantFrom(...AWKWARD);

export const hostileText = fc.oneof(
  fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 3 })), maxLength: 4 }),
  fc.tuple(awkward, fc.constantFrom(20, 100, 200, 1000)).map(([text, count]) => text.repeat(count)),
  fc.uuid(),
);

/** Of the same JSON type as `good`, and so sometimes acceptable. */
export function hostileLike(good) {
  if (Array.isArray(good)) return fc.array(hostileText);
  if (typeof good === 'string')
    return fc.oneof(
      hostileText,
      hostileText.map((text) => good + text),
    );
  return typeof good === 'number'
    ? fc.oneof(fc.double(), fc.integer(), fc.integer({ min: -200, max: 200 }))
    : fc.boolean();
}

const typeOf = (value) => (Array.isArray(value) ? 'list' : typeof value);

export const anotherTypeThan = (good) =>
  fc.jsonValue().filter((value) => value !== null && typeOf(value) !== typeOf(good));

export const bytes = fc.uint8Array({ minLength: 1, maxLength: 200 }).map(Buffer.from);

/** Percent-encoded byte by byte, so that it need not be valid UTF-8. */
export const hostileInUrl = fc
  .oneof(bytes, hostileText.map(Buffer.from))
  .map((buffer) => `x${buffer.toString('hex').replace(/../g, '%$&')}`);

export const hostileHeader = fc.string({ unit: 'grapheme-ascii', minLength: 1, maxLength: 300 });
