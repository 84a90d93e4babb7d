import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../rules/limits.js';
import { childrenOf, insertChild } from '../models/children.js';
import { lockFamily } from '../models/families.js';
import { Refusal } from '../refusal.js';
import { inTransaction } from '../transaction.js';

export const addChild = (outer, profile) =>
  inTransaction(outer, async ({ db, clock, familyId }) => {
    await lockFamily(db, familyId);
    const siblings = await childrenOf(db, familyId);
    if (siblings.length >= LIMITS.childrenPerFamily) throw new Refusal('tooManyChildren');

    const child = { ...profile, id: randomUUID(), familyId, createdAt: clock() };
    await insertChild(db, child);
    return child;
  });
