import { randomInt } from 'node:crypto';
import { ALLOWANCES } from '../../rules/allowances.js';
import { HOUR, MINUTE, secondsUntil } from '../../rules/time.js';
import { codeLetter } from '../mail/letters.js';
import {
  deleteOtherVisits,
  deleteVisit,
  findVisit,
  insertVisit,
  spendCodeTry,
} from '../models/portalVisits.js';
import { Refusal } from '../refusal.js';
import { randomToken } from '../secrets.js';
import { inTransaction } from '../transaction.js';
import { networksOf } from './networks.js';
import { bucketsFor, spendAttempt, takeBackAttempt } from './throttle.js';

export const CODE = { digits: 6, minutes: 10, tries: 5 };
export const SIGNED_IN_MINUTES = 15;

// A visit is one browser's cookie. It outlives its code so that a new one can be asked for.
const UNVERIFIED_LIFETIME = HOUR;

const hashOfToken = ({ secrets }, token) => secrets.digest('portal visit', token);
const hashOfCode = ({ secrets }, tokenHash, code) => secrets.digest('mailed code', tokenHash, code);

async function startVisit(ctx, { email, code, lifetime }) {
  const token = randomToken();
  const tokenHash = hashOfToken(ctx, token);
  const createdAt = ctx.clock();
  await insertVisit(ctx.db, {
    tokenHash,
    email,
    codeHash: code ? hashOfCode(ctx, tokenHash, code) : null,
    codeTries: 0,
    createdAt,
    expiresAt: createdAt + lifetime,
  });
  return token;
}

export async function visitFor(ctx, token) {
  const visit = token && (await findVisit(ctx.db, hashOfToken(ctx, token), ctx.clock()));
  if (!visit) return null;
  const resendAt = visit.createdAt + ALLOWANCES.codesPerRecipientMinute.span;
  return {
    ...visit,
    verified: visit.codeHash === null,
    resendSeconds: secondsUntil(resendAt, ctx.clock()),
  };
}

export const endVisit = ({ db }, visit) => deleteVisit(db, visit.tokenHash);

export const endOtherVisits = ({ db }, visit) =>
  deleteOtherVisits(db, visit.email, visit.tokenHash);

/** Never looks at who is registered, so known and unknown addresses cannot be told apart. */
export async function mailCode(ctx, email, ip) {
  const recipient = bucketsFor(ctx, {
    codesPerRecipientMinute: email,
    codesPerRecipientDay: email,
  });
  const source = bucketsFor(ctx, { codesPerAddress: networksOf(ip).address });
  const attemptId = await spendAttempt(ctx, [...recipient, ...source], 'tooManyCodes');

  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
  try {
    await ctx.sendMail(email, codeLetter(code, CODE.minutes));
  } catch (err) {
    ctx.log.error({ err }, 'a code could not be mailed');
    await takeBackAttempt(ctx, recipient, attemptId);
    throw new Refusal('mailFailed');
  }
  return startVisit(ctx, { email, code, lifetime: UNVERIFIED_LIFETIME });
}

/** Gives a new token, so that a cookie planted before the code is worth nothing after it. */
export async function verifyCode(outer, visit, code) {
  const isFresh = outer.clock() < visit.createdAt + CODE.minutes * MINUTE;
  const spent = isFresh && (await spendCodeTry(outer.db, visit.tokenHash, CODE.tries));
  if (!spent) throw new Refusal('codeExpired');

  if (hashOfCode(outer, visit.tokenHash, code) !== visit.codeHash) {
    throw new Refusal('wrongCode', { triesLeft: CODE.tries - spent.codeTries });
  }
  return inTransaction(outer, async (ctx) => {
    if (!(await endVisit(ctx, visit))) throw new Refusal('codeExpired');
    return startVisit(ctx, { email: visit.email, lifetime: SIGNED_IN_MINUTES * MINUTE });
  });
}
