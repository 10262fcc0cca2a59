import { spaceTitle } from '@hereabouts/domain/wording';
import { useCheckIn } from '../../hooks/useBookings';
import { Button } from '../common/Button';

export function CheckInButton({ booking, ...look }) {
  const checkIn = useCheckIn();
  return (
    <Button
      label="Check in"
      spoken={`Check in to ${spaceTitle(booking.space)}`}
      {...look}
      needsConnection
      busy={checkIn.isPending}
      onPress={() => checkIn.mutate({ id: booking.id })}
    />
  );
}
