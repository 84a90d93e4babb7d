import path from 'node:path';
import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formbody from '@fastify/formbody';
import fastifyStatic from '@fastify/static';
import view from '@fastify/view';
import { Eta } from 'eta';
import { asRefusal, startRefusing } from '../http/errors.js';
import { Refusal } from '../refusal.js';
import { visitFor } from '../services/portalVisits.js';
import { formRoutes } from './forms.js';
import { pageRoutes, showCurrentStep, VISIT_COOKIE } from './pages.js';

const NO_WAY_ON = ['notFound', 'notEncrypted', 'serverFault', 'noDatabase'];

/** The parent portal: server-rendered pages that need no JavaScript. */
export async function portal(app, { ctx }) {
  const cookieOptions = {
    path: '/portal',
    httpOnly: true,
    sameSite: 'lax',
    secure: ctx.config.publicUrl?.startsWith('https:') || 'auto',
  };

  app.removeAllContentTypeParsers();
  await app.register(formbody);
  await app.register(cookie, {
    secret: ctx.secrets.digest('portal cookies'),
    parseOptions: cookieOptions,
  });
  await app.register(csrfProtection, { cookieOpts: { ...cookieOptions, signed: true } });
  await app.register(view, {
    engine: { eta: new Eta() },
    root: path.join(import.meta.dirname, 'views'),
    production: true,
  });
  app.register(fastifyStatic, {
    root: path.join(import.meta.dirname, 'assets'),
    prefix: '/assets',
  });

  app.decorateRequest('visit', null);
  app.addHook('onRequest', async (request) => {
    request.visit = await visitFor(ctx, request.cookies[VISIT_COOKIE]);
  });

  // A refused form comes back as the same step, with the reason and what was typed.
  app.setErrorHandler((error, request, reply) => {
    const refusal = asRefusal(error, ctx.log);
    startRefusing(reply, refusal);
    if (NO_WAY_ON.includes(refusal.code)) return reply.viewAsync('problem', { refusal });
    return showCurrentStep(ctx, request, reply, { refusal, typed: request.body });
  });
  app.setNotFoundHandler(() => {
    throw new Refusal('notFound');
  });

  app.register(pageRoutes, { ctx });
  app.register(formRoutes, { ctx });
}
