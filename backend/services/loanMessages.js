import { randomUUID } from 'node:crypto';
import { metresBetween } from '../../rules/distance.js';
import {
  isMeetingTime,
  MEETING_CLEARANCE_METRES,
  meetingFor,
  presetsFor,
} from '../../rules/presets.js';
import { findHome } from '../models/homes.js';
import { appendMessage, messagesOf } from '../models/loanMessages.js';
import { Refusal } from '../refusal.js';
import { inTransaction } from '../transaction.js';
import { announceLoan } from './liveUpdates.js';
import { lockOwnLoan, moveLoan } from './loans.js';
import { bucketsFor, spendAttempt } from './throttle.js';

// Only the sender's own home is tested. Testing the other's would let a family search for it.
async function isByOwnHome({ db, familyId }, point) {
  return metresBetween(await findHome(db, familyId), point) < MEETING_CLEARANCE_METRES;
}

export const sendPreset = (outer, loanId, { presetCode, at, point }) =>
  inTransaction(outer, async (ctx) => {
    const { db, familyId } = ctx;
    const { loan } = await lockOwnLoan(ctx, loanId);
    const createdAt = ctx.clock();
    if (!presetsFor(loan.state, loan.role).includes(presetCode)) throw new Refusal('presetClosed');
    if (at !== undefined && !isMeetingTime(at, createdAt))
      throw new Refusal('badMeetingTime', { field: 'at' });
    if (point && (await isByOwnHome(ctx, point))) throw new Refusal('tooCloseToHome');

    // A loan can always be called off, however much has been said.
    if (presetCode === 'cancel') await moveLoan(ctx, loanId, { to: 'cancelled' });
    else
      await spendAttempt(
        ctx,
        bucketsFor(ctx, { messagesPerLoan: [loanId, familyId] }),
        'tooManyMessages',
      );

    const meeting = meetingFor(loan.state);
    await appendMessage(db, {
      id: randomUUID(),
      loanId,
      fromFamilyId: familyId,
      presetCode,
      meeting,
      at,
      point,
      createdAt,
    });
    await announceLoan(ctx, loan, 'message');
    return (await messagesOf(db, loanId)).at(-1);
  });
