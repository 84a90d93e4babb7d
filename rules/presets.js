import { HOLDING_STATES } from './loans.js';
import { DAY, MINUTE } from './time.js';

export const MEETING_DAYS_AHEAD = 14;
export const MEETING_CLEARANCE_METRES = 100;

// The phone's clock may be a little out, and its last day ends later than the server's.
const EARLIEST = -10 * MINUTE;
const LATEST = (MEETING_DAYS_AHEAD + 1) * DAY;

const WHILE_LENT = ['handedOver'];

/** Everything that one family can say to another: what it `carries`, and when and by whom. */
export const PRESETS = {
  meetAt: { carries: 'at' },
  meetHere: { carries: 'point' },
  thatWorks: {},
  anotherTime: {},
  onMyWay: {},
  imHere: {},
  runningLate: {},
  keepLonger: { states: WHILE_LENT, by: 'borrower' },
  noHurry: { states: WHILE_LENT, by: 'lender' },
  bookLost: { states: WHILE_LENT },
  cancel: { states: ['requested', 'accepted'] },
};

export const presetsFor = (state, role) =>
  Object.entries(PRESETS)
    .filter(([, { states = HOLDING_STATES, by = role }]) => states.includes(state) && by === role)
    .map(([code]) => code);

export const isMeetingTime = (at, now) => at - now >= EARLIEST && at - now <= LATEST;

/** The families meet twice. Each message belongs to the meeting that was next when it was sent. */
export const meetingFor = (state) => (state === 'handedOver' ? 'return' : 'handover');

/** The latest time and place for the next meeting. "Another time please" withdraws the time. */
export function latestPlan(state, messages) {
  const plan = { at: null, point: null };
  if (!HOLDING_STATES.includes(state)) return plan;
  for (const message of messages.filter(({ meeting }) => meeting === meetingFor(state))) {
    plan.at = message.presetCode === 'anotherTime' ? null : (message.at ?? plan.at);
    plan.point = message.point ?? plan.point;
  }
  return plan;
}
