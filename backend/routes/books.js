import { isbn, record } from '../../rules/fields.js';
import { bookInput } from '../../rules/inputs.js';
import * as replies from '../http/replies.js';
import { found } from '../refusal.js';
import { lookUpIsbn } from '../services/catalogue.js';
import { addBook, ownShelf } from '../services/shelf.js';

export async function bookRoutes(app) {
  app.get('/books', { schema: { response: { 200: replies.ownShelf } } }, ownShelf);

  app.post(
    '/books',
    { schema: { body: bookInput, response: { 201: replies.ownBook } } },
    (ctx, { body }) => addBook(ctx, body),
  );

  app.get(
    '/catalogue/:isbn',
    { schema: { params: record({ isbn }), response: { 200: replies.catalogueResult } } },
    (_ctx, { params }) => found(lookUpIsbn(params.isbn)),
  );
}
