import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { randomToken } from '../../secrets.js';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(clusterUrl, statement) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty database: PostgreSQL if TEST_DATABASE_URL is set, otherwise SQLite. */
export async function freshStorage(postgres = Boolean(POSTGRES_URL), clusterUrl = POSTGRES_URL) {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'books-test-'));
  const name = `books_test_${randomUUID().replaceAll('-', '')}`;
  const env = { DATA_DIR: dataDir };
  if (postgres) {
    await administer(clusterUrl, `create database ${name}`);
    const url = new URL(clusterUrl);
    url.pathname = name;
    Object.assign(env, { DATABASE_URL: url.href, SERVER_SECRET: randomToken() });
  }

  async function erase() {
    if (postgres) await administer(clusterUrl, `drop database ${name} with (force)`);
    fs.rmSync(dataDir, { recursive: true, force: true });
  }
  return { env, erase };
}

export async function settingsFor(t, postgres) {
  const { env, erase } = await freshStorage(postgres);
  t.after(erase);
  return env;
}

/** Every row of every table, by table name. */
export async function everyRow(db) {
  const tables = await db.introspection.getTables();
  const rows = tables.map(async ({ name }) => [
    name,
    await db.selectFrom(name).selectAll().execute(),
  ]);
  return Object.fromEntries(await Promise.all(rows));
}
