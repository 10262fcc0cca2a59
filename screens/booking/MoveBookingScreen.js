import { bookingLine, spaceTitle } from '@hereabouts/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { SpaceResults } from '../../component/booking/SpaceResults';
import { Callout } from '../../component/common/Callout';
import { PendingScreen } from '../../component/common/PendingScreen';
import { Placeholder } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { ScrollBody } from '../../component/common/ScreenBody';
import { useConfirm } from '../../context/ConfirmContext';
import { useBooking, useEditBooking } from '../../hooks/useBookings';
import { useOffline } from '../../hooks/useOffline';
import { useSpaceSearch } from '../../hooks/useSpaces';
import { showFailure } from '../../utils/toast';

const TITLE = 'Move booking';

function OtherSpaces({ booking }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const edit = useEditBooking();
  const offline = useOffline();
  const { id, startAt, endAt, siteId } = booking;
  const search = useSpaceSearch({
    startAt,
    endAt,
    siteId,
    type: booking.space.type,
    capacity: booking.attendeeIds.length + 1,
  });

  async function moveTo(space) {
    const agreed = await confirm({
      title: `Move to ${spaceTitle(space)}?`,
      message: `${spaceTitle(booking.space)} will be free for someone else.`,
      confirmLabel: 'Move booking',
    });
    if (agreed)
      edit.mutate(
        { id, spaceId: space.id },
        { onSuccess: (moved) => moved && navigation.goBack(), onError: showFailure },
      );
  }

  if (offline) {
    return (
      <ScrollBody>
        <Placeholder
          icon="cloud-offline-outline"
          tone="neutral"
          title="Moving needs a connection"
          message={`You still have ${bookingLine(booking)}.`}
        />
      </ScrollBody>
    );
  }
  return (
    <SpaceResults
      search={search}
      onPick={moveTo}
      header={
        <Callout tone="action" icon="bookmark" message={`You have ${bookingLine(booking)}.`} />
      }
      empty={<Placeholder icon="search" title="There is nowhere else to move to" />}
    />
  );
}

export default function MoveBookingScreen({ route }) {
  const query = useBooking(route.params.id);
  if (!query.data) return <PendingScreen title={TITLE} query={query} />;
  return (
    <Screen back title={TITLE}>
      <OtherSpaces booking={query.data} />
    </Screen>
  );
}
