import { isbn, record } from '../../rules/fields.js';
import { bookEditInput, bookInput } from '../../rules/inputs.js';
import * as replies from '../http/replies.js';
import { idInPath } from '../http/validation.js';
import { found } from '../refusal.js';
import { addBook, editBook, ownShelf, removeBook } from '../services/shelf.js';

export async function bookRoutes(app, { catalogue }) {
  async function preHandler({ body }) {
    if (body.isbn) await catalogue.refresh(body.isbn);
  }

  app.get(
    '/books',
    {
      schema: {
        summary: 'The family’s own books, newest first',
        response: { 200: replies.ownShelf },
      },
    },
    ownShelf,
  );

  app.post(
    '/books',
    {
      preHandler,
      schema: { summary: 'Add a book', body: bookInput, response: { 201: replies.ownBook } },
    },
    (ctx, { body }) => addBook(ctx, body),
  );

  app.patch(
    '/books/:id',
    {
      preHandler,
      schema: {
        summary: 'Edit, hide or show a book',
        params: idInPath,
        body: bookEditInput,
        response: { 200: replies.ownBook },
      },
    },
    (ctx, { params, body }) => editBook(ctx, params.id, body),
  );

  app.delete(
    '/books/:id',
    { schema: { summary: 'Delete a book', params: idInPath, response: { 204: replies.nothing } } },
    (ctx, { params }) => removeBook(ctx, params.id),
  );

  app.get(
    '/catalogue/:isbn',
    {
      schema: {
        summary: 'Look a book up',
        params: record({ isbn }),
        response: { 200: replies.catalogueResult },
      },
    },
    async (ctx, { params }) => found(await ctx.catalogue.lookUp(params.isbn)),
  );
}
