import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount';
import { MenuCard, MenuRow } from '../common/MenuCard';
import { Section } from '../common/Section';

export function AdminSection() {
  const { navigate } = useNavigation();
  if (useAccount().user.role !== 'admin') return null;
  return (
    <Section title="Workplace admin">
      <MenuCard>
        <MenuRow
          icon="alarm-outline"
          tone="warning"
          title="Due bookings"
          caption="Check someone in, or release their space"
          onPress={() => navigate('DueBookings')}
        />
        <MenuRow
          icon="shield-checkmark-outline"
          title="Site policies"
          caption="Capacity, booking window and grace period"
          onPress={() => navigate('SitePolicies')}
        />
      </MenuCard>
    </Section>
  );
}
