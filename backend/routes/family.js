import { point } from '../../rules/fields.js';
import { childInput } from '../../rules/inputs.js';
import * as replies from '../http/replies.js';
import { addChild } from '../services/children.js';
import { ownFamily } from '../services/families.js';
import { setHome } from '../services/homes.js';

export async function familyRoutes(app) {
  app.get('/family', { schema: { response: { 200: replies.ownFamily } } }, ownFamily);

  app.post(
    '/children',
    { schema: { body: childInput, response: { 201: replies.child } } },
    (ctx, { body }) => addChild(ctx, body),
  );

  app.put(
    '/home',
    { schema: { body: point, response: { 200: replies.publicPoint } } },
    (ctx, { body }) => setHome(ctx, body),
  );
}
