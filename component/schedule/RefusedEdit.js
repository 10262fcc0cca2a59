import { longDate } from '@hereabouts/domain/wording';
import { usePlanQueue, useQueuedEdits } from '../../context/PlanQueueContext';
import { showFailure } from '../../utils/toast';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

export function RefusedEdit({ entry: { edit, refusal }, onDismissed }) {
  const queue = usePlanQueue();
  return (
    <Callout
      message={`${longDate(edit.date)} wasn't saved: ${refusal.message}`}
      action={
        <Button
          label="Discard"
          spoken={`Discard your change to ${longDate(edit.date)}`}
          kind="link"
          compact
          onPress={() => queue.dismissRefusal(edit.date).then(onDismissed, showFailure)}
        />
      }
    />
  );
}

/** A refusal can come days after its edit, and for a week that the person is not looking at. */
export const RefusedEdits = () =>
  useQueuedEdits()
    .filter(({ refusal }) => refusal)
    .map((entry) => <RefusedEdit key={entry.id} entry={entry} />);
