import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const readJson = (...parts) => JSON.parse(fs.readFileSync(path.join(...parts), 'utf8'));

const RECORDINGS = path.join(import.meta.dirname, '../releases');

export const THIS_RELEASE = readJson(import.meta.dirname, '../../../package.json').version;
export const recordedReleases = () => fs.readdirSync(RECORDINGS);
export const folderOf = (release, engine) => path.join(RECORDINGS, release, engine);

/** What scripts/recordRelease.js saved, and the options that open a world on it. */
export function recordingOf(release, postgres) {
  const folder = folderOf(release, postgres ? 'postgres' : 'sqlite');
  const record = readJson(folder, 'record.json');

  function preload(env) {
    if (postgres) {
      const dump = path.join(folder, 'books.sql');
      execFileSync('psql', ['-v', 'ON_ERROR_STOP=1', '-f', dump, env.DATABASE_URL]);
      env.SERVER_SECRET = record.secret;
    } else {
      fs.copyFileSync(path.join(folder, 'books.sqlite'), path.join(env.DATA_DIR, 'books.sqlite'));
      fs.writeFileSync(path.join(env.DATA_DIR, 'server-secret'), record.secret);
    }
  }
  return { ...record, worldOptions: { postgres, now: record.now, preload } };
}
