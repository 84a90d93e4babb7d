import { EventEmitter } from 'node:events';
import { roleIn } from '../../rules/loans.js';

/** Carries news to this process's open sockets. Each event is named by a family's id. */
export const createNews = () => new EventEmitter().setMaxListeners(0);

/** Tells each family that may see the loan, once the change has committed. */
export function announceLoan(ctx, loan, type) {
  const families = [loan.lenderFamilyId, loan.borrowerFamilyId].filter((familyId) =>
    roleIn(loan, familyId),
  );
  ctx.afterCommit(({ news }) =>
    families.forEach((familyId) => news.emit(familyId, { type, loanId: loan.id })),
  );
}
