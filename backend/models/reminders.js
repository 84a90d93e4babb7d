const isReminder =
  ({ loanId, familyId, kind }) =>
  (row) =>
    row.and({ loanId, familyId, kind });

export async function replaceReminders(db, loanId, reminders) {
  await db.deleteFrom('reminders').where('loanId', '=', loanId).execute();
  if (!reminders.length) return;
  await db
    .insertInto('reminders')
    .values(reminders.map((reminder) => ({ ...reminder, loanId, tries: 0 })))
    .execute();
}

export const firstDueReminder = (db, now) =>
  db
    .selectFrom('reminders')
    .selectAll()
    .where('sendAt', '<=', now)
    .orderBy('sendAt')
    .limit(1)
    .executeTakeFirst();

/** Puts a reminder off until `retryAt`. Of several senders that try, only one gets a row back. */
export const claimReminder = (db, reminder, retryAt) =>
  db
    .updateTable('reminders')
    .set({ sendAt: retryAt, tries: reminder.tries + 1 })
    .where(isReminder(reminder))
    .where('tries', '=', reminder.tries)
    .returning('tries')
    .executeTakeFirst();

export const deleteReminder = (db, reminder) =>
  db.deleteFrom('reminders').where(isReminder(reminder)).execute();
