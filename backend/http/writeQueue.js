import AsyncLock from 'async-lock';
import { LIMITS } from '../../rules/limits.js';
import { Refusal } from '../refusal.js';

const LANES = 4;

/**
 * A family's writes wait for each other's row locks. Queued here, a burst of them holds only a few
 * of the database's connections, and leaves the rest to other families.
 */
export function createWriteQueue() {
  const lanes = new AsyncLock({ maxPending: LIMITS.waitingWritesPerFamily / LANES });
  let turn = 0;

  return (familyId, write) =>
    lanes.acquire(`${familyId} ${turn++ % LANES}`, write).catch((error) => {
      const isFull = error instanceof AsyncLock.AsyncLockMaxPendingError;
      throw isFull ? new Refusal('tooManyRequests', { retryAfterSeconds: 10 }) : error;
    });
}
