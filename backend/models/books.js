import { HOLDING_STATES } from '../../rules/loans.js';
import { foldText } from '../../rules/text.js';
import { countRows, lockRow } from './rows.js';

export function bookRow({ authors, series, ...book }) {
  if (authors !== undefined) book.authors = JSON.stringify(authors);
  if (series === undefined) return book;
  return { ...book, series, seriesFolded: series && foldText(series) };
}

// In place, since copying takes a tenth of the time that a large shelf needs.
function fromRow(row) {
  row.authors = JSON.parse(row.authors);
  row.createdAt = new Date(row.createdAt);
  row.reserved = row.status === 'available' && Boolean(row.held);
  return row;
}

const booksWithHolds = (db) =>
  db
    .selectFrom('books')
    .selectAll()
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('loans')
          .select('loans.bookId')
          .whereRef('loans.bookId', '=', 'books.id')
          .where('loans.state', 'in', HOLDING_STATES),
      ).as('held'),
    );

export const insertBook = (db, book) => db.insertInto('books').values(bookRow(book)).execute();

export const updateBook = (db, id, changes) =>
  db.updateTable('books').set(bookRow(changes)).where('id', '=', id).execute();

export const findBook = async (db, id) =>
  (await booksWithHolds(db).where('id', '=', id).execute()).map(fromRow)[0];

/** Every change to a book or to one of its loans starts here, so they happen one at a time. */
export async function lockBook(db, id) {
  // Read afresh: an update that had to wait sees other tables as they were before the wait.
  return (await lockRow(db, 'books', { id })) && findBook(db, id);
}

export async function booksOf(db, familyId) {
  const rows = await booksWithHolds(db)
    .where('familyId', '=', familyId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(fromRow);
}

export const countBooks = (db, match) =>
  countRows(db.selectFrom('books').where((book) => book.and(match)));

export const deleteBook = (db, id) => db.deleteFrom('books').where('id', '=', id).execute();

export const deleteBooksOf = (db, familyId) =>
  db.deleteFrom('books').where('familyId', '=', familyId).execute();

export const passBooksOn = (db, fromChildId, ownerChildId) =>
  db.updateTable('books').set({ ownerChildId }).where('ownerChildId', '=', fromChildId).execute();
