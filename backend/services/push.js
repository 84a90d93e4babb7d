import { APP_ID } from '../../rules/app.js';
import { SECOND } from '../../rules/time.js';
import { pushTargetsOf } from '../models/devices.js';

// gorush's numbers. Its `topic` is the bundle id on iOS, but would mean a broadcast on Android.
const PLATFORMS = { ios: { platform: 1, topic: APP_ID }, android: { platform: 2 } };

export async function pushTargets({ db, config }, familyId) {
  if (!config.pushUrl) return [];
  return (await pushTargetsOf(db, familyId)).filter((device) => PLATFORMS[device.platform]);
}

async function post(pushUrl, notifications) {
  const url = `${pushUrl.replace(/\/api\/push$/, '')}/api/push`;
  const reply = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ notifications }),
    redirect: 'error',
    signal: AbortSignal.timeout(10 * SECOND),
  });
  if (!reply.ok)
    throw Object.assign(new Error('The gateway refused'), { responseCode: reply.status });
  return reply.json();
}

/** Says whether the gateway took it for at least one of the family's phones. */
export async function pushToFamily(ctx, familyId, { title, body }, data) {
  const devices = await pushTargets(ctx, familyId);
  if (!devices.length) return false;

  const notifications = devices.map((device) => ({
    ...PLATFORMS[device.platform],
    tokens: [device.pushToken],
    title,
    message: body,
    data,
  }));
  try {
    const { logs } = await post(ctx.config.pushUrl, notifications);
    // The gateway masks tokens in its reply, so failures can be counted but not matched.
    return (logs ?? []).filter(({ type }) => type === 'failed-push').length < devices.length;
  } catch (err) {
    ctx.log.error({ err }, 'the push gateway failed');
    return false;
  }
}
