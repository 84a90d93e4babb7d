import { DAY } from '../../rules/time.js';
import { claimKey, keepReply } from '../models/keptReplies.js';
import { Refusal } from '../refusal.js';
import { inSavepoint, inTransaction } from '../transaction.js';

const KEPT_FOR = 30 * DAY;

function refusalAsReply(error) {
  // A wait or a fault is not an answer, so a repeat may try again.
  if (!(error instanceof Refusal) || error.status === 429 || error.status >= 500) throw error;
  return { status: error.status, body: JSON.stringify(error) };
}

/** Does `work` once for a key. Its `{status, body}` commits with its changes, and answers repeats. */
export const onlyOnce = (outer, key, request, work) =>
  inTransaction(outer, async (ctx) => {
    const { db, secrets, familyId, clock } = ctx;
    const requestHash = secrets.digest('request', request);
    const keyHash = secrets.digest('idempotency key', key);
    const kept = await claimKey(db, {
      familyId,
      keyHash,
      requestHash,
      expiresAt: clock() + KEPT_FOR,
    });
    if (kept.requestHash !== requestHash) throw new Refusal('keyReused');
    if (kept.status !== null) return kept;

    const reply = await inSavepoint(ctx, work).catch(refusalAsReply);
    await keepReply(db, kept, reply);
    return reply;
  });
