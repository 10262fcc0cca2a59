import { phaseOf } from '@hereabouts/domain/bookingStates';
import { BookingPeople } from '../../component/booking/BookingPeople';
import { BookingStanding } from '../../component/booking/BookingStanding';
import { BookingSummary } from '../../component/booking/BookingSummary';
import { DeclineButton } from '../../component/booking/DeclineButton';
import { OwnerActions } from '../../component/booking/OwnerActions';
import { PolicyNotes } from '../../component/booking/PolicyNotes';
import { Rescues } from '../../component/booking/Rescues';
import { SpotOnPlan } from '../../component/booking/SpotOnPlan';
import { Loaded } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { useAccount } from '../../hooks/useAccount';
import { useBooking } from '../../hooks/useBookings';
import { useNow } from '../../hooks/useNow';

function Details({ booking }) {
  const { user } = useAccount();
  const isOwn = booking.ownerId === user.id;
  const stands = phaseOf(booking, useNow()) !== 'over';
  return (
    <>
      <BookingSummary booking={booking} />
      <BookingStanding booking={booking} />
      {isOwn && <Rescues booking={booking} />}
      <BookingPeople booking={booking} />
      {stands && <SpotOnPlan siteId={booking.siteId} space={booking.space} />}
      {isOwn && <OwnerActions booking={booking} />}
      {booking.attendeeIds.includes(user.id) && <DeclineButton booking={booking} />}
      {stands && <PolicyNotes siteId={booking.siteId} space={booking.space} />}
    </>
  );
}

export default function ViewBookingScreen({ route }) {
  return (
    <Screen back title="Booking">
      <ScrollBody>
        <Loaded query={useBooking(route.params.id)}>
          {(booking) => <Details booking={booking} />}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
