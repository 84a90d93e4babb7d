import { Cron } from 'croner';
import { deleteExpired } from './models/rows.js';

const SHORT_LIVED_TABLES = ['attempts', 'buckets', 'portalVisits'];

export async function purgeExpired({ db, clock }) {
  for (const table of SHORT_LIVED_TABLES) await deleteExpired(db, table, clock());
}

/** Gives the function that stops it. */
export function scheduleChores(ctx) {
  const job = new Cron('* * * * *', () => ctx.inBackground(() => purgeExpired(ctx)));
  return () => job.stop();
}
