import path from 'node:path';
import fastifyStatic from '@fastify/static';

const WEB_BUILD = path.join(import.meta.dirname, '../../mobile/dist/web');

const HAS_CONTENT_HASH = /[.-][\da-f]{32}\./;

export async function webAppRoutes(app) {
  await app.register(fastifyStatic, {
    root: WEB_BUILD,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  app.get('/', { prefixTrailingSlash: 'no-slash' }, (_request, reply) => reply.redirect('/app/'));

  app.get('/*', ({ params }, reply) => {
    const file = path.extname(params['*']) ? params['*'] : 'index.html';
    return reply.sendFile(
      file,
      HAS_CONTENT_HASH.test(file) ? { maxAge: '1y', immutable: true } : {},
    );
  });
}
