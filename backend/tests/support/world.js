import { randomUUID } from 'node:crypto';
import { buildApp } from '../../app.js';
import { readConfig } from '../../config.js';
import { openContext } from '../../context.js';
import { createLog } from '../../log.js';
import { registerFamily } from '../../services/accounts.js';
import { openMailbox } from './mailbox.js';
import { freshStorage } from './storage.js';

/**
 * The real app on a real database, with a mail server and a clock that only tests move. The
 * database is empty unless `preload(settings)` fills it.
 */
export async function openWorld({
  env = {},
  now = Date.UTC(2027, 2, 1, 9),
  postgres,
  preload,
  // Tests name other addresses as their source, with no TLS.
  allowPlainHttp = true,
} = {}) {
  const storage = await freshStorage(postgres);
  await preload?.(storage.env);
  const mailbox = await openMailbox();
  const world = {
    mailbox,
    now,
    logLines: [],
    env: { ...storage.env, SMTP_URL: mailbox.url, ...env },
  };

  async function start() {
    const log = createLog('debug', { write: (line) => world.logLines.push(line) });
    world.ctx = await openContext(readConfig(world.env), { log, clock: () => world.now });
    world.app = await buildApp(world.ctx, { allowPlainHttp });
  }

  async function stop() {
    const closing = world.app.close();
    world.app.server.closeAllConnections();
    await closing;
    await world.ctx.close();
  }

  await start();
  return Object.assign(world, {
    pass(milliseconds) {
      world.now += milliseconds;
    },

    async listen(port = 0) {
      world.url = await world.app.listen({ host: '127.0.0.1', port });
      return world.url;
    },

    async restart() {
      await stop();
      await start();
      if (world.url) await world.listen(Number(new URL(world.url).port));
    },

    async close() {
      await stop();
      await Promise.all([mailbox.close(), storage.erase()]);
    },

    /** `ip` is only the address that the app is told of: nothing is sent to it. */
    async call(method, url, { body, token, ip, headers } = {}) {
      const reply = await world.app.inject({
        method,
        url,
        payload: body,
        remoteAddress: ip,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      });
      const isJson = reply.headers['content-type']?.includes('json');
      return {
        status: reply.statusCode,
        headers: reply.headers,
        body: isJson ? reply.json() : reply.body,
      };
    },

    enterKey: (key, { deviceId = randomUUID(), platform = 'ios', pushToken, ...options } = {}) =>
      world.call('POST', '/auth/key', { body: { key, deviceId, platform, pushToken }, ...options }),

    async register(displayName = 'The Bookworms') {
      const email = `${randomUUID()}@example.org`;
      return {
        email,
        ...(await registerFamily(world.ctx, { email, displayName, verifiedBy: 'operator' })),
      };
    },
  });
}

export async function worldFor(t, options) {
  const world = await openWorld(options);
  t.after(() => world.close());
  return world;
}
