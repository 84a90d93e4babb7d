import fs from 'node:fs';
import { readConfig, SetupError } from '../config.js';
import { writeSnapshot } from '../database/snapshot.js';
import { sqliteFile } from '../database/sqlite.js';
import { saveSecret, secretFile, WrongSecret } from '../secrets.js';
import { openForTerminal } from './lifecycle.js';

// A log left by another database would be replayed into the restored one.
const filesIn = (dataDir) => [
  ...['', '-wal', '-shm'].map((suffix) => sqliteFile(dataDir) + suffix),
  secretFile(dataDir),
];

function explain(error, file) {
  if (error instanceof WrongSecret) return `That is not the secret that ${file} was made with.`;
  if (error instanceof SetupError) return error.message;
  return `${error.path ?? file} could not be used for a restore (${error.code}).`;
}

export async function restore(file, { secret }) {
  const config = readConfig(process.env);
  const { databaseUrl, dataDir, serverSecret } = config;
  if (databaseUrl) throw new SetupError('DATABASE_URL is set. Restore PostgreSQL with pg_restore.');
  if (!secret && !serverSecret)
    throw new SetupError('Name your copy of server-secret with --secret, or set SERVER_SECRET.');
  if (filesIn(dataDir).some(fs.existsSync))
    throw new SetupError(`DATA_DIR (${dataDir}) is in use. Move it aside, or name a new folder.`);

  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    if (secret) saveSecret(dataDir, fs.readFileSync(secret, 'utf8').trim());
    writeSnapshot(file, sqliteFile(dataDir));
    // Opening it proves the secret, and that this release can read it.
    await (await openForTerminal(config)).close();
  } catch (error) {
    for (const made of filesIn(dataDir).filter(fs.existsSync)) fs.rmSync(made);
    throw new SetupError(explain(error, file));
  }
  console.log(`Restored ${file} into ${dataDir}.`);
}
