import { timeOffDates, timeOffLength } from '@hereabouts/domain/timeOffRules';
import { counted, dotted } from '@hereabouts/domain/wording';
import { TIME_OFF_STATE, TIME_OFF_TYPE } from '../../constants/timeOff';
import { useApprove } from '../../hooks/useTimeOff';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Face } from '../common/Face';
import { InfoRow } from '../common/InfoRow';
import { Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { RequestStanding } from './RequestStanding';

export function ApprovalCard({ request, today, onReject }) {
  const approve = useApprove();
  const { person, state, teammatesOff } = request;
  const { label, icon } = TIME_OFF_TYPE[request.type];
  const dates = timeOffDates(request, today);
  const pending = state === 'pending';
  return (
    <Card edge={TIME_OFF_STATE[state].tone}>
      <InfoRow leading={<Face person={person} />} title={person.name} caption={dates} />
      <Row wrap gap={6}>
        <Tag icon={icon} label={dotted(label, timeOffLength(request))} />
        {pending && teammatesOff > 0 && (
          <Tag
            icon="people"
            tone="warning"
            label={`${counted(teammatesOff, 'teammate')} also off`}
          />
        )}
      </Row>
      {pending ? (
        <Row wrap gap={8}>
          <Button
            label="Reject"
            needsConnection
            spoken={`Reject ${person.name}, ${dates}`}
            kind="quiet"
            compact
            fill
            disabled={approve.isPending}
            onPress={onReject}
          />
          <Button
            label="Approve"
            needsConnection
            spoken={`Approve ${person.name}, ${dates}`}
            compact
            fill
            busy={approve.isPending}
            onPress={() => approve.mutate(request)}
          />
        </Row>
      ) : (
        <RequestStanding request={request} />
      )}
    </Card>
  );
}
