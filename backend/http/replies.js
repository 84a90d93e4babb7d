// Allow-lists: the serialiser drops every field that is not named here.

const text = { type: 'string' };
const integer = { type: 'integer' };
const number = { type: 'number' };
const flag = { type: 'boolean' };
const time = { type: 'string', format: 'date-time' };
const orNull = (schema) => ({ ...schema, nullable: true });
const listOf = (items) => ({ type: 'array', items });
const objectOf = (properties) => ({ type: 'object', properties });
const extend = (schema, properties) => objectOf({ ...schema.properties, ...properties });

export const nothing = { type: 'null' };
export const health = objectOf({ status: text });

const familySummary = objectOf({ id: text, displayName: text, homeSet: flag });
export const tokens = objectOf({ accessToken: text, refreshToken: text });
export const signedIn = extend(tokens, { family: familySummary });
export const keyLock = objectOf({ retryAfterSeconds: integer });

export const pushStatus = objectOf({ reachedByPush: flag });
export const settings = objectOf({ loanDays: integer, notifyRequests: flag, notifyDue: flag });

export const child = objectOf({ id: text, familyId: text, nickname: text, ageBand: text });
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

/** The map's own serialiser, which splices each pin's count and distance into its stored JSON. */
export function mapAsJson({ centre, pins }) {
  const items = pins.map(
    (pin) =>
      `${pin.json.slice(0, -1)},"count":${pin.count},"distanceMetres":${pin.distanceMetres}}`,
  );
  return `{"centre":${JSON.stringify(centre)},"pins":[${items.join()}]}`;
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
  category: text,
  status: text,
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
  category: text,
  coverUrl: orNull(text),
  lenderFamilyId: text,
  borrowerFamilyId: text,
  borrowerChildId: orNull(text),
  role: text,
  otherFamilyName: text,
  state: text,
  tappedBy: orNull(text),
  loanDays: integer,
  overdue: flag,
  actions: listOf(text),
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
  presetCode: text,
  createdAt: time,
});
export const loanDetail = extend(loan, {
  plan,
  presets: listOf(text),
  messages: listOf(message),
  events: listOf(
    objectOf({ state: text, by: text, proof: orNull(text), waits: flag, createdAt: time }),
  ),
});
