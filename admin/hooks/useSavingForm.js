import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * A form, checked by `schema`, whose `submit` goes to the mutation `save`. A refusal shows under
 * the field that it names, or else is the form's `failure`.
 */
export function useSavingForm({ schema, save, onSaved, ...options }) {
  const form = useForm({ resolver: zodResolver(schema), ...options });
  const fieldErrors = (error) =>
    Object.entries(error.fields ?? {}).filter(([name]) => name in form.getValues());

  const submit = form.handleSubmit((fields) => {
    if (save.isPending) return;
    save.mutate(fields, {
      onSuccess: (saved) => saved !== null && onSaved?.(),
      onError: (error) =>
        fieldErrors(error).forEach(([name, message]) => form.setError(name, { message })),
    });
  });
  const failure = save.error && fieldErrors(save.error).length === 0 ? save.error.message : null;
  return { ...form, submit, failure };
}

/** What a form changed. Sending only that cannot undo another admin's edit. */
export const changedFields = (fields, before) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  );
