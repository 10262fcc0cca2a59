import { Button } from '../../../component/common/Button';
import { Row } from '../../../component/common/Layout';
import { useRemovePlan, useUploadPlan } from '../../hooks/useFloors';
import { Hint } from '../common/Hint';
import { deleteQuestion } from '../common/EditOrDelete';

const QUESTION = deleteQuestion('this plan', 'The spaces keep their places, on the built-in plan.');

export function PlanActions({ floor }) {
  const upload = useUploadPlan(floor);
  const remove = useRemovePlan();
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
          onPress={() => remove.ask(floor.id, QUESTION)}
        />
      ) : (
        <Hint>PNG, JPEG or WebP</Hint>
      )}
    </Row>
  );
}
