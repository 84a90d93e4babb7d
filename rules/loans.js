import { readIsbn } from './isbn.js';
import { LIMITS } from './limits.js';

export const LOAN_STATES = [
  'draft',
  'requested',
  'accepted',
  'handedOver',
  'returned',
  'declined',
  'cancelled',
];

/** States that keep the book from everyone else. */
export const HOLDING_STATES = ['requested', 'accepted', 'handedOver'];
/** States that count towards a child's limit. */
export const OPEN_STATES = ['draft', ...HOLDING_STATES];

const EITHER = ['lender', 'borrower'];

/** From each state: where a loan may go, who takes it there, and whether the book must be shown. */
const MOVES = {
  draft: {
    requested: { by: ['borrower'] },
    cancelled: { by: ['borrower'] },
  },
  requested: {
    accepted: { by: ['lender'] },
    declined: { by: ['lender'] },
    cancelled: { by: EITHER },
  },
  accepted: {
    handedOver: { by: ['borrower'], needsBook: true },
    cancelled: { by: EITHER },
  },
  handedOver: {
    returned: { by: ['lender'], needsBook: true },
  },
};

export const isOverdue = (loan, now) => loan.state === 'handedOver' && now > loan.dueAt;

export const needsBook = (state, to) => Boolean(MOVES[state]?.[to]?.needsBook);

/** Null for a stranger, and for the lender until a parent has approved the draft. */
export function roleIn(loan, familyId) {
  if (familyId === loan.borrowerFamilyId) return 'borrower';
  return familyId === loan.lenderFamilyId && loan.requestedAt !== null ? 'lender' : null;
}

/** Why a child who has `theirLoans` cannot ask for this book now, as a refusal's code, or null. */
export function refusalToBorrow(book, theirLoans) {
  const open = theirLoans.filter((loan) => OPEN_STATES.includes(loan.state));
  if (open.some((loan) => loan.bookId === book.id)) return 'alreadyAsked';
  if (book.reserved || book.status !== 'available') return 'bookTaken';
  return open.length >= LIMITS.openLoansPerChild ? 'tooManyLoans' : null;
}

export const isRequestedBook = (isbn, barcode) => readIsbn(barcode).isbn === isbn;

function judgeTap(loan, role, now) {
  const otherHasTapped = loan.tappedBy !== null && loan.tappedBy !== role;
  const lenderMayClose = role === 'lender' && isOverdue(loan, now);
  if (otherHasTapped || lenderMayClose) return { proof: 'tapped' };
  return loan.tappedBy === role ? { refusal: 'alreadyTapped' } : { proof: 'tapped', waits: true };
}

/**
 * Decides one move as `{refusal}` or `{proof, waits}`. A move that `waits` is the first of the two
 * taps for a book with no ISBN, and leaves the state as it is.
 */
export function judgeMove(loan, role, { to, barcode, typed }, now) {
  const move = MOVES[loan.state]?.[to];
  if (!move) return { refusal: 'loanMovedOn' };

  const byTap = move.needsBook && loan.isbn === null;
  if (byTap && !barcode) return judgeTap(loan, role, now);
  if (!move.by.includes(role)) return { refusal: 'notYourStep' };
  if (!move.needsBook) return { proof: null };

  if (!barcode) return { refusal: 'scanNeeded' };
  if (!isRequestedBook(loan.isbn, barcode)) return { refusal: 'wrongBook' };
  return { proof: typed ? 'typed' : 'scanned' };
}

/** The states that this reader could ask for now, with the book in hand. */
export const actionsFor = (loan, role, now) =>
  LOAN_STATES.filter((to) => !judgeMove(loan, role, { to, barcode: loan.isbn }, now).refusal);
