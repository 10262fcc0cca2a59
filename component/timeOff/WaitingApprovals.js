import { counted } from '@hereabouts/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { useWaitingCount } from '../../hooks/useTimeOff';
import { Card } from '../common/Card';
import { InfoRow } from '../common/InfoRow';

/** Shows only while someone's time off waits for this person. */
export function WaitingApprovals() {
  const navigation = useNavigation();
  const waiting = useWaitingCount();
  if (waiting === 0) return null;
  const title = `${counted(waiting, 'request')} for time off`;
  return (
    <Card edge="warning" onPress={() => navigation.navigate('Approvals')}>
      <InfoRow
        icon="hourglass-outline"
        tone="warning"
        title={title}
        caption="Waiting for your answer"
        chevron
      />
    </Card>
  );
}
