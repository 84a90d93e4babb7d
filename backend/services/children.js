import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../rules/limits.js';
import { countBooks, passBooksOn } from '../models/books.js';
import {
  childrenOf,
  deleteChild,
  insertChild,
  lockChild,
  updateChild,
} from '../models/children.js';
import { lockFamily } from '../models/families.js';
import { openLoansWhere } from '../models/loans.js';
import { found, Refusal } from '../refusal.js';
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

export const editChild = (outer, id, changes) =>
  inTransaction(outer, async ({ db, familyId }) => {
    const child = { ...found(await lockChild(db, familyId, id)), ...changes };
    await updateChild(db, id, { nickname: child.nickname, ageBand: child.ageBand });
    return child;
  });

/** Their books go to the sibling `booksTo`, or must have been deleted first. */
export const removeChild = (outer, id, booksTo) =>
  inTransaction(outer, async ({ db, familyId }) => {
    await lockFamily(db, familyId);
    const ids = (await childrenOf(db, familyId)).map((child) => child.id);
    found(ids.includes(id) && ids.includes(booksTo ?? id));
    if (booksTo) await passBooksOn(db, id, booksTo);

    await lockChild(db, familyId, id);
    if ((await openLoansWhere(db, { borrowerChildId: id })).length)
      throw new Refusal('childHasLoan');
    if (await countBooks(db, { ownerChildId: id })) throw new Refusal('childHasBooks');
    await deleteChild(db, id);
  });
