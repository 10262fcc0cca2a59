import { Button } from '../../../component/common/Button';
import { Row } from '../../../component/common/Layout';
import { useConfirm } from '../../../context/ConfirmContext';
import { useRemovePlan, useUploadPlan } from '../../hooks/useFloors';
import { Hint } from '../common/Hint';
import { deleteQuestion } from '../common/EditOrDelete';

const QUESTION = deleteQuestion('this plan', 'The spaces keep their places, on the built-in plan.');

export function PlanActions({ floor }) {
  const confirm = useConfirm();
  const upload = useUploadPlan(floor);
  const remove = useRemovePlan();
  const askToRemove = async () => (await confirm(QUESTION)) && remove.mutate(floor.id);
  return (
    <Row wrap gap={8}>
      <Button
        label={floor.mapImageUrl ? 'Replace plan' : 'Upload plan'}
        icon="image-outline"
        kind="quiet"
        compact
        busy={upload.isPending}
        onPress={upload.mutate}
      />
      {floor.mapImageUrl ? (
        <Button
          label="Remove plan"
          kind="link"
          compact
          busy={remove.isPending}
          onPress={askToRemove}
        />
      ) : (
        <Hint>PNG or JPEG</Hint>
      )}
    </Row>
  );
}
