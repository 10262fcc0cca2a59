import { deskTakenRefusal, laterStart, offersRunningLate } from '@hereabouts/domain/rescues';
import { timeIn } from '@hereabouts/domain/time';
import { useDeskTaken, useRunningLate } from '../../hooks/useBookings';
import { useNow } from '../../hooks/useNow';
import { useOffline } from '../../hooks/useOffline';
import { Callout } from '../common/Callout';
import { Spinner } from '../common/Icon';
import { InfoRow } from '../common/InfoRow';
import { MenuCard } from '../common/MenuCard';
import { Touchable } from '../common/Touchable';

/** It acts at once, so its caption says what will happen. */
function RescueRow({ title, outcome, icon, busy, onPress }) {
  const offline = useOffline();
  const caption = offline ? 'Needs a connection' : outcome;
  return (
    <Touchable label={`${title}. ${caption}`} disabled={offline || busy} onPress={onPress}>
      <InfoRow
        icon={icon}
        tone="warning"
        title={title}
        caption={caption}
        trailing={busy && <Spinner />}
      />
    </Touchable>
  );
}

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
            outcome={`Start at ${timeIn(laterStart(booking), booking.site.timezone)} instead`}
            icon="walk-outline"
            busy={late.isPending}
            onPress={() => late.mutate(booking)}
          />
        )}
        {mayBeTaken && (
          <RescueRow
            title="Someone's at my desk"
            outcome="Move to the nearest free desk like it"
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
