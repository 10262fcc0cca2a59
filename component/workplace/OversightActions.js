import { oversightRefusal } from '@hereabouts/domain/bookingOversight';
import { bookingLine, counted } from '@hereabouts/domain/wording';
import { useConfirm } from '../../context/ConfirmContext';
import { useNow } from '../../hooks/useNow';
import { useOversee } from '../../hooks/useOversight';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';

const ACTIONS = {
  'check-in': { label: 'Check in', kind: 'soft', done: 'Checked in' },
  release: { label: 'Release', kind: 'quiet', done: 'Booking released', asks: true },
  cancel: { label: 'Cancel', kind: 'danger', done: 'Booking cancelled', asks: true },
};

const END = { ...ACTIONS.cancel, label: 'End', done: 'Booking ended' };

const peopleOn = ({ owner, attendeeIds }) =>
  attendeeIds.length > 0
    ? `${owner.name} and ${counted(attendeeIds.length, 'other person', 'other people')}`
    : owner.name;

function OversightButton({ action, booking, inTable }) {
  const running = booking.state === 'checked_in';
  const { label, kind, done, asks } = running ? END : ACTIONS[action];
  const confirm = useConfirm();
  const change = useOversee(done);
  const question = {
    title: `${label} this booking?`,
    message: `${peopleOn(booking)} will be told, and the space will be free for someone else.`,
    lines: [bookingLine(booking)],
    confirmLabel: `${label} booking`,
    cancelLabel: 'Keep booking',
    danger: true,
  };

  async function act() {
    if (!asks || (await confirm(question))) change.mutate({ id: booking.id, action });
  }

  return (
    <Button
      compact
      fill={!inTable}
      label={label}
      spoken={`${label}: ${booking.owner.name}`}
      kind={inTable ? 'link' : kind}
      needsConnection={!inTable}
      busy={change.isPending}
      onPress={act}
    />
  );
}

/** Those of `actions` that an admin can take on someone's booking just now. */
export function OversightActions({ booking, actions = Object.keys(ACTIONS), inTable }) {
  const now = useNow();
  return (
    <Row wrap gap={8} fill={inTable} justify="flex-end">
      {actions
        .filter((action) => !oversightRefusal(action, booking, now))
        .map((action) => (
          <OversightButton
            key={booking.id + action}
            action={action}
            booking={booking}
            inTable={inTable}
          />
        ))}
    </Row>
  );
}
