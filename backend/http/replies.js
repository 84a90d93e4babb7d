// Allow-lists: the serialiser drops every field that is not named here.
import { AGE_BANDS, CATEGORIES } from '../../rules/inputs.js';
import { LOAN_STATES } from '../../rules/loans.js';
import { PRESETS } from '../../rules/presets.js';

const text = { type: 'string' };
const integer = { type: 'integer' };
const number = { type: 'number' };
const flag = { type: 'boolean' };
const time = { type: 'string', format: 'date-time' };
const orNull = (schema) => ({ ...schema, nullable: true });
const listOf = (items) => ({ type: 'array', items });
const oneOf = (options) => ({ ...text, enum: options });
const onlyIf = (description, schema) => ({ ...schema, description: `Only if ${description}.` });
const objectOf = (properties) => ({
  type: 'object',
  properties,
  required: Object.keys(properties).filter((name) => !properties[name].description),
});
const extend = (schema, properties) => objectOf({ ...schema.properties, ...properties });

const category = oneOf(CATEGORIES);
const state = oneOf(LOAN_STATES);
const role = oneOf(['lender', 'borrower']);
const presetCode = oneOf(Object.keys(PRESETS));

export const nothing = { type: 'null' };
export const picture = { content: { 'image/jpeg': { schema: { ...text, format: 'binary' } } } };
export const refusal = objectOf({
  error: text,
  code: text,
  field: onlyIf('one field is at fault', text),
  retryAfterSeconds: onlyIf('waiting will help', integer),
  loanIds: onlyIf('loans block a deletion', listOf(text)),
});

export const health = objectOf({ status: text });

const familySummary = objectOf({ id: text, displayName: text, homeSet: flag });
export const tokens = objectOf({ accessToken: text, refreshToken: text });
export const signedIn = extend(tokens, { family: familySummary });
export const keyLock = objectOf({ retryAfterSeconds: integer });

export const pushStatus = objectOf({ reachedByPush: flag });
export const settings = objectOf({ loanDays: integer, notifyRequests: flag, notifyDue: flag });

export const child = objectOf({
  id: text,
  familyId: text,
  nickname: text,
  ageBand: oneOf(AGE_BANDS),
});
export const publicPoint = objectOf({ publicLat: orNull(number), publicLng: orNull(number) });
export const ownFamily = extend(familySummary, {
  ...publicPoint.properties,
  createdAt: time,
  children: listOf(child),
});

const point = objectOf({ lat: number, lng: number });
export const map = objectOf({
  centre: point,
  pins: listOf(
    extend(point, { familyId: text, displayName: text, count: integer, distanceMetres: integer }),
  ),
});

/** The map's own serialiser, which closes each pin's stored JSON with its count and distance. */
export function mapAsJson({ centre, byDistance }) {
  let items = '';
  for (const [metres, pins] of Object.entries(byDistance)) {
    const end = `,"distanceMetres":${metres}},`;
    for (const { json, count } of pins) items += `${json},"count":${count}${end}`;
  }
  // Stored pins are ASCII, and Latin-1 is the quickest way to bytes.
  return Buffer.from(
    `{"centre":${JSON.stringify(centre)},"pins":[${items.slice(0, -1)}]}`,
    'latin1',
  );
}

export const tiles = objectOf({ url: orNull(text), credit: orNull(text) });
export const places = objectOf({
  places: listOf(extend(point, { name: text, region: text, country: text })),
});

export const catalogueResult = objectOf({
  isbn: orNull(text),
  title: orNull(text),
  authors: listOf(text),
  series: orNull(text),
  volume: orNull(integer),
  coverUrl: orNull(text),
});
const sharedBook = extend(catalogueResult, {
  id: text,
  familyId: text,
  category,
  status: oneOf(['available', 'hidden', 'onLoan']),
  reserved: flag,
});
export const ownBook = extend(sharedBook, { ownerChildId: text, createdAt: time });
export const ownShelf = objectOf({ books: listOf(ownBook) });
export const neighbourShelf = objectOf({
  family: objectOf({ id: text, displayName: text, loanDays: integer, distanceMetres: integer }),
  books: listOf(extend(sharedBook, { distanceMetres: integer })),
});

const loan = objectOf({
  id: text,
  bookId: orNull(text),
  title: text,
  isbn: orNull(text),
  category,
  coverUrl: orNull(text),
  lenderFamilyId: text,
  borrowerFamilyId: text,
  borrowerChildId: onlyIf('the reader is the borrower', orNull(text)),
  role,
  otherFamilyName: text,
  state,
  tappedBy: orNull(text),
  loanDays: integer,
  overdue: flag,
  actions: listOf(state),
  dueAt: orNull(time),
  handoverScanAt: orNull(time),
  returnScanAt: orNull(time),
  createdAt: time,
  updatedAt: time,
});
export const loanList = objectOf({ loans: listOf(loan) });
const plan = objectOf({ at: orNull(time), point: orNull(point) });
export const message = extend(plan, {
  id: text,
  loanId: text,
  fromFamilyId: text,
  presetCode,
  createdAt: time,
});
export const loanDetail = extend(loan, {
  plan,
  presets: listOf(presetCode),
  messages: listOf(message),
  events: listOf(objectOf({ state, by: role, proof: orNull(text), waits: flag, createdAt: time })),
});
