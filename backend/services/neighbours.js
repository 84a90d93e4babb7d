import { distanceInRange } from '../../rules/distance.js';
import { foldText } from '../../rules/text.js';
import { booksOf } from '../models/books.js';
import { findFamily } from '../models/families.js';
import { findHome, homesAround } from '../models/homes.js';
import { findSettings } from '../models/settings.js';
import { Refusal } from '../refusal.js';
import { distanceTo } from './homes.js';

export async function neighbourhoodMap({ db, familyId }, { category, series }) {
  const home = await findHome(db, familyId);
  if (!home) throw new Refusal('homeNeeded');

  const families = await homesAround(db, home, {
    category,
    seriesFolded: series && foldText(series),
  });
  const { publicLat, publicLng } = await findFamily(db, familyId);
  const isFiltered = Boolean(category || series);
  const pins = families
    .filter((family) => family.familyId !== familyId && (family.count > 0 || !isFiltered))
    .map((family) => ({
      familyId: family.familyId,
      displayName: family.displayName,
      lat: family.publicLat,
      lng: family.publicLng,
      count: family.count,
      distanceMetres: distanceInRange(home, { lat: family.homeLat, lng: family.homeLng }),
    }))
    .filter((pin) => pin.distanceMetres !== null)
    // The database's order follows the stored homes, and would give them away.
    .sort((a, b) => a.distanceMetres - b.distanceMetres || (a.familyId < b.familyId ? -1 : 1));
  return { centre: { lat: publicLat, lng: publicLng }, pins };
}

export async function neighbourShelf(ctx, familyId) {
  const distanceMetres = await distanceTo(ctx, familyId);
  if (distanceMetres === null) throw new Refusal('notFound');

  const { displayName } = await findFamily(ctx.db, familyId);
  const { loanDays } = await findSettings(ctx.db, familyId);
  const books = await booksOf(ctx.db, familyId);
  return {
    family: { id: familyId, displayName, loanDays, distanceMetres },
    books: books
      .filter((book) => book.status !== 'hidden')
      .map((book) => ({ ...book, distanceMetres })),
  };
}
