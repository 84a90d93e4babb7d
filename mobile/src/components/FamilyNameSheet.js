import { familyInput } from '@books/rules/inputs';
import { useServerForm } from '../hooks/useServerForm';
import { say } from '../i18n';
import { useRenameFamilyMutation } from '../store/server';
import Button from './Button';
import { FormInput, TextBox } from './formInputs';
import Notice from './Notice';
import Sheet from './Sheet';

export default function FamilyNameSheet({ displayName, onClose }) {
  const [send] = useRenameFamilyMutation();
  const form = useServerForm({
    schema: familyInput,
    defaultValues: { displayName },
    send,
    onSaved: onClose,
  });

  return (
    <Sheet title={say('family.rename')} onClose={onClose}>
      <Notice text={form.problem} />
      <FormInput
        as={TextBox}
        form={form}
        name="displayName"
        label={say('family.name')}
        hint={say('family.nameHint')}
      />
      <Button label={say('family.saveName')} busy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}
