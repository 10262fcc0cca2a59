import { phaseOf } from '@hereabouts/domain/bookingStates';
import { bookingLine } from '@hereabouts/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../context/ConfirmContext';
import { useDeclineBooking } from '../../hooks/useBookings';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';

/** Lets an attendee off a room. In a team block they give up their own desk instead. */
export function DeclineButton({ booking }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const decline = useDeclineBooking(() => navigation.goBack());
  if (!['upcoming', 'due', 'running'].includes(phaseOf(booking, useNow()))) return null;

  async function ask() {
    const agreed = await confirm({
      title: 'Take yourself off?',
      message: 'It goes ahead without you, and the organiser is told.',
      lines: [bookingLine(booking)],
      confirmLabel: 'Take me off',
      cancelLabel: 'Stay on it',
      danger: true,
    });
    if (agreed) decline.mutate(booking);
  }

  return (
    <Button
      label="I can't make it"
      kind="danger"
      needsConnection
      busy={decline.isPending}
      onPress={ask}
    />
  );
}
