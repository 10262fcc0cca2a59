import { IconButton } from '../../../component/common/Button';
import { Row } from '../../../component/common/Layout';
import { useConfirm } from '../../../context/ConfirmContext';

export const deleteQuestion = (name, warning) => ({
  title: `Delete ${name}?`,
  message: warning,
  confirmLabel: 'Delete',
  cancelLabel: 'Keep it',
  danger: true,
});

/** The buttons at the end of a row. `warning` says what deleting it will do. */
export function EditOrDelete({ name, warning, onEdit, onDelete }) {
  const confirm = useConfirm();

  async function askToDelete() {
    if (await confirm(deleteQuestion(name, warning))) onDelete();
  }

  return (
    <Row gap={0}>
      <IconButton label={`Edit ${name}`} icon="create-outline" kind="link" onPress={onEdit} />
      <IconButton label={`Delete ${name}`} icon="trash-outline" kind="link" onPress={askToDelete} />
    </Row>
  );
}
