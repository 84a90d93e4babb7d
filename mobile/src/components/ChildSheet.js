import { AGE_BANDS, childInput } from '@books/rules/inputs';
import { useServerForm } from '../hooks/useServerForm';
import { say } from '../i18n';
import { useAddChildMutation } from '../store/server';
import { choicesOf } from '../utils/format';
import Button from './Button';
import { Choice, FormInput, TextBox } from './formInputs';
import Notice from './Notice';
import Sheet from './Sheet';

export default function ChildSheet({ onAdded, onClose }) {
  const [addChild] = useAddChildMutation();
  const form = useServerForm({
    schema: childInput,
    defaultValues: { nickname: '', ageBand: '' },
    send: addChild,
    onSaved(child) {
      onAdded?.(child.id);
      onClose();
    },
  });

  return (
    <Sheet title={say('child.add')} onClose={onClose}>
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
    </Sheet>
  );
}
