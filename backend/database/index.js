import { Kysely, Migrator } from 'kysely';
import { SetupError } from '../config.js';
import { MIGRATIONS } from '../migrations/index.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

/** Connects and migrates. Processes that start together take turns at that. */
export async function openDatabase({ databaseUrl, dataDir }, log) {
  let db;
  try {
    db = new Kysely({
      dialect: databaseUrl ? postgresDialect(databaseUrl, log) : sqliteDialect(dataDir),
    });
    const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
    return db;
  } catch (error) {
    await db?.destroy();
    throw new SetupError(
      /previously executed migration .* is missing/.test(error.message)
        ? 'The database was written by a newer version of Neighbourhood Books. Install that version, or restore a backup made before it.'
        : `${databaseUrl ? 'DATABASE_URL' : 'DATA_DIR'} does not lead to a usable database: ${error.message || error.code}.`,
    );
  }
}
