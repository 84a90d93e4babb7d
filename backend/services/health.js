import { findInstallation } from '../models/installation.js';
import { Refusal } from '../refusal.js';

export async function checkHealth({ db, log }) {
  await findInstallation(db).catch((err) => {
    log.error({ err }, 'health check failed');
    throw new Refusal('noDatabase');
  });
  return { status: 'ok' };
}
