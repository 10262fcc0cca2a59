import { isBlock } from '@hereabouts/domain/bookingRules';
import { phaseOf } from '@hereabouts/domain/bookingStates';
import { timeIn } from '@hereabouts/domain/time';
import { spaceTitle } from '@hereabouts/domain/wording';
import { useIsFocused } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BookedSpaceCard } from '../../component/booking/BookedSpaceCard';
import { Button } from '../../component/common/Button';
import { Stack } from '../../component/common/Layout';
import { Placeholder } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { NoCamera } from '../../component/entry/NoCamera';
import { ScanOutcome } from '../../component/entry/ScanOutcome';
import { useDevice } from '../../context/DeviceContext';
import { useLabelScan } from '../../hooks/useLabelScan';
import { useNow } from '../../hooks/useNow';
import { useOffline } from '../../hooks/useOffline';
import { useToday } from '../../hooks/useToday';

const TITLE = 'Scan to check in';

function useLikelyBooking(bookingId) {
  const now = useNow();
  const bookings = useToday().data?.bookings.filter(({ space }) => !isBlock(space)) ?? [];
  const firstThatIs = (phase) => bookings.find((booking) => phaseOf(booking, now) === phase);
  if (bookingId) return bookings.find(({ id }) => id === bookingId);
  return firstThatIs('due') ?? firstThatIs('upcoming');
}

function CheckedIn({ booking, onDone }) {
  return (
    <Screen back title={TITLE} footer={<Button label="Done" onPress={onDone} />}>
      <ScrollBody>
        <Placeholder
          icon="checkmark-circle"
          tone="success"
          title="You're checked in"
          message={`It's yours until ${timeIn(booking.endAt, booking.site.timezone)}.`}
        />
        <BookedSpaceCard booking={booking} />
      </ScrollBody>
    </Screen>
  );
}

export default function ScanScreen({ navigation, route }) {
  const bookingId = route.params?.bookingId;
  const { Scanner } = useDevice();
  const scan = useLabelScan(bookingId);
  const likely = useLikelyBooking(bookingId);
  const isFocused = useIsFocused();
  const offline = useOffline();

  function checkInManually() {
    const id = bookingId ?? likely?.id;
    // Goes back to the booking if that is where the person came from, else takes this screen's place.
    if (id) navigation.popTo('Booking', { id });
    else navigation.replace('Bookings');
  }

  if (scan.checkedIn) return <CheckedIn booking={scan.checkedIn} onDone={navigation.goBack} />;
  return (
    <Screen back title={TITLE}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
        <Stack style={styles.body}>
          {offline ? (
            <Placeholder
              icon="cloud-offline-outline"
              tone="neutral"
              title="Check-in needs a connection"
              message="The camera opens as soon as you're back online."
            />
          ) : (
            <Scanner
              active={isFocused}
              onCode={scan.onCode}
              renderBlocked={(problem) => <NoCamera {...problem} onManual={checkInManually} />}
            >
              <ScanOutcome
                scan={scan}
                wanted={likely && spaceTitle(likely.space)}
                onBook={() => navigation.popTo('Tabs', { screen: 'Book' })}
              />
              <Button label="Check in manually" kind="link" compact onPress={checkInManually} />
            </Scanner>
          )}
        </Stack>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  body: {
    flexGrow: 1,
    paddingTop: 4,
    paddingHorizontal: theme.gutter,
    paddingBottom: runtime.insets.bottom + 8,
  },
}));
