import { bookingLine, spaceTitle } from '@hereabouts/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { SpaceResults } from '../../component/booking/SpaceResults';
import { Callout } from '../../component/common/Callout';
import { Loaded, Placeholder } from '../../component/common/Placeholder';
import { Screen } from '../../component/common/Screen';
import { useConfirm } from '../../context/ConfirmContext';
import { useBooking, useEditBooking } from '../../hooks/useBookings';
import { useOffline } from '../../hooks/useOffline';
import { useSpaceSearch } from '../../hooks/useSpaces';
import { showFailure } from '../../utils/toast';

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
        { onSuccess: () => navigation.goBack(), onError: showFailure },
      );
  }

  if (offline) {
    return (
      <Placeholder
        icon="cloud-offline-outline"
        tone="neutral"
        title="Moving needs a connection"
        message={`You still have ${bookingLine(booking)}.`}
      />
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
  return (
    <Screen back title="Move booking">
      <Loaded query={useBooking(route.params.id)}>
        {(booking) => <OtherSpaces booking={booking} />}
      </Loaded>
    </Screen>
  );
}
