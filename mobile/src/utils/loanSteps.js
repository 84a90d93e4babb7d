import { needsBook, OPEN_STATES } from '@books/rules/loans';
import { say } from '../i18n';
import { showDay } from './format';

const TONES = {
  draft: 'warning',
  requested: 'accent',
  accepted: 'accent',
  handedOver: 'success',
  returned: 'plain',
  declined: 'plain',
  cancelled: 'plain',
};

const BACKWARD = ['declined', 'cancelled'];

export const pillFor = (loan) =>
  loan.overdue
    ? { tone: 'error', label: say('loan.overdue') }
    : { tone: TONES[loan.state], label: say(`state.${loan.state}`) };

export const waitingPill = () => ({ tone: 'warning', label: say('outbox.waiting') });

/** The one step that moves the loan on, if it is this family's to take. */
export function forwardStep(loan) {
  const to = loan.actions.find((state) => !BACKWARD.includes(state));
  if (!to) return null;
  if (!needsBook(loan.state, to)) return { to, label: say(`step.${to}`) };
  const scans = loan.isbn !== null;
  return { to, scans, label: say(`step.${scans ? 'scan' : 'tap'}.${to}`) };
}

/** The way out. Where a lender could decline or cancel, declining says more. */
export function backwardStep(loan) {
  const to = BACKWARD.find((state) => loan.actions.includes(state));
  if (!to) return null;
  const kind = to === 'declined' || loan.state === 'draft' ? 'decline' : 'cancel';
  return { to, kind, label: say(`step.${kind}`) };
}

export const backingOutWording = (kind, { title }) => ({
  title: say(`confirm.${kind}`),
  consequence: say('confirm.loanEnds', { title }),
  yes: say(`confirm.${kind}.yes`),
  no: say('confirm.keep'),
});

/** The borrower's family holds a lent book for weeks, so only earlier steps ask for attention. */
export const needsAttention = (loan) =>
  loan.state === 'handedOver' && !loan.tappedBy ? loan.overdue : Boolean(forwardStep(loan));

export function whatHappensNext(loan) {
  const values = {
    family: loan.otherFamilyName,
    days: loan.loanDays,
    due: loan.dueAt && showDay(loan.dueAt),
  };
  if (loan.tappedBy)
    return say(loan.tappedBy === loan.role ? 'next.theirTap' : 'next.ourTap', values);
  if (loan.state === 'accepted' && loan.isbn === null) return say('next.bothTap', values);
  return say(
    OPEN_STATES.includes(loan.state) ? `next.${loan.state}.${loan.role}` : `next.${loan.state}`,
    values,
  );
}

const urgencyOf = (loan) => Number(needsAttention(loan)) + Number(OPEN_STATES.includes(loan.state));

/** What needs a parent comes first, and finished loans last. */
export const byUrgency = (a, b) => urgencyOf(b) - urgencyOf(a);
