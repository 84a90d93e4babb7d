import { REFUSALS } from '../../rules/refusals.js';
import { deleteBuckets } from '../models/attempts.js';
import { deleteBooksOf, lockBook } from '../models/books.js';
import { lockFamily } from '../models/families.js';
import { deleteRepliesNaming } from '../models/keptReplies.js';
import { loansOf, openLoansWhere, partnersOf } from '../models/loans.js';
import { deleteParent, findAccountOfFamily } from '../models/parents.js';
import { deleteVisitsOf } from '../models/portalVisits.js';
import { found, Refusal } from '../refusal.js';
import { inTransaction } from '../transaction.js';
import { signOutDevices } from './devices.js';
import { announceLoan } from './liveUpdates.js';
import { bucketsFor } from './throttle.js';

const BLOCKING_STATES = ['accepted', 'handedOver'];

async function lockOpenLoans({ db, familyId }) {
  const open = () => loansOf(db, familyId, 0);
  for (const bookId of (await open()).map((loan) => loan.bookId).sort()) await lockBook(db, bookId);
  return open();
}

function refuseIfBlocked(loans) {
  const blocking = loans.filter((loan) => BLOCKING_STATES.includes(loan.state));
  if (!blocking.length) return;
  const titles = new Intl.ListFormat('en-GB').format(blocking.map((loan) => `“${loan.title}”`));
  throw new Refusal('deletionBlocked', {
    sentence: `${REFUSALS.deletionBlocked.sentence} First finish or cancel: ${titles}.`,
    loanIds: blocking.map((loan) => loan.id),
  });
}

/** Erases every row at once. Deleting the parent takes the family and all that hangs from it. */
export const deleteFamily = (outer) =>
  inTransaction(outer, async (ctx) => {
    const { db, familyId } = ctx;
    const { parentId, email } = found(
      (await lockFamily(db, familyId)) && (await findAccountOfFamily(db, familyId)),
    );
    const open = await lockOpenLoans(ctx);
    refuseIfBlocked(open);

    // Neighbours' drafts are hidden from this family, so they are not among its open loans.
    const drafts = await openLoansWhere(db, { lenderFamilyId: familyId, state: 'draft' });
    for (const loan of [...open, ...drafts]) await announceLoan(ctx, loan, 'loan');
    await deleteRepliesNaming(db, partnersOf(db, familyId), familyId);
    await deleteBuckets(
      db,
      bucketsFor(ctx, { homeChanges: familyId }).map(({ id }) => id),
    );
    await deleteVisitsOf(db, email);
    await signOutDevices(ctx, { familyId });
    // Books go first, so that a neighbour who is asking for one finishes or finds it gone.
    await deleteBooksOf(db, familyId);
    await deleteParent(db, parentId);
  });
