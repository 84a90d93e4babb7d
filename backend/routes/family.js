import { point } from '../../rules/fields.js';
import {
  childEditInput,
  childInput,
  childRemovalInput,
  familyInput,
  settingsInput,
} from '../../rules/inputs.js';
import * as replies from '../http/replies.js';
import { idInPath } from '../http/validation.js';
import { addChild, editChild, removeChild } from '../services/children.js';
import { ownFamily, renameFamily } from '../services/families.js';
import { deleteFamily } from '../services/familyDeletion.js';
import { setHome } from '../services/homes.js';
import { changeSettings, ownSettings } from '../services/settings.js';

export async function familyRoutes(app) {
  app.get(
    '/family',
    { schema: { summary: 'The family and its children', response: { 200: replies.ownFamily } } },
    ownFamily,
  );

  app.patch(
    '/family',
    {
      schema: {
        summary: 'Rename the family',
        body: familyInput,
        response: { 200: replies.ownFamily },
      },
    },
    (ctx, { body }) => renameFamily(ctx, body),
  );

  app.delete(
    '/family',
    {
      schema: { summary: 'Erase the family and all its data', response: { 204: replies.nothing } },
    },
    deleteFamily,
  );

  app.post(
    '/children',
    { schema: { summary: 'Add a child', body: childInput, response: { 201: replies.child } } },
    (ctx, { body }) => addChild(ctx, body),
  );

  app.patch(
    '/children/:id',
    {
      schema: {
        summary: 'Edit a child',
        params: idInPath,
        body: childEditInput,
        response: { 200: replies.child },
      },
    },
    (ctx, { params, body }) => editChild(ctx, params.id, body),
  );

  app.delete(
    '/children/:id',
    {
      schema: {
        summary: 'Remove a child, and pass any books to a sibling',
        params: idInPath,
        querystring: childRemovalInput,
        response: { 204: replies.nothing },
      },
    },
    (ctx, { params, query }) => removeChild(ctx, params.id, query.booksTo),
  );

  app.get(
    '/settings',
    { schema: { summary: 'The family’s settings', response: { 200: replies.settings } } },
    ownSettings,
  );

  app.patch(
    '/settings',
    {
      schema: {
        summary: 'Change settings',
        body: settingsInput,
        response: { 200: replies.settings },
      },
    },
    (ctx, { body }) => changeSettings(ctx, body),
  );

  app.put(
    '/home',
    {
      schema: {
        summary: 'Set the home, and get the pin that neighbours see',
        body: point,
        response: { 200: replies.publicPoint },
      },
    },
    (ctx, { body }) => setHome(ctx, body),
  );
}
