import { DAY } from './time.js';

/** The words are fixed, since they pass through a push gateway and show on a locked screen. */
export const REMINDERS = {
  request: {
    setting: 'notifyRequests',
    title: 'A neighbour would like to borrow a book',
    body: 'Open Neighbourhood Books to answer.',
  },
  due: {
    setting: 'notifyDue',
    title: 'A book is due back',
    body: 'Open Neighbourhood Books to arrange its return.',
  },
  overdue: {
    setting: 'notifyDue',
    title: 'A book is three days overdue',
    body: 'Open Neighbourhood Books to arrange its return.',
  },
};

export const dueReminders = (dueAt) => [
  { kind: 'due', sendAt: dueAt },
  { kind: 'overdue', sendAt: dueAt + 3 * DAY },
];

/** What is to be sent while a loan stays in its present state. */
export function remindersFor({ state, lenderFamilyId, borrowerFamilyId, requestedAt, dueAt }) {
  if (state === 'requested')
    return [{ kind: 'request', sendAt: requestedAt, familyId: lenderFamilyId }];
  if (state !== 'handedOver') return [];
  return [lenderFamilyId, borrowerFamilyId].flatMap((familyId) =>
    dueReminders(dueAt).map((reminder) => ({ ...reminder, familyId })),
  );
}
