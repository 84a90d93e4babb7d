import { anyText, record } from '../../rules/fields.js';
import * as replies from '../http/replies.js';
import { found } from '../refusal.js';

export async function coverRoutes(app, { ctx }) {
  app.get(
    '/covers/:name',
    {
      schema: {
        summary: 'A cover picture, at the path in a book’s coverUrl',
        params: record({ name: anyText('The cover’s name', 40) }),
        response: { 200: replies.picture },
      },
    },
    async ({ params }, reply) => {
      const picture = found(await ctx.catalogue.cover(params.name));
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=2592000')
        .send(picture);
    },
  );
}
