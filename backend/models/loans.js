import { OPEN_STATES } from '../../rules/loans.js';
import { nextPosition } from './rows.js';

const loansWithFamilies = (db) =>
  db
    .selectFrom('loans')
    .innerJoin('families as lender', 'lender.id', 'loans.lenderFamilyId')
    .innerJoin('families as borrower', 'borrower.id', 'loans.borrowerFamilyId')
    .innerJoin('settings', 'settings.familyId', 'loans.lenderFamilyId')
    .selectAll('loans')
    .select([
      'lender.displayName as lenderName',
      'borrower.displayName as borrowerName',
      'settings.loanDays',
    ]);

export const insertLoan = (db, loan) => db.insertInto('loans').values(loan).execute();

export const updateLoan = (db, id, changes) =>
  db.updateTable('loans').set(changes).where('id', '=', id).execute();

export const findLoan = (db, id) =>
  loansWithFamilies(db).where('loans.id', '=', id).executeTakeFirst();

/** Every open loan that the family may see, then its latest finished ones. */
export function loansOf(db, familyId, mostFinished) {
  const visible = loansWithFamilies(db)
    .where(({ or, and, eb }) =>
      or([
        eb('borrowerFamilyId', '=', familyId),
        and([eb('lenderFamilyId', '=', familyId), eb('requestedAt', 'is not', null)]),
      ]),
    )
    .orderBy('updatedAt', 'desc')
    .orderBy('loans.id');
  const open = visible.where('state', 'in', OPEN_STATES);
  const finished = visible.where('state', 'not in', OPEN_STATES).limit(mostFinished);
  // One statement, so that a loan which finishes meanwhile is not listed twice.
  return db
    .selectFrom(open.as('openLoans'))
    .selectAll()
    .unionAll(db.selectFrom(finished.as('finishedLoans')).selectAll())
    .orderBy('updatedAt', 'desc')
    .execute();
}

export const openLoansWhere = (db, match) =>
  db
    .selectFrom('loans')
    .selectAll()
    .where((loan) => loan.and(match))
    .where('state', 'in', OPEN_STATES)
    .execute();

export const appendEvent = (db, loanId, { waits = false, ...event }) =>
  db
    .insertInto('loanEvents')
    .values({
      ...event,
      loanId,
      waits: Number(waits),
      position: nextPosition(db, 'loanEvents', loanId),
    })
    .execute();

export const eventsOf = (db, loanId) =>
  db
    .selectFrom('loanEvents')
    .selectAll()
    .where('loanId', '=', loanId)
    .orderBy('position')
    .execute();

/** A subquery for every family that has shared a loan with this one. */
export function partnersOf(db, familyId) {
  const across = (ours, theirs) =>
    db.selectFrom('loans').select(`${theirs} as id`).where(ours, '=', familyId);
  return across('lenderFamilyId', 'borrowerFamilyId').union(
    across('borrowerFamilyId', 'lenderFamilyId'),
  );
}
