import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { waitAfterWrongPins } from '@books/rules/pin';
import { secondsUntil } from '@books/rules/time';
import { eraseSecret, readSecret, takeTurn, writeSecret } from '../device/secureStore';

// Holds {familyId, salt, hash, failures, failedAt}. Where only adults use the phone, `hash` is null.
const ITEM = 'parentPin';

const read = async () => JSON.parse(await readSecret(ITEM));
const write = (record) => writeSecret(ITEM, JSON.stringify(record));
const hashOf = (salt, pin) => digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + pin);

/** "unset", "adults" or "pin". */
export async function pinKindFor(familyId) {
  const record = await read();
  if (record?.familyId !== familyId) return 'unset';
  return record.hash ? 'pin' : 'adults';
}

export async function savePin(familyId, pin) {
  const salt = randomUUID();
  await write({ familyId, salt, hash: pin && (await hashOf(salt, pin)), failures: 0, failedAt: 0 });
}

export const erasePin = () => eraseSecret(ITEM);

/** Gives `{isRight, waitSeconds}`. A try is counted before it is checked, so closing the app gains nothing. */
export const tryPin = (pin) =>
  takeTurn(ITEM, async () => {
    const record = await read();
    const now = Date.now();
    const waitFor = ({ failures, failedAt }) =>
      secondsUntil(Math.min(failedAt, now) + waitAfterWrongPins(failures), now);
    if (waitFor(record)) return { isRight: false, waitSeconds: waitFor(record) };

    const counted = { ...record, failures: record.failures + 1, failedAt: now };
    await write(counted);
    if ((await hashOf(record.salt, pin)) !== record.hash)
      return { isRight: false, waitSeconds: waitFor(counted) };
    await write({ ...record, failures: 0 });
    return { isRight: true };
  });
