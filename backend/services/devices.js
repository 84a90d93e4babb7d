import { randomUUID, timingSafeEqual } from 'node:crypto';
import { LIMITS } from '../../rules/limits.js';
import { copiedSignInLetter, newDeviceLetter } from '../mail/letters.js';
import {
  deleteDevices,
  devicesOf,
  findDevice,
  insertDevice,
  updateDevices,
} from '../models/devices.js';
import { findAccountOfFamily } from '../models/parents.js';
import { Refusal } from '../refusal.js';
import { randomToken } from '../secrets.js';
import { inTransaction } from '../transaction.js';
import { pushTargets } from './push.js';

const REFRESH_TOKEN = /^([\da-f-]{36})\.([\w-]{43})\.[\w-]{43}$/;

// The seal proves that a token was ours, so a spent one is known without being stored, and a
// made-up one cannot sign anybody out.
const sealedToken = ({ secrets }, id, nonce) =>
  `${id}.${nonce}.${secrets.digest('refresh seal', id, nonce)}`;

const hashOf = ({ secrets }, refreshToken) => secrets.digest('refresh hash', refreshToken);

const tokensFor = (ctx, id, refreshToken) => ({
  accessToken: ctx.accessTokens.issue(id),
  refreshToken,
});

function deviceIdIn(ctx, refreshToken) {
  const [, id, nonce] = REFRESH_TOKEN.exec(refreshToken) ?? [];
  const isOurs =
    id && timingSafeEqual(Buffer.from(refreshToken), Buffer.from(sealedToken(ctx, id, nonce)));
  if (!isOurs) throw new Refusal('signedOut');
  return id;
}

export const signOutDevices = (outer, match) =>
  inTransaction(outer, async (ctx) => {
    const devices = await deleteDevices(ctx.db, match);
    // With no frame to pass on, each of the family's sockets just checks its own device.
    if (devices.length) await ctx.news.tell(ctx, devices[0].familyId);
    return devices;
  });

/** The id that a phone claims only replaces its own earlier sign-in within the same family. */
export async function bindDevice(ctx, { familyId, email }, { deviceId, platform, pushToken }) {
  const claimedIdHash = ctx.secrets.digest('claimed device', familyId, deviceId);
  const replaced = await signOutDevices(ctx, { familyId, claimedIdHash });
  const others = await devicesOf(ctx.db, familyId);
  if (others.length >= LIMITS.devicesPerFamily) throw new Refusal('tooManyDevices');

  const id = randomUUID();
  const now = ctx.clock();
  const refreshToken = sealedToken(ctx, id, randomToken());
  await insertDevice(ctx.db, {
    id,
    familyId,
    claimedIdHash,
    platform,
    pushToken,
    refreshHash: hashOf(ctx, refreshToken),
    createdAt: now,
    lastSeenAt: now,
  });
  if (!replaced.length)
    ctx.afterCommit(() => ctx.sendMail(email, newDeviceLetter(ctx.config, platform)));
  return tokensFor(ctx, id, refreshToken);
}

async function endCopiedSignIn(ctx, id) {
  const [device] = await signOutDevices(ctx, { id });
  if (!device) return;
  ctx.log.warn('a spent refresh token was used again, so its device was signed out');
  ctx.inBackground(async () => {
    const { email } = await findAccountOfFamily(ctx.db, device.familyId);
    await ctx.sendMail(email, copiedSignInLetter(ctx.config, device.platform));
  });
}

/** The successor is derived from the token and the attempt, so a retry arrives at the same one. */
export async function renewTokens(ctx, { refreshToken, attemptId }) {
  const id = deviceIdIn(ctx, refreshToken);
  const successor = sealedToken(
    ctx,
    id,
    ctx.secrets.digest('refresh successor', refreshToken, attemptId),
  );
  const refreshHash = hashOf(ctx, successor);
  await updateDevices(
    ctx.db,
    { id, refreshHash: hashOf(ctx, refreshToken) },
    { refreshHash, lastSeenAt: ctx.clock() },
  );

  const device = await findDevice(ctx.db, id);
  if (device?.refreshHash === refreshHash) return tokensFor(ctx, id, successor);
  await endCopiedSignIn(ctx, id);
  throw new Refusal('signedOut');
}

/** Asks the database on every call, so that removing a device takes effect at once. */
export async function requireDevice({ db }, id) {
  const device = await findDevice(db, id);
  if (!device) throw new Refusal('signedOut');
  return { deviceId: device.id, familyId: device.familyId };
}

export const identifyCaller = async (ctx, accessToken) =>
  requireDevice(ctx, ctx.accessTokens.deviceIdOf(accessToken));

/** Where push does not reach a phone, it schedules its own reminders. */
export async function pushStatus(ctx) {
  const { pushToken } = await findDevice(ctx.db, ctx.deviceId);
  const targets = await pushTargets(ctx, ctx.familyId);
  return { reachedByPush: targets.some((target) => target.pushToken === pushToken) };
}

export const setPushToken = ({ db, deviceId }, pushToken) =>
  updateDevices(db, { id: deviceId }, { pushToken });
