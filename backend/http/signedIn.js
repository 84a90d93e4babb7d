import { requiredLine } from '../../rules/fields.js';
import { identifyCaller } from '../services/devices.js';
import { onlyOnce } from '../services/idempotency.js';
import { parseInput } from './validation.js';

const idempotencyKey = requiredLine('The Idempotency-Key', 255);

/**
 * Makes every route in `scope` need a signed-in device. Its handler gets a context that names the
 * caller, then the request, and its result goes out under the route's one declared status. A write
 * honours Idempotency-Key unless its config says `replayable: false`.
 */
export function requireSignIn(scope, ctx) {
  scope.decorateRequest('caller', null);

  scope.addHook('onRequest', async (request) => {
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(request.headers.authorization) ?? [];
    request.caller = await identifyCaller(ctx, token);
  });

  scope.addHook('onRoute', (route) => {
    const { handler, config: { replayable = !['GET', 'HEAD'].includes(route.method) } = {} } =
      route;
    const status = Number(Object.keys(route.schema.response)[0]);

    route.handler = async (request, reply) => {
      async function answer(callerCtx) {
        const result = await handler(callerCtx, request);
        return { status, body: status === 204 ? null : reply.code(status).serialize(result) };
      }

      const callerCtx = { ...ctx, ...request.caller };
      const key = replayable ? request.headers['idempotency-key'] : undefined;
      const answered = await (key === undefined
        ? answer(callerCtx)
        : onlyOnce(
            callerCtx,
            parseInput(idempotencyKey, key),
            [request.method, request.url, request.body],
            answer,
          ));
      reply.code(answered.status);
      return answered.body === null
        ? reply.send()
        : reply.type('application/json').send(answered.body);
    };
  });
}
