import { deskTakenRefusal, laterStart, offersRunningLate } from '@hereabouts/domain/rescues';
import { timeIn } from '@hereabouts/domain/time';
import { useDeskTaken, useRunningLate } from '../../hooks/useBookings';
import { useNow } from '../../hooks/useNow';
import { Callout } from '../common/Callout';
import { MenuCard, MenuRow } from '../common/MenuCard';

/** It acts at once, so its caption says what will happen. */
const RescueRow = (row) => <MenuRow needsConnection tone="warning" chevron={false} {...row} />;

/** One-tap help for a booking's owner on a bad morning. Most of the time it shows nothing. */
export function Rescues({ booking }) {
  const now = useNow();
  const late = useRunningLate();
  const taken = useDeskTaken();
  const mayBeLate = offersRunningLate(booking, now);
  const mayBeTaken = !deskTakenRefusal(booking, now);
  if (!mayBeLate && !mayBeTaken) return null;
  return (
    <>
      <MenuCard>
        {mayBeLate && (
          <RescueRow
            title="Running late"
            caption={`Start at ${timeIn(laterStart(booking), booking.site.timezone)} instead`}
            icon="walk-outline"
            busy={late.isPending}
            onPress={() => late.mutate(booking)}
          />
        )}
        {mayBeTaken && (
          <RescueRow
            title="Someone's at my desk"
            caption="Move to the nearest free desk like it"
            icon="people-outline"
            busy={taken.isPending}
            onPress={() => taken.mutate(booking)}
          />
        )}
      </MenuCard>
      <Callout message={taken.error?.message} />
    </>
  );
}
