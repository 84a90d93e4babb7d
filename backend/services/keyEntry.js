import AsyncLock from 'async-lock';
import { isCompleteKey, keySymbols } from '../../rules/key.js';
import { findAccountByKey, lockAccountByKey } from '../models/parents.js';
import { Refusal } from '../refusal.js';
import { inTransaction } from '../transaction.js';
import { bindDevice } from './devices.js';
import { familySummary } from './families.js';
import { networksOf } from './networks.js';
import { bucketsFor, secondsToWait, spendAttempt, takeBackAttempt } from './throttle.js';

// An attempt counts as a failure until its key is found right. One network's attempts take turns,
// so that a room of parents signing in together cannot fill their own bucket.
const turns = new AsyncLock({ maxPending: Infinity });

const keyBuckets = (ctx, deviceId, { address, site }) =>
  bucketsFor(ctx, {
    keysPerDevice: deviceId,
    keysPerAddress: address,
    ...(site && { keysPerSite: site }),
  });

/** Judges a key under the lockout, and gives its hash if it is right. `familyId` narrows it to one family's. */
function judgeKey(ctx, { key, deviceId, familyId }, ip) {
  const networks = networksOf(ip);
  const buckets = keyBuckets(ctx, deviceId, networks);

  return turns.acquire(networks.site ?? networks.address, async () => {
    // Recorded before the key is looked at, so that simultaneous guesses cannot outrun the count.
    const attemptId = await spendAttempt(ctx, buckets, 'keyEntryLocked');
    const keyHash = isCompleteKey(key) && (await ctx.secrets.hashKey(keySymbols(key)));
    const account = keyHash && (await findAccountByKey(ctx.db, keyHash));
    if (account && account.familyId === (familyId ?? account.familyId)) {
      await takeBackAttempt(ctx, buckets, attemptId);
      return keyHash;
    }

    const retryAfterSeconds = await secondsToWait(ctx, buckets);
    if (retryAfterSeconds) ctx.log.warn('key entry was locked after repeated wrong keys');
    throw new Refusal('keyNotRecognised', retryAfterSeconds ? { retryAfterSeconds } : {});
  });
}

export async function enterKey(outer, entry, ip) {
  const keyHash = await judgeKey(outer, entry, ip);
  return inTransaction(outer, async (ctx) => {
    const account = await lockAccountByKey(ctx.db, keyHash);
    // The key may have been replaced in the meantime.
    if (!account) throw new Refusal('keyNotRecognised');
    const tokens = await bindDevice(ctx, account, entry);
    return { ...tokens, family: await familySummary(ctx, account.familyId) };
  });
}

/** For a forgotten PIN. Another family's key counts as a wrong one. */
export const confirmOwnKey = (ctx, key, ip) =>
  judgeKey(ctx, { key, deviceId: ctx.deviceId, familyId: ctx.familyId }, ip);

export const lockSecondsLeft = (ctx, deviceId, ip) =>
  secondsToWait(ctx, keyBuckets(ctx, deviceId, networksOf(ip)));
