import { identifyCaller } from '../services/devices.js';

/**
 * Makes every route in `scope` need a signed-in device. Its handler gets a context that names the
 * caller, then the request, and its result goes out under the route's one declared status.
 */
export function requireSignIn(scope, ctx) {
  scope.decorateRequest('caller', null);

  scope.addHook('onRequest', async (request) => {
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(request.headers.authorization) ?? [];
    request.caller = await identifyCaller(ctx, token);
  });

  scope.addHook('onRoute', (route) => {
    const { handler } = route;
    const status = Number(Object.keys(route.schema.response)[0]);
    route.handler = async (request, reply) => {
      const result = await handler({ ...ctx, ...request.caller }, request);
      return reply.code(status).send(status === 204 ? undefined : result);
    };
  });
}
