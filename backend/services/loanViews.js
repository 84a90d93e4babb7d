import { LIMITS } from '../../rules/limits.js';
import { actionsFor, isOverdue, roleIn } from '../../rules/loans.js';
import { latestPlan, presetsFor } from '../../rules/presets.js';
import { messagesOf } from '../models/loanMessages.js';
import { eventsOf, findLoan, loansOf } from '../models/loans.js';
import { found } from '../refusal.js';
import { withDates } from './dates.js';

/** A loan with the caller's `role` in it. One that is not theirs to see does not exist. */
export async function ownLoan({ db, familyId }, id) {
  const loan = found(await findLoan(db, id));
  return { ...loan, role: found(roleIn(loan, familyId)) };
}

function viewOf(loan, { familyId, clock }) {
  const role = roleIn(loan, familyId);
  const isLender = role === 'lender';
  return withDates({
    ...loan,
    role,
    otherFamilyName: isLender ? loan.borrowerName : loan.lenderName,
    // The lender learns nothing of the child, nor that there was a draft.
    borrowerChildId: isLender ? undefined : loan.borrowerChildId,
    createdAt: isLender ? loan.requestedAt : loan.createdAt,
    overdue: isOverdue(loan, clock()),
    actions: actionsFor(loan, role, clock()),
  });
}

export async function loanList(ctx) {
  const loans = await loansOf(ctx.db, ctx.familyId, LIMITS.finishedLoansListed);
  return { loans: loans.map((loan) => viewOf(loan, ctx)) };
}

export async function loanDetail(ctx, id) {
  const loan = await ownLoan(ctx, id);
  const events = await eventsOf(ctx.db, id);
  const messages = await messagesOf(ctx.db, id);
  return {
    ...viewOf(loan, ctx),
    messages,
    plan: latestPlan(loan.state, messages),
    presets: presetsFor(loan.state, loan.role),
    events: events
      .filter((event) => event.state !== 'draft' || loan.role === 'borrower')
      .map(withDates),
  };
}
