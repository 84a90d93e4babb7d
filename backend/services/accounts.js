import { randomInt, randomUUID } from 'node:crypto';
import { formatKey, KEY_ALPHABET, KEY_LENGTH } from '../../rules/key.js';
import { LIMITS } from '../../rules/limits.js';
import { firstKeyLetter, replacedKeyLetter } from '../mail/letters.js';
import { devicesOf } from '../models/devices.js';
import { insertFamily } from '../models/families.js';
import { findAccountByEmail, insertParent, swapKey } from '../models/parents.js';
import { saveSettings } from '../models/settings.js';
import { Refusal } from '../refusal.js';
import { inTransaction } from '../transaction.js';
import { signOutDevices } from './devices.js';
import { refuseUnfitText } from './publicText.js';

async function makeKey({ secrets, clock }) {
  const symbols = Array.from(
    { length: KEY_LENGTH },
    () => KEY_ALPHABET[randomInt(KEY_ALPHABET.length)],
  ).join('');
  return {
    key: formatKey(symbols),
    stored: { keyHash: await secrets.hashKey(symbols), keyIssuedAt: clock() },
  };
}

/** `verifiedBy` is "mail" for the portal's code and declaration, or "operator". */
export async function registerFamily(outer, { email, displayName, verifiedBy }) {
  refuseUnfitText({ displayName });
  const { key, stored } = await makeKey(outer);

  return inTransaction(outer, async (ctx) => {
    const createdAt = ctx.clock();
    const parent = await insertParent(ctx.db, {
      id: randomUUID(),
      email,
      verifiedBy,
      keyNumber: 1,
      ...stored,
      createdAt,
    });
    if (!parent) throw new Refusal('alreadyRegistered');

    const familyId = randomUUID();
    await insertFamily(ctx.db, { id: familyId, authUserId: parent.id, displayName, createdAt });
    await saveSettings(ctx.db, familyId, {
      loanDays: LIMITS.loanDays.usual,
      notifyRequests: true,
      notifyDue: true,
    });
    ctx.afterCommit(() => ctx.sendMail(email, firstKeyLetter(ctx.config)));
    return { familyId, key };
  });
}

/** Names the key that it replaces, so that a reloaded page cannot undo the key just written down. */
export async function replaceKey(outer, account, keyNumber) {
  const { key, stored } = await makeKey(outer);

  return inTransaction(outer, async (ctx) => {
    if (!(await swapKey(ctx.db, account.parentId, keyNumber, stored)))
      throw new Refusal('keyAlreadyShown');
    await signOutDevices(ctx, { familyId: account.familyId });
    ctx.afterCommit(() => ctx.sendMail(account.email, replacedKeyLetter(ctx.config)));
    return key;
  });
}

export async function accountWithDevices({ db }, email) {
  const account = await findAccountByEmail(db, email);
  return account && { ...account, devices: await devicesOf(db, account.familyId) };
}
