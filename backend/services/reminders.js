import { REMINDERS, remindersFor } from '../../rules/reminders.js';
import { MINUTE } from '../../rules/time.js';
import { reminderLetter } from '../mail/letters.js';
import { findLoan } from '../models/loans.js';
import { findAccountOfFamily } from '../models/parents.js';
import {
  claimReminder,
  deleteReminder,
  firstDueReminder,
  replaceReminders,
} from '../models/reminders.js';
import { findSettings } from '../models/settings.js';
import { pushToFamily } from './push.js';
import { bucketsFor, trySpending } from './throttle.js';

const FIRST_RETRY = 5 * MINUTE;
const MOST_TRIES = 10;

async function deliver(ctx, { loanId, familyId, kind }) {
  const reminder = REMINDERS[kind];
  if (!(await findSettings(ctx.db, familyId))[reminder.setting]) return;
  if (await pushToFamily(ctx, familyId, reminder, { loanId })) return;

  const { email } = await findAccountOfFamily(ctx.db, familyId);
  await ctx.sendMail(email, reminderLetter(ctx.config, reminder, await findLoan(ctx.db, loanId)));
}

/** Each is claimed before it is sent and deleted after, so a failure or a crash only delays it. */
export async function sendDueReminders(ctx) {
  for (;;) {
    const reminder = await firstDueReminder(ctx.db, ctx.clock());
    if (!reminder) return;
    const claim = await claimReminder(
      ctx.db,
      reminder,
      ctx.clock() + FIRST_RETRY * 2 ** reminder.tries,
    );
    if (!claim) continue;

    try {
      await deliver(ctx, reminder);
    } catch (err) {
      ctx.log.error({ err }, 'a reminder could not be sent');
      if (claim.tries < MOST_TRIES) continue;
    }
    await deleteReminder(ctx.db, reminder);
  }
}

/** Otherwise a neighbour could ring a family's phones without end, by asking and cancelling. */
async function isPestering(ctx, { state, borrowerFamilyId, lenderFamilyId }) {
  if (state !== 'requested') return false;
  const { retryAfterSeconds } = await trySpending(
    ctx,
    bucketsFor(ctx, { requestRemindersPerPair: [borrowerFamilyId, lenderFamilyId] }),
  );
  return Boolean(retryAfterSeconds);
}

/** Saved in the loan's own transaction, so that reminders and the loan cannot disagree. */
export async function planReminders(ctx, loan) {
  const reminders = (await isPestering(ctx, loan)) ? [] : remindersFor(loan);
  await replaceReminders(ctx.db, loan.id, reminders);
  if (reminders.some(({ sendAt }) => sendAt <= ctx.clock())) ctx.afterCommit(sendDueReminders);
}
