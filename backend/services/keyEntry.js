import AsyncLock from 'async-lock';
import { isCompleteKey, keySymbols } from '../../rules/key.js';
import { lockAccountByKey } from '../models/parents.js';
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

async function signIn(outer, entry, buckets, attemptId) {
  if (!isCompleteKey(entry.key)) return null;
  const keyHash = await outer.secrets.hashKey(keySymbols(entry.key));

  return inTransaction(outer, async (ctx) => {
    const account = await lockAccountByKey(ctx.db, keyHash);
    if (!account) return null;
    await takeBackAttempt(ctx, buckets, attemptId);
    const tokens = await bindDevice(ctx, account, entry);
    return { ...tokens, family: await familySummary(ctx, account.familyId) };
  }).catch(async (error) => {
    // Only a right key gets as far as a refusal, and that is no failed guess.
    if (error instanceof Refusal) await takeBackAttempt(outer, buckets, attemptId);
    throw error;
  });
}

export function enterKey(ctx, entry, ip) {
  const networks = networksOf(ip);
  const buckets = keyBuckets(ctx, entry.deviceId, networks);

  return turns.acquire(networks.site ?? networks.address, async () => {
    // Recorded before the key is looked at, so that simultaneous guesses cannot outrun the count.
    const attemptId = await spendAttempt(ctx, buckets, 'keyEntryLocked');
    const signedIn = await signIn(ctx, entry, buckets, attemptId);
    if (signedIn) return signedIn;

    const retryAfterSeconds = await secondsToWait(ctx, buckets);
    if (retryAfterSeconds) ctx.log.warn('key entry was locked after repeated wrong keys');
    throw new Refusal('keyNotRecognised', retryAfterSeconds ? { retryAfterSeconds } : {});
  });
}

export const lockSecondsLeft = (ctx, deviceId, ip) =>
  secondsToWait(ctx, keyBuckets(ctx, deviceId, networksOf(ip)));
