import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../rules/limits.js';
import { booksOf, countBooks, findBook, insertBook } from '../models/books.js';
import { lockChild } from '../models/children.js';
import { lockFamily } from '../models/families.js';
import { found, Refusal } from '../refusal.js';
import { inTransaction } from '../transaction.js';
import { lookUpIsbn } from './catalogue.js';
import { refuseUnfitText } from './publicText.js';

export const ownShelf = async ({ db, familyId }) => ({ books: await booksOf(db, familyId) });

export function addBook(outer, details) {
  const catalogued = lookUpIsbn(details.isbn);
  refuseUnfitText(details, catalogued);

  return inTransaction(outer, async ({ db, clock, familyId }) => {
    await lockFamily(db, familyId);
    found(await lockChild(db, familyId, details.ownerChildId));
    if ((await countBooks(db, familyId)) >= LIMITS.booksPerFamily) throw new Refusal('shelfFull');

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
    return findBook(db, id);
  });
}
