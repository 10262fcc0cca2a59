import { checkInRefusal, overRefusal, phaseOf } from '@hereabouts/domain/bookingStates';
import { timeIn } from '@hereabouts/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Row } from '../common/Layout';
import { TitledSection } from '../common/TitledSection';
import { BookedSpaceCard } from './BookedSpaceCard';
import { CheckInButton } from './CheckInButton';

/** Says where a booking stands with check-in, and offers it while it is due. */
export function BookingStanding({ booking }) {
  const navigation = useNavigation();
  const now = useNow();
  const phase = phaseOf(booking, now);
  const at = (instant) => timeIn(instant, booking.site.timezone);

  if (phase === 'over')
    return <Callout tone="neutral" message={overRefusal(booking, now).message} />;
  if (booking.ownDesk) {
    return (
      <TitledSection title="Your desk">
        <BookedSpaceCard booking={booking.ownDesk} />
      </TitledSection>
    );
  }
  if (phase === 'running')
    return <Callout tone="success" message={`Checked in at ${at(booking.checkedInAt)}.`} />;
  if (phase !== 'due') {
    return (
      <Callout
        tone={phase === 'missed' ? 'warning' : 'action'}
        icon="time"
        message={checkInRefusal(booking, now).message}
      />
    );
  }
  return (
    <>
      <Callout
        tone="warning"
        icon="time"
        message={`Check in by ${at(booking.checkInClosesAt)} to keep it.`}
      />
      <Row wrap gap={10}>
        <CheckInButton fill booking={booking} />
        <Button
          fill
          label="Scan"
          kind="soft"
          icon="scan-outline"
          needsConnection
          onPress={() => navigation.navigate('Scan', { bookingId: booking.id })}
        />
      </Row>
    </>
  );
}
