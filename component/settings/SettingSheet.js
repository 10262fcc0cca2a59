import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Sheet } from '../common/Sheet';

/** Edits `values` and saves them through `change`. `children` is called with the form's control. */
export function SettingSheet({ title, schema, values, change, onClose, children }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: values,
  });
  const save = handleSubmit((fields) => change.mutate(fields, { onSuccess: onClose }));
  return (
    <Sheet eyebrow="Settings" title={title} unsaved={formState.isDirty} onClose={onClose}>
      {children(control)}
      <Callout message={change.error?.message} />
      <Button label="Save" needsConnection busy={change.isPending} onPress={save} />
    </Sheet>
  );
}
