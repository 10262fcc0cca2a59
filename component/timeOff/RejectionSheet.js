import { MAX_REASON, rejection } from '@hereabouts/domain/schemas/timeOff';
import { timeOffDates } from '@hereabouts/domain/timeOffRules';
import { firstName } from '@hereabouts/domain/wording';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useReject } from '../../hooks/useTimeOff';
import { BoundField } from '../common/BoundField';
import { Callout } from '../common/Callout';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';
import { TextBox } from '../common/TextBox';

export function RejectionSheet({ request, onClose }) {
  const reject = useReject();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(rejection),
    defaultValues: { reason: '' },
  });
  return (
    <Sheet
      eyebrow={timeOffDates(request)}
      title="Reject this request?"
      unsaved={formState.isDirty}
      onClose={onClose}
    >
      <BoundField
        titled
        multiline
        control={control}
        name="reason"
        as={TextBox}
        label="Reason · optional"
        placeholder={`Tell ${firstName(request.person.name)} why`}
        maxLength={MAX_REASON}
      />
      <Callout message={reject.error?.message} />
      <SubmitButton
        label="Reject request"
        needsConnection
        kind="danger"
        busy={reject.isPending}
        onPress={handleSubmit(({ reason }) =>
          reject.mutate({ id: request.id, reason }, { onSuccess: onClose }),
        )}
      />
    </Sheet>
  );
}
