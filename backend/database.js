import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  Migrator,
  PostgresDialect,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import pg from 'pg';
import { SetupError } from './config.js';
import { MIGRATIONS } from './migrations/index.js';

/** Takes the write lock at BEGIN, since a reader that upgrades fails at once beside another process. */
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function sqliteDialect(dataDir) {
  const file = path.join(dataDir, 'books.sqlite');
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  fs.closeSync(fs.openSync(file, 'a', 0o600));

  const database = new Sqlite(file, { timeout: 10_000 });
  for (const setting of ['journal_mode = WAL', 'synchronous = FULL', 'secure_delete = ON']) {
    database.pragma(setting);
  }

  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new ImmediateDriver({ database });
  // SQLite can roll back DDL, which Kysely does not assume. This makes migrations atomic.
  const adapter = Object.create(dialect.createAdapter(), {
    supportsTransactionalDdl: { value: true },
  });
  dialect.createAdapter = () => adapter;
  return dialect;
}

function postgresDialect(connectionString, log) {
  // Times are bigint milliseconds, which fit in a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database lost')));
  // The pool repeats an idle client's error, and would crash the process with no listener.
  pool.on('error', () => {});
  return new PostgresDialect({ pool });
}

export const connectDatabase = ({ databaseUrl, dataDir }, log) =>
  new Kysely({ dialect: databaseUrl ? postgresDialect(databaseUrl, log) : sqliteDialect(dataDir) });

export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new SetupError(
      'The database was written by a newer version of Neighbourhood Books. Install that version, or restore a backup made before it.',
    );
  }
  if (error)
    throw new SetupError(`The database could not be opened: ${error.message || error.code}`);
}
