import { distanceInRange } from '../../rules/distance.js';
import { foldText } from '../../rules/text.js';
import { booksOf } from '../models/books.js';
import { findFamily } from '../models/families.js';
import { findHome } from '../models/homes.js';
import { drawPins, familiesWithoutPins, pinsAround } from '../models/pins.js';
import { findSettings } from '../models/settings.js';
import { found, Refusal } from '../refusal.js';
import { inTransaction } from '../transaction.js';
import { distanceTo } from './homes.js';

const PINS_AT_A_TIME = 500;

/** Gives the pins by their rounded distance. An object lists such keys in rising order. */
export async function neighbourhoodMap({ db, familyId }, { category, series }) {
  const home = await findHome(db, familyId);
  if (!home) throw new Refusal('homeNeeded');

  const filter = { category, seriesFolded: series && foldText(series) };
  const isFiltered = Boolean(category || series);
  const byDistance = {};
  for (const pin of await pinsAround(db, familyId, home, filter)) {
    const metres = distanceInRange(home, pin);
    if (metres !== null && (pin.count > 0 || !isFiltered)) (byDistance[metres] ??= []).push(pin);
  }
  // The database's order follows the stored homes, and would give them away.
  for (const ring of Object.values(byDistance)) ring.sort((a, b) => a.idStart - b.idStart);
  return { centre: { lat: home.publicLat, lng: home.publicLng }, byDistance };
}

/** At start, for the homes that an upgrade has left without one. */
export async function drawMissingPins(ctx) {
  const familyIds = await familiesWithoutPins(ctx.db);
  while (familyIds.length) {
    const batch = familyIds.splice(0, PINS_AT_A_TIME);
    await inTransaction(ctx, ({ db }) => drawPins(db, batch));
  }
}

export async function neighbourShelf(ctx, familyId) {
  const distanceMetres = await distanceTo(ctx, familyId);
  if (distanceMetres === null) throw new Refusal('notFound');

  const { displayName } = found(await findFamily(ctx.db, familyId));
  const { loanDays } = found(await findSettings(ctx.db, familyId));
  const books = await booksOf(ctx.db, familyId);
  return {
    family: { id: familyId, displayName, loanDays, distanceMetres },
    books: books
      .filter((book) => book.status !== 'hidden')
      .map((book) => Object.assign(book, { distanceMetres })),
  };
}
