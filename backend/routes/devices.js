import { ownKeyInput, pushTokenInput } from '../../rules/inputs.js';
import { signInLimit } from '../http/rateLimits.js';
import * as replies from '../http/replies.js';
import { pushStatus, setPushToken, signOutDevices } from '../services/devices.js';
import { confirmOwnKey } from '../services/keyEntry.js';

export async function deviceRoutes(app) {
  app.post(
    '/auth/sign-out',
    { schema: { summary: 'Sign this device out', response: { 204: replies.nothing } } },
    (ctx) => signOutDevices(ctx, { id: ctx.deviceId }),
  );

  // Not replayable: a kept reply would roll back the failure that the lockout has to count.
  app.post(
    '/auth/confirm-key',
    {
      config: { ...signInLimit.config, replayable: false },
      schema: {
        summary: 'Check that a key is this family’s own',
        body: ownKeyInput,
        response: { 204: replies.nothing },
      },
    },
    (ctx, { body, ip }) => confirmOwnKey(ctx, body.key, ip),
  );

  app.get(
    '/device',
    {
      schema: {
        summary: 'Whether push messages reach this device',
        response: { 200: replies.pushStatus },
      },
    },
    pushStatus,
  );

  app.put(
    '/device',
    {
      schema: {
        summary: 'Set or clear this device’s push token',
        body: pushTokenInput,
        response: { 204: replies.nothing },
      },
    },
    (ctx, { body }) => setPushToken(ctx, body.pushToken),
  );
}
