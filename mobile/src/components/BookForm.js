import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { CATEGORIES } from '@books/rules/inputs';
import { useConfirm } from '../context/confirm';
import { useServerForm } from '../hooks/useServerForm';
import { say } from '../i18n';
import { bookFormInput, bookFormValues } from '../utils/bookForm';
import { choicesOf } from '../utils/format';
import Button from './Button';
import ChildPicker from './ChildPicker';
import { Choice, FormInput, TextBox } from './formInputs';
import Notice from './Notice';
import { PageWithAction } from './PageBody';
import { announceSuccess } from './Toasts';

/** For adding and editing. `send` gives `{data}`, `{error}`, or nothing if the parent backed out. */
export default function BookForm({ initial, warning, send, children }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  const form = useServerForm({
    schema: bookFormInput,
    defaultValues: bookFormValues(initial),
    send,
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
      {children}
    </PageWithAction>
  );
}
