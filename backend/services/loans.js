import { randomUUID } from 'node:crypto';
import { judgeMove, refusalToBorrow } from '../../rules/loans.js';
import { DAY } from '../../rules/time.js';
import { lockBook, updateBook } from '../models/books.js';
import { lockChild } from '../models/children.js';
import { appendEvent, insertLoan, openLoansWhere, updateLoan } from '../models/loans.js';
import { drawPins } from '../models/pins.js';
import { found, Refusal } from '../refusal.js';
import { inTransaction } from '../transaction.js';
import { distanceTo } from './homes.js';
import { announceLoan } from './liveUpdates.js';
import { loanDetail, ownLoan } from './loanViews.js';
import { planReminders } from './reminders.js';

/** A loan keeps its own copy, so that it can be read after the book is edited or deleted. */
const copyOf = ({ title, isbn, category, coverUrl }) => ({ title, isbn, category, coverUrl });

/** Checked when the child asks, and again when the parent approves. */
async function refuseUnlessBorrowable(ctx, book, childId, draftId) {
  if (book.familyId === ctx.familyId) throw new Refusal('ownBook');
  found(book.status !== 'hidden');
  found(await lockChild(ctx.db, ctx.familyId, childId));
  if ((await distanceTo(ctx, book.familyId)) === null) throw new Refusal('outOfRange');

  const open = await openLoansWhere(ctx.db, { borrowerChildId: childId });
  const others = open.filter((loan) => loan.id !== draftId);
  const refusal = refusalToBorrow(book, others);
  if (refusal) throw new Refusal(refusal);
}

export const draftLoan = (outer, { bookId, borrowerChildId }) =>
  inTransaction(outer, async (ctx) => {
    const book = found(await lockBook(ctx.db, bookId));
    await refuseUnlessBorrowable(ctx, book, borrowerChildId);

    const id = randomUUID();
    const now = ctx.clock();
    const loan = {
      ...copyOf(book),
      id,
      bookId,
      borrowerChildId,
      lenderFamilyId: book.familyId,
      borrowerFamilyId: ctx.familyId,
      state: 'draft',
      requestedAt: null,
      createdAt: now,
      updatedAt: now,
    };
    await insertLoan(ctx.db, loan);
    await announceLoan(ctx, loan, 'loan');
    await appendEvent(ctx.db, id, { state: 'draft', by: 'borrower', createdAt: now });
    return loanDetail(ctx, id);
  });

async function setBookStatus(db, book, status) {
  await updateBook(db, book.id, { status });
  await drawPins(db, [book.familyId], [book]);
}

/** What arriving in a state involves. Each gives the further columns to set on the loan. */
const ON_ARRIVAL = {
  async requested(ctx, { loan, book, now }) {
    await refuseUnlessBorrowable(ctx, book, loan.borrowerChildId, loan.id);
    return { ...copyOf(book), requestedAt: now };
  },
  async handedOver({ db }, { loan, book, now }) {
    await setBookStatus(db, book, 'onLoan');
    return { handoverScanAt: now, dueAt: now + loan.loanDays * DAY };
  },
  async returned({ db }, { book, now }) {
    await setBookStatus(db, book, 'available');
    return { returnScanAt: now };
  },
};

export async function lockOwnLoan(ctx, id) {
  const { bookId } = await ownLoan(ctx, id);
  const book = bookId && (await lockBook(ctx.db, bookId));
  // Read again now that the book is locked, since the other family may have got there first.
  return { book, loan: await ownLoan(ctx, id) };
}

async function recordStep(ctx, loan, changes, event) {
  const changed = { ...loan, ...changes };
  await updateLoan(ctx.db, loan.id, { ...changes, updatedAt: event.createdAt });
  await appendEvent(ctx.db, loan.id, event);
  if (changed.state !== loan.state) await planReminders(ctx, changed);
  await announceLoan(ctx, changed, 'loan');
}

export const moveLoan = (outer, id, move) =>
  inTransaction(outer, async (ctx) => {
    const { loan, book } = await lockOwnLoan(ctx, id);
    const now = ctx.clock();

    const { refusal, proof, waits } = judgeMove(loan, loan.role, move, now);
    if (refusal) throw new Refusal(refusal);

    const changes = waits
      ? { tappedBy: loan.role }
      : {
          state: move.to,
          tappedBy: null,
          ...(await ON_ARRIVAL[move.to]?.(ctx, { loan, book, now })),
        };
    await recordStep(ctx, loan, changes, {
      state: move.to,
      by: loan.role,
      proof,
      waits,
      createdAt: now,
    });
    return loanDetail(ctx, id);
  });

/** For a locked book that is about to be deleted. */
export async function cancelDraftsOf(ctx, bookId) {
  for (const draft of await openLoansWhere(ctx.db, { bookId })) {
    await recordStep(
      ctx,
      draft,
      { state: 'cancelled' },
      { state: 'cancelled', by: 'lender', createdAt: ctx.clock() },
    );
  }
}
