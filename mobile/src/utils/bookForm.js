import * as v from 'valibot';
import { bookInput } from '@books/rules/inputs';
import { say } from '../i18n';

const COMMA = /[,，、]/;
const SEMICOLON = /[;；]/;

const chosen = (sentence) => v.pipe(v.string(), v.nonEmpty(sentence));

function readVolume(typed) {
  const text = typed.normalize('NFKC').trim();
  if (!text) return null;
  return /^\d+$/.test(text) ? Number(text) : text;
}

// Semicolons win where there are any, so that "King, Jr." stays one name.
const splitAuthors = (typed) =>
  typed.split(SEMICOLON.test(typed) ? SEMICOLON : COMMA).filter((name) => name.trim());

const joinAuthors = (names = []) =>
  names.some((name) => COMMA.test(name)) ? `${names.join('; ')};` : names.join(', ');

const fromText = (read, schema) => v.pipe(v.string(), v.transform(read), schema);

/** The server's rules for a book, applied to what a form's text boxes hold. */
export const bookFormInput = v.object({
  ...bookInput.entries,
  authors: fromText(splitAuthors, bookInput.entries.authors),
  volume: fromText(readVolume, bookInput.entries.volume),
  category: v.pipe(chosen(say('bookForm.chooseCategory')), bookInput.entries.category),
  ownerChildId: chosen(say('bookForm.chooseChild')),
});

export const bookFormValues = (book) => ({
  isbn: book.isbn ?? '',
  title: book.title ?? '',
  authors: joinAuthors(book.authors),
  series: book.series ?? '',
  volume: String(book.volume ?? ''),
  category: book.category ?? '',
  ownerChildId: book.ownerChildId ?? '',
});
