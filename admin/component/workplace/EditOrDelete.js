import { IconButton } from '../../../component/common/Button';
import { Row } from '../../../component/common/Layout';
import { useConfirm } from '../../../context/ConfirmContext';

/** The buttons at the end of a row. `warning` says what deleting it will do. */
export function EditOrDelete({ name, warning, onEdit, onDelete }) {
  const confirm = useConfirm();

  async function askToDelete() {
    const question = {
      title: `Delete ${name}?`,
      message: warning,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      danger: true,
    };
    if (await confirm(question)) onDelete();
  }

  return (
    <Row gap={0}>
      <IconButton label={`Edit ${name}`} icon="create-outline" kind="link" onPress={onEdit} />
      <IconButton label={`Delete ${name}`} icon="trash-outline" kind="link" onPress={askToDelete} />
    </Row>
  );
}
