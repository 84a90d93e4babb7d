import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useRef, useState } from 'react';
import { CATEGORIES } from '@books/rules/inputs';
import Button from '../components/Button';
import ChildPicker, { soleChildId } from '../components/ChildPicker';
import { Choice, FormInput, TextBox } from '../components/formInputs';
import { Spinner } from '../components/Loaded';
import Notice from '../components/Notice';
import Page from '../components/Page';
import { PageWithAction } from '../components/PageBody';
import { announceSuccess } from '../components/Toasts';
import { useConfirm } from '../context/confirm';
import { useServerForm } from '../hooks/useServerForm';
import { say } from '../i18n';
import {
  useAddBookMutation,
  useCatalogueQuery,
  useFamilyQuery,
  useShelfQuery,
} from '../store/server';
import { bookFormInput, bookFormValues } from '../utils/bookForm';
import { choicesOf } from '../utils/format';

function BookForm({ initial, warning }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [addBook] = useAddBookMutation();
  const isSaved = useRef(false);

  const form = useServerForm({
    schema: bookFormInput,
    defaultValues: bookFormValues(initial),
    send: addBook,
    onSaved(book) {
      isSaved.current = true;
      announceSuccess(say('bookForm.saved', book));
      navigation.goBack();
    },
  });

  usePreventRemove(form.isDirty, async ({ data: { action } }) => {
    const wording = {
      title: say('discard.title'),
      consequence: say('discard.text'),
      yes: say('discard.yes'),
      no: say('discard.no'),
    };
    if (isSaved.current || (await confirm(wording))) navigation.dispatch(action);
  });

  const input = (name, as = TextBox) => ({ as, form, name, label: say(`bookForm.${name}`) });

  return (
    <PageWithAction
      action={
        <>
          <Notice text={form.problem} />
          <Button label={say('bookForm.save')} busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <Notice tone="warning" text={warning} />
      <FormInput {...input('title')} />
      <FormInput {...input('category', Choice)} choices={choicesOf('category', CATEGORIES)} />
      <FormInput {...input('ownerChildId', ChildPicker)} />
      <FormInput {...input('authors')} hint={say('bookForm.authorsHint')} />
      <FormInput {...input('series')} />
      <FormInput {...input('volume')} inputMode="numeric" />
      <FormInput {...input('isbn')} keyboardType="numbers-and-punctuation" />
    </PageWithAction>
  );
}

export default function BookFormScreen({ route }) {
  const isbn = route.params?.isbn;
  const lookUp = useCatalogueQuery(isbn ?? skipToken);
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

  return (
    <Page title={say('bookForm.heading')}>
      {isReady ? (
        <BookForm initial={{ ...lookUp.data, isbn, category, ownerChildId }} warning={warning} />
      ) : (
        <Spinner name={say('bookForm.lookingUp')} />
      )}
    </Page>
  );
}
