import { deviceInput, keyInput, refreshInput } from '../../rules/inputs.js';
import { signInLimit } from '../http/rateLimits.js';
import * as replies from '../http/replies.js';
import { renewTokens } from '../services/devices.js';
import { enterKey, lockSecondsLeft } from '../services/keyEntry.js';

export async function authRoutes(app, { ctx }) {
  app.post(
    '/auth/key',
    {
      ...signInLimit,
      schema: {
        summary: 'Sign a device in with the family key',
        body: keyInput,
        response: { 200: replies.signedIn },
      },
    },
    ({ body, ip }) => enterKey(ctx, body, ip),
  );

  app.post(
    '/auth/lock',
    {
      ...signInLimit,
      schema: {
        summary: 'How long key entry stays locked for this device',
        body: deviceInput,
        response: { 200: replies.keyLock },
      },
    },
    async ({ body, ip }) => ({ retryAfterSeconds: await lockSecondsLeft(ctx, body.deviceId, ip) }),
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Swap a refresh token for new tokens',
        body: refreshInput,
        response: { 200: replies.tokens },
      },
    },
    ({ body }) => renewTokens(ctx, body),
  );
}
