import { DAY, HOUR, MINUTE } from './time.js';

const LOCK = 15 * MINUTE;

/**
 * How often something may happen within a sliding span. A full allowance with a `lock` stays shut
 * that long after the attempt that filled it; any other reopens as its oldest attempt ages out.
 */
export const ALLOWANCES = {
  keysPerDevice: { most: 5, span: LOCK, lock: LOCK },
  keysPerAddress: { most: 25, span: LOCK, lock: LOCK },
  keysPerSite: { most: 100, span: LOCK, lock: LOCK },
  codesPerRecipientMinute: { most: 1, span: MINUTE },
  codesPerRecipientDay: { most: 10, span: DAY },
  codesPerAddress: { most: 30, span: HOUR },
  messagesPerLoan: { most: 30, span: DAY },
  requestRemindersPerPair: { most: 20, span: DAY },
  homeChanges: { most: 5, span: 30 * DAY },
};

/** The moment before which another attempt is refused, or 0. Refused attempts are not in `times`. */
export function shutUntil({ most, span, lock }, times) {
  const newestFirst = [...times].sort((a, b) => b - a);
  if (newestFirst.length < most) return 0;

  const [newest, oldest] = [newestFirst[0], newestFirst[most - 1]];
  if (newest - oldest >= span) return 0;
  return lock ? newest + lock : oldest + span;
}

/** How long an attempt can still bear on `shutUntil`. */
export const relevantFor = ({ span, lock = 0 }) => span + lock;
