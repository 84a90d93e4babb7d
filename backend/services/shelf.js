import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../rules/limits.js';
import {
  booksOf,
  countBooks,
  deleteBook,
  findBook,
  insertBook,
  lockBook,
  updateBook,
} from '../models/books.js';
import { lockChild } from '../models/children.js';
import { lockFamily } from '../models/families.js';
import { drawPins } from '../models/pins.js';
import { found, Refusal } from '../refusal.js';
import { inTransaction } from '../transaction.js';
import { cancelDraftsOf } from './loans.js';
import { refuseUnfitText } from './publicText.js';

export const ownShelf = async ({ db, familyId }) => ({ books: await booksOf(db, familyId) });

export function addBook(outer, details) {
  const catalogued = outer.catalogue.recall(details.isbn);
  refuseUnfitText(details, catalogued);

  return inTransaction(outer, async ({ db, clock, familyId }) => {
    await lockFamily(db, familyId);
    found(await lockChild(db, familyId, details.ownerChildId));
    if ((await countBooks(db, { familyId })) >= LIMITS.booksPerFamily)
      throw new Refusal('shelfFull');

    const id = randomUUID();
    const coverUrl = catalogued?.coverUrl;
    await insertBook(db, {
      ...details,
      id,
      familyId,
      coverUrl,
      status: 'available',
      createdAt: clock(),
    });
    const added = await findBook(db, id);
    await drawPins(db, [familyId], [added]);
    return added;
  });
}

async function lockOwnBook({ db, familyId }, id) {
  // A first home may be on its way, and its pin must count this change.
  await lockFamily(db, familyId);
  const book = await lockBook(db, id);
  return found(book?.familyId === familyId && book);
}

export const editBook = (outer, id, edits) =>
  inTransaction(outer, async (ctx) => {
    const book = await lockOwnBook(ctx, id);
    const isChanged = (field) => field in edits && edits[field] !== book[field];
    if (book.held && (isChanged('isbn') || isChanged('status'))) throw new Refusal('bookHeld');
    if (isChanged('ownerChildId')) found(await lockChild(ctx.db, ctx.familyId, edits.ownerChildId));

    // Text that is on the book already has passed, perhaps as the catalogue's own.
    refuseUnfitText(edits, book);
    const coverUrl = isChanged('isbn')
      ? (ctx.catalogue.recall(edits.isbn)?.coverUrl ?? null)
      : book.coverUrl;
    await updateBook(ctx.db, id, { ...edits, coverUrl });
    const edited = await findBook(ctx.db, id);
    await drawPins(ctx.db, [ctx.familyId], [book, edited]);
    return edited;
  });

export const removeBook = (outer, id) =>
  inTransaction(outer, async (ctx) => {
    const book = await lockOwnBook(ctx, id);
    if (book.held) throw new Refusal('bookHeldNotDeleted');
    await cancelDraftsOf(ctx, id);
    await deleteBook(ctx.db, id);
    await drawPins(ctx.db, [ctx.familyId], [book]);
  });
