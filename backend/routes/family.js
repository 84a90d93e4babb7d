import { point } from '../../rules/fields.js';
import { childInput, settingsInput } from '../../rules/inputs.js';
import * as replies from '../http/replies.js';
import { addChild } from '../services/children.js';
import { ownFamily } from '../services/families.js';
import { setHome } from '../services/homes.js';
import { changeSettings, ownSettings } from '../services/settings.js';

export async function familyRoutes(app) {
  app.get('/family', { schema: { response: { 200: replies.ownFamily } } }, ownFamily);

  app.post(
    '/children',
    { schema: { body: childInput, response: { 201: replies.child } } },
    (ctx, { body }) => addChild(ctx, body),
  );

  app.get('/settings', { schema: { response: { 200: replies.settings } } }, ownSettings);

  app.patch(
    '/settings',
    { schema: { body: settingsInput, response: { 200: replies.settings } } },
    (ctx, { body }) => changeSettings(ctx, body),
  );

  app.put(
    '/home',
    { schema: { body: point, response: { 200: replies.publicPoint } } },
    (ctx, { body }) => setHome(ctx, body),
  );
}
