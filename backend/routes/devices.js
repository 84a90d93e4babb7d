import { ownKeyInput, pushTokenInput } from '../../rules/inputs.js';
import { signInLimit } from '../http/rateLimits.js';
import * as replies from '../http/replies.js';
import { pushStatus, setPushToken, signOutDevices } from '../services/devices.js';
import { confirmOwnKey } from '../services/keyEntry.js';

export async function deviceRoutes(app) {
  app.post('/auth/sign-out', { schema: { response: { 204: replies.nothing } } }, (ctx) =>
    signOutDevices(ctx, { id: ctx.deviceId }),
  );

  // Not replayable: a kept reply would roll back the failure that the lockout has to count.
  app.post(
    '/auth/confirm-key',
    {
      config: { ...signInLimit.config, replayable: false },
      schema: { body: ownKeyInput, response: { 204: replies.nothing } },
    },
    (ctx, { body, ip }) => confirmOwnKey(ctx, body.key, ip),
  );

  app.get('/device', { schema: { response: { 200: replies.pushStatus } } }, pushStatus);

  app.put(
    '/device',
    { schema: { body: pushTokenInput, response: { 204: replies.nothing } } },
    (ctx, { body }) => setPushToken(ctx, body.pushToken),
  );
}
