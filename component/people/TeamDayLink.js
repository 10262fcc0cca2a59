import { useNavigation } from '@react-navigation/native';
import { useTeamDaySites } from '../../hooks/useTeamDays';
import { Card } from '../common/Card';
import { InfoRow } from '../common/InfoRow';

export function TeamDayLink() {
  const navigation = useNavigation();
  if (useTeamDaySites().length === 0) return null;
  return (
    <Card onPress={() => navigation.navigate('TeamDay')}>
      <InfoRow
        icon="sparkles"
        tone="accent"
        title="Plan a team day"
        caption="Find the best day to sit together"
        chevron
      />
    </Card>
  );
}
