import { effectiveStart, isBlock, takesAttendees } from '@hereabouts/domain/bookingRules';
import { dateIn } from '@hereabouts/domain/time';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { AttendeeList } from '../../component/booking/AttendeeList';
import { AttendeeSheet } from '../../component/booking/AttendeeSheet';
import { BookingSummary } from '../../component/booking/BookingSummary';
import { PolicyNotes } from '../../component/booking/PolicyNotes';
import { SpotOnPlan } from '../../component/booking/SpotOnPlan';
import { Button } from '../../component/common/Button';
import { Callout } from '../../component/common/Callout';
import { PendingScreen } from '../../component/common/PendingScreen';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { WaitlistOffer } from '../../component/waitlist/WaitlistOffer';
import { useSite } from '../../hooks/useAccount';
import { useCreateBooking } from '../../hooks/useBookings';
import { useDraftAttendees } from '../../hooks/useDraftAttendees';
import { useNow } from '../../hooks/useNow';
import { useSpace } from '../../hooks/useSpaces';

const TITLE = 'New booking';
const ABOUT_OWN_BOOKINGS = ['second_desk', 'booking_limit'];

function Draft({ draft, space, site }) {
  const navigation = useNavigation();
  // One id for every try, so that a retry after a timeout finds its own booking.
  const [id] = useState(() => randomUUID());
  const [picking, setPicking] = useState(false);
  const now = useNow();
  const create = useCreateBooking();
  const date = dateIn(draft.startAt, site.timezone);
  const { attendees, note, isPending, choose } = useDraftAttendees(space, date);
  const startAt =
    new Date(draft.endAt) > now ? effectiveStart(new Date(draft.startAt), now) : draft.startAt;

  function bookWith(people) {
    choose(people);
    create.mutate(
      { ...draft, id, attendeeIds: people.map((person) => person.id) },
      { onSuccess: (made) => made && navigation.replace('Booking', { id }) },
    );
  }

  // The draft stays underneath, to be confirmed once what stood in its way is gone.
  function leaveToMend(screen, params) {
    create.reset();
    navigation.push(screen, params);
  }

  function nextStep({ code, attendeeIds }) {
    if (code === 'just_taken') return { label: "See what's free", onPress: navigation.goBack };
    if (code === 'day_off' && !attendeeIds)
      return { label: 'See your time off', onPress: () => leaveToMend('TimeOff', { date }) };
    if (ABOUT_OWN_BOOKINGS.includes(code) && !attendeeIds)
      return { label: 'See your bookings', onPress: () => leaveToMend('Bookings') };
    const able = attendees.filter((person) => !attendeeIds?.includes(person.id));
    return {
      label: attendeeIds ? 'Book without them' : 'Confirm booking',
      needsConnection: true,
      onPress: () => bookWith(able),
    };
  }

  function saveAttendees(people) {
    choose(people);
    create.reset();
    setPicking(false);
  }

  const footer = (
    <>
      <Callout message={create.error?.message} />
      {create.error?.code === 'site_full' && !isBlock(space) && (
        <WaitlistOffer siteId={site.id} range={draft} forPlace={space.type !== 'desk'} />
      )}
      <Button busy={create.isPending || isPending} {...nextStep(create.error ?? {})} />
    </>
  );

  return (
    <Screen back title={TITLE} footer={footer}>
      <ScrollBody>
        <BookingSummary booking={{ ...draft, startAt, space, site }} />
        {takesAttendees(space) && (
          <AttendeeList attendees={attendees} note={note} onEdit={() => setPicking(true)} />
        )}
        <SpotOnPlan siteId={site.id} space={space} range={draft} />
        <PolicyNotes siteId={site.id} space={space} />
      </ScrollBody>
      {picking && (
        <AttendeeSheet
          attendees={attendees}
          date={date}
          seats={space.capacity}
          onSave={saveAttendees}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

export default function ConfirmBookingScreen({ route: { params: draft } }) {
  const query = useSpace(draft.spaceId, draft);
  const site = useSite(query.data?.siteId);
  if (site) return <Draft draft={draft} space={query.data} site={site} />;
  return <PendingScreen title={TITLE} query={query} />;
}
