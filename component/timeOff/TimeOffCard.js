import { isStanding, timeOffDates, timeOffLength } from '@hereabouts/domain/timeOffRules';
import { dotted } from '@hereabouts/domain/wording';
import { TIME_OFF_STATE, TIME_OFF_TYPE } from '../../constants/timeOff';
import { useConfirm } from '../../context/ConfirmContext';
import { useCancelTimeOff } from '../../hooks/useTimeOff';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { InfoRow } from '../common/InfoRow';
import { RequestStanding } from './RequestStanding';

export function TimeOffCard({ request, leadName, today }) {
  const confirm = useConfirm();
  const cancel = useCancelTimeOff();
  const { label, icon } = TIME_OFF_TYPE[request.type];
  const { tone } = TIME_OFF_STATE[request.state];
  const dates = timeOffDates(request, today);
  const decider = request.decidedByName && `By ${request.decidedByName}`;
  const details = {
    pending: `Waiting for ${leadName ?? 'an admin'}`,
    approved: decider,
    rejected: decider,
  };

  async function askToCancel() {
    const agreed = await confirm({
      title: 'Cancel this time off?',
      message:
        "Each day goes back to what you had planned. Bookings that it cancelled don't come back.",
      lines: [dotted(label, dates)],
      confirmLabel: 'Cancel time off',
      cancelLabel: 'Keep time off',
      danger: true,
    });
    if (agreed) cancel.mutate(request);
  }

  return (
    <Card
      edge={tone}
      stacks
      action={
        isStanding(request) && (
          <Button
            label="Cancel"
            needsConnection
            spoken={`Cancel ${dates}`}
            kind="link"
            compact
            busy={cancel.isPending}
            onPress={askToCancel}
          />
        )
      }
    >
      <InfoRow
        icon={icon}
        tone={tone}
        title={dates}
        caption={dotted(label, timeOffLength(request))}
      />
      <RequestStanding request={request} detail={details[request.state]} />
    </Card>
  );
}
