import { Cron } from 'croner';
import { deleteExpired } from './models/rows.js';
import { sendDueReminders } from './services/reminders.js';

const SHORT_LIVED_TABLES = ['attempts', 'buckets', 'portalVisits', 'keptReplies'];

export async function purgeExpired({ db, clock }) {
  for (const table of SHORT_LIVED_TABLES) await deleteExpired(db, table, clock());
}

/** Gives the function that stops it. */
export function scheduleChores(ctx) {
  const jobs = [purgeExpired, sendDueReminders].map(
    (chore) => new Cron('* * * * *', { protect: true }, () => ctx.inBackground(() => chore(ctx))),
  );
  return () => jobs.forEach((job) => job.stop());
}
