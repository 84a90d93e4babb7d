import { useController } from 'react-hook-form';
import Chips from './Chips';
import Field from './Field';
import Labelled from './Labelled';

/** Binds `Input`, which takes value, onChange and problem, to one field of a form. */
export function FormInput({ as: Input, form, name, ...input }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  // A fault in one item of a list is reported under that item's index.
  const [fault] = [fieldState.error].flat().filter(Boolean);
  return <Input ref={ref} value={value} onChange={onChange} problem={fault?.message} {...input} />;
}

export function TextBox({ onChange, ...field }) {
  return <Field onChangeText={onChange} {...field} />;
}

export function Choice({ label, problem, choices, value, onChange, inOneRow }) {
  return (
    <Labelled label={label} problem={problem}>
      <Chips name={label} choices={choices} value={value} onChange={onChange} inOneRow={inOneRow} />
    </Labelled>
  );
}
