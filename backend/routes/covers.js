import { anyText, record } from '../../rules/fields.js';
import { found } from '../refusal.js';

export async function coverRoutes(app, { ctx }) {
  app.get(
    '/covers/:name',
    { schema: { params: record({ name: anyText('The cover’s name', 40) }) } },
    async ({ params }, reply) => {
      const picture = found(await ctx.catalogue.cover(params.name));
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=2592000')
        .send(picture);
    },
  );
}
