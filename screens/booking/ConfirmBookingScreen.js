import { effectiveStart } from '@hereabouts/domain/bookingRules';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { BookingSummary } from '../../component/booking/BookingSummary';
import { PolicyNotes } from '../../component/booking/PolicyNotes';
import { Button } from '../../component/common/Button';
import { Callout } from '../../component/common/Callout';
import { Loaded } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { useSite } from '../../hooks/useAccount';
import { useCreateBooking } from '../../hooks/useBookings';
import { useNow } from '../../hooks/useNow';
import { useSpace } from '../../hooks/useSpaces';

export default function ConfirmBookingScreen({ navigation, route }) {
  const draft = route.params;
  // One id for every try, so that a retry after a timeout finds its own booking.
  const [id] = useState(() => randomUUID());
  const query = useSpace(draft.spaceId);
  const site = useSite(query.data?.siteId);
  const now = useNow();
  const create = useCreateBooking();
  const startAt =
    new Date(draft.endAt) > now ? effectiveStart(new Date(draft.startAt), now) : draft.startAt;
  const confirm = () =>
    create.mutate(
      { ...draft, id },
      { onSuccess: (made) => made && navigation.replace('Booking', { id }) },
    );

  const footer = site && (
    <>
      <Callout message={create.error?.message} />
      {create.error?.code === 'just_taken' ? (
        <Button label="See what's free" onPress={navigation.goBack} />
      ) : (
        <Button label="Confirm booking" busy={create.isPending} onPress={confirm} />
      )}
    </>
  );

  return (
    <Screen back title="New booking" footer={footer}>
      <ScrollBody>
        <Loaded query={query}>
          {(space) =>
            site && (
              <>
                <BookingSummary booking={{ ...draft, startAt, space, site }} />
                <PolicyNotes siteId={site.id} />
              </>
            )
          }
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
