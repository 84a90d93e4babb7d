import { createHmac, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { hashRaw } from '@node-rs/argon2';
import { SetupError } from './config.js';
import { findInstallation, saveInstallationOnce } from './models/installation.js';

// Argon2id, the library's default algorithm. Changing any of these orphans every stored key.
const KEY_HASHING = { memoryCost: 19_456, timeCost: 2, parallelism: 1, outputLen: 32 };

export class WrongSecret extends SetupError {}

export const randomToken = () => randomBytes(32).toString('base64url');

export const secretFile = (dataDir) => path.join(dataDir, 'server-secret');

export const saveSecret = (dataDir, secret) =>
  fs.writeFileSync(secretFile(dataDir), `${secret}\n`, { mode: 0o600, flag: 'wx', flush: true });

function secretFromFolder(dataDir, isFirstRun) {
  const file = secretFile(dataDir);
  if (!fs.existsSync(file)) {
    if (!isFirstRun) throw new SetupError(`${file} is missing. Restore it, or set SERVER_SECRET.`);
    saveSecret(dataDir, randomToken());
  }
  return fs.readFileSync(file, 'utf8').trim();
}

/** Everything that depends on the server secret, which is never in the database. */
export function loadSecrets(database, { serverSecret, dataDir }) {
  return database.transaction().execute(async (db) => {
    const secret = serverSecret ?? secretFromFolder(dataDir, !(await findInstallation(db)));
    // The first part names the purpose, so that no digest can stand in for another.
    const digestBytes = (...parts) =>
      createHmac('sha256', secret).update(JSON.stringify(parts)).digest();
    const digest = (...parts) => digestBytes(...parts).toString('base64url');

    const secretCheck = digest('secret check');
    await saveInstallationOnce(db, { keySalt: randomToken(), secretCheck });
    const installation = await findInstallation(db);
    if (installation.secretCheck !== secretCheck) {
      const source = serverSecret ? 'SERVER_SECRET' : secretFile(dataDir);
      throw new WrongSecret(
        `${source} is not the one this database was made with, so no key would work.`,
      );
    }

    const hashing = {
      ...KEY_HASHING,
      salt: Buffer.from(installation.keySalt),
      secret: digestBytes('family key'),
    };
    const hashKey = async (symbols) => (await hashRaw(symbols, hashing)).toString('base64url');
    return { digest, digestBytes, hashKey };
  });
}
