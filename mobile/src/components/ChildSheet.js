import { useState } from 'react';
import { AGE_BANDS, childInput } from '@books/rules/inputs';
import { useServerForm } from '../hooks/useServerForm';
import { say } from '../i18n';
import {
  useAddChildMutation,
  useEditChildMutation,
  useFamilyQuery,
  useRemoveChildMutation,
  useShelfQuery,
} from '../store/server';
import { choicesOf } from '../utils/format';
import Button from './Button';
import { Choice, FormInput, TextBox } from './formInputs';
import Notice from './Notice';
import Sheet from './Sheet';
import Words from './Words';

function Removal({ child, onRemoved }) {
  const [removeChild, { error, isLoading }] = useRemoveChildMutation();
  const [booksTo, setBooksTo] = useState();
  const siblings = useFamilyQuery().data?.children.filter(({ id }) => id !== child.id) ?? [];
  const hasBooks = useShelfQuery().data?.books.some((book) => book.ownerChildId === child.id);

  async function remove() {
    if (!(await removeChild({ id: child.id, booksTo })).error) onRemoved();
  }

  return (
    <>
      <Words kind="strong">{say('child.removeText', child)}</Words>
      {hasBooks && siblings.length > 0 && (
        <Choice
          label={say('child.booksTo')}
          choices={siblings.map(({ id, nickname }) => ({ value: id, label: nickname }))}
          value={booksTo}
          onChange={setBooksTo}
        />
      )}
      <Notice text={error?.message} />
      <Button kind="danger" label={say('child.removeYes')} busy={isLoading} onPress={remove} />
    </>
  );
}

/** Adds a child, or with `child` edits or removes one. */
export default function ChildSheet({ child, onAdded, onClose }) {
  const [addChild] = useAddChildMutation();
  const [editChild] = useEditChildMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useServerForm({
    schema: childInput,
    defaultValues: { nickname: child?.nickname ?? '', ageBand: child?.ageBand ?? '' },
    send: (profile) => (child ? editChild({ id: child.id, ...profile }) : addChild(profile)),
    onSaved({ id }) {
      onAdded?.(id);
      onClose();
    },
  });

  return (
    <Sheet title={child?.nickname ?? say('child.add')} onClose={onClose}>
      {isRemoving ? (
        <Removal child={child} onRemoved={onClose} />
      ) : (
        <>
          <Notice text={form.problem} />
          <FormInput
            as={TextBox}
            form={form}
            name="nickname"
            label={say('child.nickname')}
            hint={say('child.private')}
          />
          <FormInput
            as={Choice}
            form={form}
            name="ageBand"
            label={say('child.age')}
            choices={choicesOf('age', AGE_BANDS)}
          />
          <Button label={say('child.save')} busy={form.isSubmitting} onPress={form.submit} />
          {child && (
            <Button kind="quiet" label={say('child.remove')} onPress={() => setIsRemoving(true)} />
          )}
        </>
      )}
    </Sheet>
  );
}
