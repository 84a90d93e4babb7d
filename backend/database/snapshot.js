import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import Sqlite from 'better-sqlite3';

function flush(file) {
  const handle = fs.openSync(file, 'r+');
  fs.fsyncSync(handle);
  fs.closeSync(handle);
}

/** Copies one moment of a SQLite database. The owner-only `target` appears whole or not at all. */
export function writeSnapshot(source, target) {
  const database = new Sqlite(source, { fileMustExist: true, timeout: 10_000 });
  const partial = `${target}.${randomUUID()}.partial`;
  try {
    // Throws for a file that is not one of ours, an empty one included.
    database.prepare('select id from installation');
    fs.writeFileSync(partial, '', { mode: 0o600 });
    // Unlike SQLite's backup API, this does not start again each time that the server writes.
    database.prepare('vacuum into ?').run(partial);
    flush(partial);
    fs.renameSync(partial, target);
  } finally {
    database.close();
    fs.rmSync(partial, { force: true });
  }
}
