import { childrenOf } from '../models/children.js';
import { findFamily, updateFamily } from '../models/families.js';
import { drawPins } from '../models/pins.js';
import { inTransaction } from '../transaction.js';
import { withDates } from './dates.js';
import { refuseUnfitText } from './publicText.js';

export async function familySummary({ db }, familyId) {
  const family = await findFamily(db, familyId);
  return { ...withDates(family), homeSet: family.publicLat !== null };
}

export const ownFamily = async (ctx) => ({
  ...(await familySummary(ctx, ctx.familyId)),
  children: await childrenOf(ctx.db, ctx.familyId),
});

export function renameFamily(outer, { displayName }) {
  refuseUnfitText({ displayName });
  return inTransaction(outer, async (ctx) => {
    await updateFamily(ctx.db, ctx.familyId, { displayName });
    await drawPins(ctx.db, [ctx.familyId]);
    return ownFamily(ctx);
  });
}
