import { roleIn } from '../../rules/loans.js';

/** Tells each family that may see the loan, once the change has committed. */
export async function announceLoan(ctx, loan, type) {
  for (const familyId of [loan.lenderFamilyId, loan.borrowerFamilyId]) {
    if (roleIn(loan, familyId)) await ctx.news.tell(ctx, familyId, { type, loanId: loan.id });
  }
}
