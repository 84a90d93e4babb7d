import fs from 'node:fs';
import { readConfig, SetupError } from '../config.js';
import { writeSnapshot } from '../database/snapshot.js';
import { sqliteFile } from '../database/sqlite.js';
import { secretFile } from '../secrets.js';

/** Never migrates, so a new release can back up an old one's data before the upgrade. */
export function backup(file) {
  const { databaseUrl, dataDir, serverSecret } = readConfig(process.env);
  if (databaseUrl) throw new SetupError('DATABASE_URL is set. Back up PostgreSQL with pg_dump.');
  const source = sqliteFile(dataDir);
  if (!fs.existsSync(source)) throw new SetupError(`DATA_DIR (${dataDir}) holds no database.`);
  if (fs.existsSync(file)) throw new SetupError(`${file} exists already. Choose a new name.`);

  try {
    writeSnapshot(source, file);
  } catch (error) {
    throw new SetupError(`${file} could not be written (${error.code}).`);
  }
  const secret = serverSecret ? 'SERVER_SECRET' : secretFile(dataDir);
  console.log(`Wrote ${file}. A restore also needs ${secret}: keep a copy of that apart from it.`);
}
