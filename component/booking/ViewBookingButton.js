import { spaceTitle } from '@hereabouts/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../common/Button';

export function ViewBookingButton({ id, space, kind }) {
  const navigation = useNavigation();
  return (
    <Button
      compact
      kind={kind}
      label="View"
      spoken={`View your booking of ${spaceTitle(space)}`}
      onPress={() => navigation.navigate('Booking', { id })}
    />
  );
}
