import { zodResolver } from '@hookform/resolvers/zod';
import { createContext, useContext } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../component/common/Button';
import { Callout } from '../../../component/common/Callout';
import { Dialog } from '../../../component/common/Dialog';
import { Field } from '../../../component/common/Field';
import { Row } from '../../../component/common/Layout';
import { DISCARD_QUESTION } from '../../../component/common/Sheet';
import { TextBox } from '../../../component/common/TextBox';
import { useConfirm } from '../../../context/ConfirmContext';

const DialogForm = createContext(null);

/** A text field of the FormDialog around it. Enter saves the form. */
export function TextField(props) {
  const { control, submit } = useContext(DialogForm);
  return (
    <Field
      titled
      control={control}
      as={TextBox}
      blurOnSubmit={false}
      onSubmitEditing={props.multiline ? undefined : submit}
      {...props}
    />
  );
}

/**
 * A form that starts from `values`, is checked by `schema` and goes to the mutation `save`. It
 * closes once saved, and asks before it drops changes. `children` may be a function of the form.
 */
export function FormDialog({
  title,
  schema,
  values,
  save,
  submitLabel = 'Save',
  width = 500,
  onClose,
  children,
}) {
  const confirm = useConfirm();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: values });
  const { isDirty } = form.formState;
  const fieldErrors = (error) =>
    Object.entries(error.fields ?? {}).filter(([name]) => name in values);

  const submit = form.handleSubmit((fields) => {
    if (save.isPending) return;
    save.mutate(fields, {
      onSuccess: (saved) => saved !== null && onClose(),
      onError: (error) =>
        fieldErrors(error).forEach(([name, message]) => form.setError(name, { message })),
    });
  });

  async function requestClose() {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) onClose();
  }

  const footer = (
    <>
      {save.error && fieldErrors(save.error).length === 0 && (
        <Callout message={save.error.message} />
      )}
      <Row gap={8} justify="flex-end">
        <Button label="Cancel" kind="quiet" compact onPress={requestClose} />
        <Button label={submitLabel} compact busy={save.isPending} onPress={submit} />
      </Row>
    </>
  );

  return (
    <Dialog title={title} width={width} footer={footer} onClose={requestClose}>
      <DialogForm value={{ control: form.control, submit }}>
        {typeof children === 'function' ? children(form) : children}
      </DialogForm>
    </Dialog>
  );
}
