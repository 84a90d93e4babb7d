import { pushTokenInput } from '../../rules/inputs.js';
import * as replies from '../http/replies.js';
import { setPushToken, signOutDevices } from '../services/devices.js';

export async function deviceRoutes(app) {
  app.post('/auth/sign-out', { schema: { response: { 204: replies.nothing } } }, (ctx) =>
    signOutDevices(ctx, { id: ctx.deviceId }),
  );

  app.put(
    '/device',
    { schema: { body: pushTokenInput, response: { 204: replies.nothing } } },
    (ctx, { body }) => setPushToken(ctx, body.pushToken),
  );
}
