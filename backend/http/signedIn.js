import { requiredLine } from '../../rules/fields.js';
import { Refusal } from '../refusal.js';
import { identifyCaller, requireDevice } from '../services/devices.js';
import { onlyOnce } from '../services/idempotency.js';
import { parseInput } from './validation.js';
import { createWriteQueue } from './writeQueue.js';

const idempotencyKey = requiredLine('The Idempotency-Key', 255);

/**
 * Makes every route in `scope` need a signed-in device. Its handler gets a context that names the
 * caller, then the request, and its result goes out under the route's one declared status. A write
 * honours Idempotency-Key unless its config says `replayable: false`.
 */
export function requireSignIn(scope, ctx) {
  const inTurn = createWriteQueue();
  scope.decorateRequest('caller', null);

  scope.addHook('onRequest', async (request) => {
    const [, token = ''] = /^Bearer +(\S+)$/i.exec(request.headers.authorization) ?? [];
    request.caller = await ctx.holdOpen(identifyCaller(ctx, token));
  });

  scope.addHook('onRoute', (route) => {
    const isWrite = !['GET', 'HEAD'].includes(route.method);
    const { handler, config: { replayable = isWrite } = {} } = route;
    route.config = { ...route.config, signedIn: true, replayable };
    const status = Number(Object.keys(route.schema.response)[0]);

    route.handler = async (request, reply) => {
      async function answer(callerCtx) {
        const result = await handler(callerCtx, request);
        return { status, body: status === 204 ? null : reply.code(status).serialize(result) };
      }

      const callerCtx = { ...ctx, ...request.caller };
      const key = replayable ? request.headers['idempotency-key'] : undefined;
      const work = () =>
        key === undefined
          ? answer(callerCtx)
          : onlyOnce(
              callerCtx,
              parseInput(idempotencyKey, key),
              [request.method, request.url, request.body],
              answer,
            );
      const answering = isWrite ? inTurn(callerCtx.familyId, work) : work();
      // A caller who hangs up leaves no connection for a stopping server to wait for.
      const answered = await ctx.holdOpen(answering).catch(async (error) => {
        // Another device may have deleted the family under this call, which is no fault.
        if (!(error instanceof Refusal)) await requireDevice(ctx, callerCtx.deviceId);
        throw error;
      });
      reply.code(answered.status);
      return answered.body === null
        ? reply.send()
        : reply.type('application/json; charset=utf-8').send(answered.body);
    };
  });
}
