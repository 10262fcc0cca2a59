import { BookingPeople } from '../../component/booking/BookingPeople';
import { BookingStanding } from '../../component/booking/BookingStanding';
import { BookingSummary } from '../../component/booking/BookingSummary';
import { DeclineButton } from '../../component/booking/DeclineButton';
import { OwnerActions } from '../../component/booking/OwnerActions';
import { PolicyNotes } from '../../component/booking/PolicyNotes';
import { Rescues } from '../../component/booking/Rescues';
import { Loaded } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { useAccount } from '../../hooks/useAccount';
import { useBooking } from '../../hooks/useBookings';

export default function ViewBookingScreen({ route }) {
  const { user } = useAccount();
  return (
    <Screen back title="Booking">
      <ScrollBody>
        <Loaded query={useBooking(route.params.id)}>
          {(booking) => (
            <>
              <BookingSummary booking={booking} />
              <BookingStanding booking={booking} />
              {booking.ownerId === user.id && <Rescues booking={booking} />}
              <BookingPeople booking={booking} />
              {booking.ownerId === user.id && <OwnerActions booking={booking} />}
              {booking.attendeeIds.includes(user.id) && <DeclineButton booking={booking} />}
              <PolicyNotes siteId={booking.siteId} space={booking.space} />
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
