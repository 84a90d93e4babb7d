import { randomUUID } from 'node:crypto';
import { ALLOWANCES, relevantFor, shutUntil } from '../../rules/allowances.js';
import { secondsUntil } from '../../rules/time.js';
import { attemptsIn, deleteAttempt, insertAttempts, openBucket } from '../models/attempts.js';
import { Refusal } from '../refusal.js';
import { inTransaction } from '../transaction.js';

/** Turns `{allowance name: who is counted}` into buckets, whose ids give nobody away. */
export const bucketsFor = ({ secrets }, subjects) =>
  Object.entries(subjects).map(([name, subject]) => ({
    id: secrets.digest('bucket', name, subject),
    allowance: ALLOWANCES[name],
  }));

const idsOf = (buckets) => buckets.map((bucket) => bucket.id);

/** Seconds until every bucket has room, or 0. */
export async function secondsToWait({ db, clock }, buckets) {
  const now = clock();
  const attempts = await attemptsIn(db, idsOf(buckets), now);
  const timesIn = (id) =>
    attempts.filter((attempt) => attempt.bucketId === id).map((attempt) => attempt.madeAt);
  const reopenings = buckets.map(({ id, allowance }) => shutUntil(allowance, timesIn(id)));
  return secondsUntil(Math.max(...reopenings), now);
}

/** In a transaction: counts an attempt in every bucket and gives its `id`, or gives `retryAfterSeconds`. */
export async function trySpending(ctx, buckets) {
  const expiryOf = (bucket) => ctx.clock() + relevantFor(bucket.allowance);
  // Locked in one order everywhere, so that two attempts cannot deadlock.
  for (const bucket of buckets.toSorted((a, b) => (a.id < b.id ? -1 : 1))) {
    await openBucket(ctx.db, bucket.id, expiryOf(bucket));
  }

  const retryAfterSeconds = await secondsToWait(ctx, buckets);
  if (retryAfterSeconds) return { retryAfterSeconds };

  const attempt = { id: randomUUID(), madeAt: ctx.clock() };
  await insertAttempts(
    ctx.db,
    buckets.map((bucket) => ({ ...attempt, bucketId: bucket.id, expiresAt: expiryOf(bucket) })),
  );
  return attempt;
}

/** Gives the attempt's id, or refuses and leaves nothing stored if any bucket is full. */
export const spendAttempt = (outer, buckets, refusalCode) =>
  inTransaction(outer, async (ctx) => {
    const { id, retryAfterSeconds } = await trySpending(ctx, buckets);
    if (retryAfterSeconds) throw new Refusal(refusalCode, { retryAfterSeconds });
    return id;
  });

export const takeBackAttempt = ({ db }, buckets, attemptId) =>
  deleteAttempt(db, idsOf(buckets), attemptId);
