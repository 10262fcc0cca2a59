import { phaseOf } from '@hereabouts/domain/bookingStates';
import { offersRunningLate } from '@hereabouts/domain/rescues';
import { timeIn } from '@hereabouts/domain/time';
import {
  capitalise,
  counted,
  dotted,
  relativeDate,
  spaceTitle,
  timeSpan,
} from '@hereabouts/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { BOOKING_STATE } from '../../constants/booking';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { useTodayDate } from '../../hooks/useToday';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row, Stack } from '../common/Layout';
import { Tag } from '../common/Tag';
import { CheckInButton } from './CheckInButton';
import { RunningLateLink } from './RunningLateLink';

const DEADLINE = { due: 'Check in by', missed: 'Check-in closed at' };

/** On its day, a booking says when it must be checked in to. */
function CheckInTime({ booking: { site, checkInOpensAt, checkInClosesAt }, phase, isToday }) {
  const at = (instant) => timeIn(instant, site.timezone);
  if (DEADLINE[phase])
    return (
      <AppText
        variant="label"
        color="warning"
      >{`${DEADLINE[phase]} ${at(checkInClosesAt)}`}</AppText>
    );
  if (phase !== 'upcoming' || !isToday) return null;
  return (
    <AppText variant="label" color="textSoft">{`Check in from ${at(checkInOpensAt)}`}</AppText>
  );
}

export function BookedSpaceCard({ booking }) {
  const navigation = useNavigation();
  const { space, site } = booking;
  const now = useNow();
  const today = useTodayDate();
  const phase = phaseOf(booking, now);
  const mayBeLate = useAccount().user.id === booking.ownerId && offersRunningLate(booking, now);
  const hasActions = phase === 'due' || mayBeLate;
  const state = BOOKING_STATE[booking.state];
  const when = dotted(
    capitalise(relativeDate(booking.date, today)),
    timeSpan(booking, site.timezone),
  );
  const company =
    booking.attendeeIds.length > 0 && `with ${counted(booking.attendeeIds.length, 'other')}`;

  return (
    <Card
      edge={state.tone}
      stacks
      onPress={() => navigation.navigate('Booking', { id: booking.id })}
      action={
        hasActions && (
          <Stack gap={2}>
            {phase === 'due' && <CheckInButton booking={booking} compact />}
            {mayBeLate && <RunningLateLink booking={booking} />}
          </Stack>
        )
      }
    >
      <Stack gap={3}>
        <Row wrap gap={6} justify={hasActions ? 'flex-start' : 'space-between'}>
          <AppText variant="strong">{spaceTitle(space)}</AppText>
          <Tag {...state} />
        </Row>
        <AppText variant="caption" color="textSoft">
          {when}
        </AppText>
        <AppText variant="caption" color="textSoft">
          {dotted(site.name, space.floorName, company || space.zone)}
        </AppText>
        <CheckInTime booking={booking} phase={phase} isToday={booking.date === today} />
      </Stack>
    </Card>
  );
}
