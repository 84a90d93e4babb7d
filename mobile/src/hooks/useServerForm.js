import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';

/** A form checked by the server's own schema. A refusal lands beside its field, and clears nothing. */
export function useServerForm({ schema, defaultValues, send, onSaved }) {
  const form = useForm({ defaultValues, resolver: valibotResolver(schema) });

  const submit = form.handleSubmit(async (values) => {
    const { data, error } = await send(values);
    if (!error) return data && onSaved(data);
    return form.setError(error.field in defaultValues ? error.field : 'root', {
      message: error.message,
    });
  });

  const { isDirty, isSubmitting, errors } = form.formState;
  return { control: form.control, submit, isDirty, isSubmitting, problem: errors.root?.message };
}
