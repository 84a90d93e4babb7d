import * as v from 'valibot';
import { MAX_LATITUDE } from './grid.js';
import { readIsbn } from './isbn.js';
import { REFUSALS } from './refusals.js';
import { tidyText } from './text.js';

export const NOT_AN_OBJECT = 'A JSON object was expected.';

const VISIBLE = /[^\s\u200C\u200D]/;

function describeShapeFault({ expected, received }) {
  if (expected === 'never') return `The field ${received.slice(0, 40)} is not known here.`;
  if (expected === 'Object') return NOT_AN_OBJECT;
  return `The field ${expected} is missing.`;
}

/** An object that refuses unknown fields. */
export const record = (entries) => v.strictObject(entries, describeShapeFault);

export const anyText = (label, most) =>
  v.pipe(v.string(`${label} must be text.`), v.maxLength(most, `${label} is too long.`));

const line = (label, most) =>
  v.pipe(
    v.string(`${label} must be text.`),
    v.metadata({ maxLength: most }),
    v.transform(tidyText),
    v.check((text) => [...text].length <= most, `${label} can have up to ${most} characters.`),
  );

export const requiredLine = (label, most) =>
  v.pipe(line(label, most), v.regex(VISIBLE, `${label} cannot be empty.`));

export const optionalLine = (label, most) =>
  v.nullish(
    v.pipe(
      line(label, most),
      v.transform((text) => text || null),
    ),
  );

export const uuid = (label) => {
  const sentence = `${label} must be a UUID.`;
  return v.pipe(v.string(sentence), v.uuid(sentence), v.toLowerCase());
};

export const oneOf = (label, options) =>
  v.picklist(options, `${label} must be one of: ${options.join(', ')}.`);

export const yesOrNo = (label) => v.boolean(`${label} must be true or false.`);

/** ISO 8601 with a zone, read as milliseconds. */
export function moment(label) {
  const sentence = `${label} must be written like 2027-03-06T10:00:00Z.`;
  return v.pipe(
    v.string(sentence),
    v.isoTimestamp(sentence),
    v.transform(Date.parse),
    v.number(sentence),
  );
}

const numberWithin = (min, max, sentence) =>
  v.pipe(v.number(sentence), v.minValue(min, sentence), v.maxValue(max, sentence));

export function wholeNumber(label, min, max) {
  const sentence = `${label} must be a whole number from ${min} to ${max}.`;
  return v.pipe(numberWithin(min, max, sentence), v.integer(sentence));
}

const degrees = (label, most) =>
  numberWithin(-most, most, `${label} must be a number from -${most} to ${most}.`);

export const point = record({
  lat: degrees('The latitude', MAX_LATITUDE),
  lng: degrees('The longitude', 180),
});

const toIsbn13 = v.rawTransform(({ dataset, addIssue, NEVER }) => {
  if (dataset.value === null) return null;
  const { isbn, problem } = readIsbn(dataset.value);
  if (problem) addIssue({ message: REFUSALS[problem].sentence });
  return isbn ?? NEVER;
});

export const isbn = v.pipe(requiredLine('The ISBN', 64), toIsbn13);

export const optionalIsbn = v.nullish(v.pipe(v.unwrap(optionalLine('The ISBN', 64)), toIsbn13));
