import { placeQueryInput, shelfFilterInput } from '../../rules/inputs.js';
import * as replies from '../http/replies.js';
import { idInPath } from '../http/validation.js';
import { neighbourhoodMap, neighbourShelf } from '../services/neighbours.js';
import { searchPlaces } from '../places/search.js';

export async function neighbourRoutes(app) {
  // A POST keeps the search out of addresses and logs. It changes nothing, so no reply is kept.
  app.post(
    '/places/search',
    {
      config: { replayable: false },
      schema: {
        summary: 'Find a town or district',
        body: placeQueryInput,
        response: { 200: replies.places },
      },
    },
    (_ctx, { body }) => ({ places: searchPlaces(body.query) }),
  );

  app.get(
    '/map/tiles',
    { schema: { summary: 'Where the web map gets its tiles', response: { 200: replies.tiles } } },
    ({ config }) => ({
      url: config.mapTileUrl ?? null,
      credit: config.mapTileCredit ?? null,
    }),
  );

  app.get(
    '/map',
    {
      schema: {
        summary: 'Families within 2 km, nearest first',
        querystring: shelfFilterInput,
        response: { 200: replies.map },
      },
      serializerCompiler: () => replies.mapAsJson,
    },
    (ctx, { query }) => neighbourhoodMap(ctx, query),
  );

  app.get(
    '/families/:id/books',
    {
      schema: {
        summary: 'A neighbour’s books',
        params: idInPath,
        response: { 200: replies.neighbourShelf },
      },
    },
    (ctx, { params }) => neighbourShelf(ctx, params.id),
  );
}
