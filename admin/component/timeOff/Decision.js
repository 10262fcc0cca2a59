import { MAX_REASON, rejection } from '@hereabouts/domain/schemas/timeOff';
import { timeOffDates } from '@hereabouts/domain/timeOffRules';
import { dotted, firstName } from '@hereabouts/domain/wording';
import { AppText } from '../../../component/common/AppText';
import { Button } from '../../../component/common/Button';
import { useApprove, useReject } from '../../../hooks/useTimeOff';
import { TextField } from '../common/Field';
import { FormDialog } from '../common/FormDialog';

export function DecisionButtons({ request, onReject }) {
  const approve = useApprove();
  const decide = (label, props) => (
    <Button
      label={label}
      spoken={`${label} ${request.person.name}, ${timeOffDates(request)}`}
      compact
      {...props}
    />
  );
  return (
    <>
      {decide('Reject', {
        kind: 'quiet',
        disabled: approve.isPending,
        onPress: () => onReject(request),
      })}
      {decide('Approve', { busy: approve.isPending, onPress: () => approve.mutate(request) })}
    </>
  );
}

export function RejectionDialog({ request, onClose }) {
  const reject = useReject();
  const { id, person } = request;
  const save = { ...reject, mutate: (fields, then) => reject.mutate({ id, ...fields }, then) };
  return (
    <FormDialog
      title="Reject this request?"
      schema={rejection}
      values={{ reason: '' }}
      save={save}
      submitLabel="Reject request"
      onClose={onClose}
    >
      <AppText color="textSoft">{dotted(person.name, timeOffDates(request))}</AppText>
      <TextField
        name="reason"
        label="Reason"
        placeholder={`Optional. Tell ${firstName(person.name)} why`}
        maxLength={MAX_REASON}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
