import { distanceInRange } from '../../rules/distance.js';
import { publicPointFor } from '../../rules/grid.js';
import { lockFamily, updateFamily } from '../models/families.js';
import { findHome, saveHome } from '../models/homes.js';
import { drawPins } from '../models/pins.js';
import { inTransaction } from '../transaction.js';
import { bucketsFor, spendAttempt } from './throttle.js';

function secretDraw({ secrets, familyId }, n) {
  const bytes = secrets.digestBytes('public point', familyId, n);
  return [bytes.readUInt32BE(0) / 2 ** 32, bytes.readUInt32BE(4) / 2 ** 32];
}

export const setHome = (outer, home) =>
  inTransaction(outer, async (ctx) => {
    const { db, familyId } = ctx;
    const family = await lockFamily(db, familyId);
    const before = await findHome(db, familyId);
    if (before?.lat === home.lat && before.lng === home.lng) return family;
    // Each new home is a new vantage point from which to measure the neighbours.
    if (before)
      await spendAttempt(ctx, bucketsFor(ctx, { homeChanges: familyId }), 'tooManyHomeChanges');

    const pin = publicPointFor(home, (n) => secretDraw(ctx, n));
    const publicPoint = { publicLat: pin.lat, publicLng: pin.lng };
    await saveHome(db, familyId, home);
    await updateFamily(db, familyId, publicPoint);
    await drawPins(db, [familyId]);
    return publicPoint;
  });

/** The rounded distance to another family, or null if it is out of range or either has no home. */
export async function distanceTo({ db, familyId }, otherFamilyId) {
  const ours = await findHome(db, familyId);
  const theirs = await findHome(db, otherFamilyId);
  return ours && theirs ? distanceInRange(ours, theirs) : null;
}
