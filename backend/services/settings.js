import { lockFamily } from '../models/families.js';
import { findSettings, saveSettings } from '../models/settings.js';
import { found } from '../refusal.js';
import { inTransaction } from '../transaction.js';

export const ownSettings = async ({ db, familyId }) => found(await findSettings(db, familyId));

export const changeSettings = (outer, changes) =>
  inTransaction(outer, async (ctx) => {
    await lockFamily(ctx.db, ctx.familyId);
    const settings = { ...(await ownSettings(ctx)), ...changes };
    await saveSettings(ctx.db, ctx.familyId, settings);
    return settings;
  });
