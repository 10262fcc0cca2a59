import { laterStart } from '@hereabouts/domain/rescues';
import { timeIn } from '@hereabouts/domain/time';
import { useRunningLate } from '../../hooks/useBookings';
import { Button } from '../common/Button';

export function RunningLateLink({ booking }) {
  const late = useRunningLate();
  return (
    <Button
      label="Running late"
      spoken={`Running late: start at ${timeIn(laterStart(booking), booking.site.timezone)}`}
      kind="link"
      compact
      needsConnection
      disabled={late.isPending}
      onPress={() => late.mutate(booking)}
    />
  );
}
