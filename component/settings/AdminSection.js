import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount';
import { MenuCard, MenuRow } from '../common/MenuCard';
import { TitledSection } from '../common/TitledSection';

export function AdminSection() {
  const { navigate } = useNavigation();
  if (useAccount().user.role !== 'admin') return null;
  return (
    <TitledSection title="Workplace admin">
      <MenuCard>
        <MenuRow
          icon="alarm-outline"
          tone="warning"
          title="Due bookings"
          caption="Check in or release for someone"
          onPress={() => navigate('DueBookings')}
        />
        <MenuRow
          icon="shield-checkmark-outline"
          title="Site policies"
          caption="Capacity and booking rules"
          onPress={() => navigate('SitePolicies')}
        />
      </MenuCard>
    </TitledSection>
  );
}
