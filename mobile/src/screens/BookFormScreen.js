import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import BookForm from '../components/BookForm';
import { soleChildId } from '../components/ChildPicker';
import { Spinner } from '../components/Loaded';
import Page from '../components/Page';
import { useGrownUp } from '../context/grownUp';
import { say } from '../i18n';
import {
  useAddBookMutation,
  useCatalogueQuery,
  useFamilyQuery,
  useShelfQuery,
} from '../store/server';

const wordsOf = ({ title, authors, series }) => JSON.stringify([title, authors, series]);

export default function BookFormScreen({ route }) {
  const isbn = route.params?.isbn;
  const isGrownUp = useGrownUp();
  const [addBook] = useAddBookMutation();
  const lookUp = useCatalogueQuery(isbn ?? skipToken, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const family = useFamilyQuery();
  const shelf = useShelfQuery();
  const books = shelf.data?.books ?? [];
  // Books tend to be added in runs, so the newest one suggests the child and the category.
  const { category, ownerChildId = soleChildId(family.data) } = books[0] ?? {};

  // Once shown, the form stays: a retry in the background must not wipe what was typed.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && ![lookUp, family, shelf].some((query) => query.isLoading)) setIsReady(true);

  const isDuplicate = books.some((book) => book.isbn === isbn);
  const warning = isDuplicate
    ? say('bookForm.duplicate')
    : lookUp.isError && say('bookForm.notFound');

  // A child can share a book as the catalogue has it. Typed words reach neighbours, so they need a parent.
  async function send(book) {
    const isAsCatalogued = lookUp.data && wordsOf(book) === wordsOf(lookUp.data);
    return (isAsCatalogued || (await isGrownUp())) && addBook(book);
  }

  return (
    <Page title={say('bookForm.heading')}>
      {isReady ? (
        <BookForm
          initial={{ ...lookUp.data, isbn, category, ownerChildId }}
          warning={warning}
          send={send}
        />
      ) : (
        <Spinner name={say('bookForm.lookingUp')} />
      )}
    </Page>
  );
}
