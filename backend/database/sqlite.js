import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

const PRAGMAS = [
  // A map that is not cached then takes a third as many disk reads. It only affects a new file.
  'page_size = 16384',
  'journal_mode = WAL',
  'synchronous = FULL',
  'secure_delete = ON',
  // 48 MB holds much of a city's map indexes.
  'cache_size = -48000',
];

export const sqliteFile = (dataDir) => path.join(dataDir, 'books.sqlite');

/** Takes the write lock at BEGIN, since a reader that upgrades fails at once beside another process. */
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function openFile(dataDir) {
  const file = sqliteFile(dataDir);
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  fs.closeSync(fs.openSync(file, 'a', 0o600));

  const database = new Sqlite(file, { timeout: 10_000 });
  for (const setting of PRAGMAS) database.pragma(setting);
  // Kysely prepares each statement afresh, which often costs more than running it.
  const statements = new LRUCache({ max: 500, memoMethod: (text) => database.prepare(text) });
  return { prepare: (text) => statements.memo(text), close: () => database.close() };
}

export function sqliteDialect(dataDir) {
  const database = openFile(dataDir);
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new ImmediateDriver({ database });
  // SQLite can roll back DDL, which Kysely does not assume. This makes migrations atomic.
  const adapter = Object.create(dialect.createAdapter(), {
    supportsTransactionalDdl: { value: true },
  });
  dialect.createAdapter = () => adapter;
  return dialect;
}
