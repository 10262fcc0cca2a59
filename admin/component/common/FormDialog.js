import { Button } from '../../../component/common/Button';
import { Callout } from '../../../component/common/Callout';
import { Dialog } from '../../../component/common/Dialog';
import { Row } from '../../../component/common/Layout';
import { DISCARD_QUESTION } from '../../../constants/discardQuestion';
import { useConfirm } from '../../../context/ConfirmContext';
import { useSavingForm } from '../../hooks/useSavingForm';
import { FormScope } from './Field';
import { LeaveGuard } from './LeaveGuard';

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
  cancelLabel = 'Cancel',
  width = 500,
  onClose,
  children,
}) {
  const confirm = useConfirm();
  const form = useSavingForm({ schema, save, onSaved: onClose, defaultValues: values });
  const { isDirty } = form.formState;

  async function requestClose() {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) onClose();
  }

  const footer = (
    <>
      <Callout message={form.failure} />
      <Row gap={8} justify="flex-end">
        <Button label={cancelLabel} kind="quiet" compact onPress={requestClose} />
        <Button label={submitLabel} compact busy={save.isPending} onPress={form.submit} />
      </Row>
    </>
  );

  return (
    <Dialog title={title} width={width} footer={footer} onClose={requestClose}>
      <FormScope value={form}>
        {typeof children === 'function' ? children(form) : children}
      </FormScope>
      {/* A save may itself lead to another page. */}
      <LeaveGuard unsaved={isDirty && !save.isPending} />
    </Dialog>
  );
}
