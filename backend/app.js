import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { LIMITS } from '../rules/limits.js';
import { SECOND } from '../rules/time.js';
import { limitRates } from './http/rateLimits.js';
import { refusePlainHttp } from './http/encryption.js';
import { answerWithJson } from './http/errors.js';
import { portal } from './portal/index.js';
import { Refusal } from './refusal.js';
import { apiRoutes } from './routes/index.js';
import { socketRoutes } from './routes/socket.js';
import { webAppRoutes } from './routes/webApp.js';

const tileOrigins = (template) =>
  template ? [/^[^/]+\/\/[^/]+/.exec(template)[0].replace('{s}', '*')] : [];

const contentPolicy = ({ mapTileUrl }) => ({
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // The barcode decoder is WebAssembly, and React Native for the web writes style tags.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', ...tileOrigins(mapTileUrl)],
    baseUri: ["'none'"],
    objectSrc: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
});

/** Builds the HTTP side on an open context. It neither listens nor starts timers. */
export async function buildApp(ctx, { https, allowPlainHttp = false } = {}) {
  const onError = answerWithJson(ctx.log);
  const app = Fastify({
    https,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 30 * SECOND,
    trustProxy: ctx.config.trustedProxies ?? false,
    frameworkErrors: onError,
    return503OnClosing: false,
  });

  app.setErrorHandler(onError);
  app.setNotFoundHandler(() => {
    throw new Refusal('notFound', {
      sentence: 'There is nothing at that address for that method.',
    });
  });

  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  if (!allowPlainHttp) app.addHook('onRequest', refusePlainHttp);
  // The route's pattern is logged, never its address, which can hold searches and ids.
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    ctx.log.debug({
      method,
      route: routeOptions.url,
      status: statusCode,
      ms: Math.round(elapsedTime),
    });
  });

  await app.register(helmet, { contentSecurityPolicy: contentPolicy(ctx.config) });
  await limitRates(app);

  app.get('/', (_request, reply) => reply.redirect('/portal'));
  app.register(apiRoutes, { ctx });
  app.register(socketRoutes, { ctx });
  app.register(portal, { ctx, prefix: '/portal' });
  app.register(webAppRoutes, { prefix: '/app' });
  return app;
}
