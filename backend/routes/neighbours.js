import { shelfFilterInput } from '../../rules/inputs.js';
import * as replies from '../http/replies.js';
import { idInPath } from '../http/validation.js';
import { neighbourhoodMap, neighbourShelf } from '../services/neighbours.js';

export async function neighbourRoutes(app) {
  app.get(
    '/map',
    { schema: { querystring: shelfFilterInput, response: { 200: replies.map } } },
    (ctx, { query }) => neighbourhoodMap(ctx, query),
  );

  app.get(
    '/families/:id/books',
    { schema: { params: idInPath, response: { 200: replies.neighbourShelf } } },
    (ctx, { params }) => neighbourShelf(ctx, params.id),
  );
}
