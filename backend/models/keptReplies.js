const isKey =
  ({ familyId, keyHash }) =>
  (row) =>
    row.and({ familyId, keyHash });

/** Gives the key's row, new or old. It waits for any transaction that is using the same key. */
export const claimKey = (db, row) =>
  db
    .insertInto('keptReplies')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['familyId', 'keyHash']).doUpdateSet({ expiresAt: row.expiresAt }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

export const keepReply = (db, key, reply) =>
  db.updateTable('keptReplies').set(reply).where(isKey(key)).execute();

export const deleteRepliesNaming = (db, keepers, familyId) =>
  db
    .deleteFrom('keptReplies')
    .where('familyId', 'in', keepers)
    .where('body', 'like', `%${familyId}%`)
    .execute();
