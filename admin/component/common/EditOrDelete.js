import { IconButton } from '../../../component/common/Button';
import { Row } from '../../../component/common/Layout';

export const deleteQuestion = (name, warning) => ({
  title: `Delete ${name}?`,
  message: warning,
  confirmLabel: 'Delete',
  cancelLabel: 'Keep it',
  danger: true,
});

/** The buttons at the end of a row. `warning` says what `removal` will do. */
export function EditOrDelete({ id, name, warning, removal, onEdit }) {
  const askToDelete = () => removal.ask({ id }, deleteQuestion(name, warning));
  return (
    <Row gap={0}>
      <IconButton label={`Edit ${name}`} icon="create-outline" kind="link" onPress={onEdit} />
      <IconButton label={`Delete ${name}`} icon="trash-outline" kind="link" onPress={askToDelete} />
    </Row>
  );
}
