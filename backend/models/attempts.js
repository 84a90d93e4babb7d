/** Also locks the bucket's row, which queues simultaneous attempts across processes. */
export const openBucket = (db, id, expiresAt) =>
  db
    .insertInto('buckets')
    .values({ id, expiresAt })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ expiresAt }))
    .execute();

export const attemptsIn = (db, bucketIds, now) =>
  db
    .selectFrom('attempts')
    .select(['bucketId', 'madeAt'])
    .where('bucketId', 'in', bucketIds)
    .where('expiresAt', '>', now)
    .execute();

export const insertAttempts = (db, attempts) =>
  db.insertInto('attempts').values(attempts).execute();

export const deleteAttempt = (db, bucketIds, id) =>
  db.deleteFrom('attempts').where('bucketId', 'in', bucketIds).where('id', '=', id).execute();

export const deleteBuckets = (db, ids) => db.deleteFrom('buckets').where('id', 'in', ids).execute();
