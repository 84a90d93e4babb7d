import { STAND_IN_BOOKS } from './standInCatalogue.js';

const BY_ISBN = new Map(STAND_IN_BOOKS.map((book) => [book.isbn, { ...book, coverUrl: null }]));

export const lookUpIsbn = (isbn) => BY_ISBN.get(isbn);
