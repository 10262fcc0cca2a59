import { isBlock } from '@hereabouts/domain/bookingRules';
import { phaseOf } from '@hereabouts/domain/bookingStates';
import { bookingLine, spaceTitle } from '@hereabouts/domain/wording';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SPACE_TYPE } from '../../constants/booking';
import { useConfirm } from '../../context/ConfirmContext';
import { useCancelBooking, useLeaveEarly } from '../../hooks/useBookings';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { MenuCard, MenuRow } from '../common/MenuCard';
import { TimeSheet } from './TimeSheet';

function endingOf({ space, blockBookingId }, phase) {
  const message = isBlock(space)
    ? 'Everyone in it will lose their desk, and will be told.'
    : `${spaceTitle(space)} will be free for someone else.`;
  if (phase === 'running')
    return { label: 'Leave early', title: 'Leave early?', keep: 'Stay', message };
  if (blockBookingId)
    return { label: 'Give up desk', title: 'Give up your desk?', keep: 'Keep desk', message };
  return { label: 'Cancel booking', title: 'Cancel this booking?', keep: 'Keep booking', message };
}

export function OwnerActions({ booking }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const cancel = useCancelBooking();
  const leave = useLeaveEarly();
  const [editingTime, setEditingTime] = useState(false);
  const phase = phaseOf(booking, useNow());

  if (phase === 'over') {
    return (
      <Button
        label="Find a space"
        kind="soft"
        icon="search"
        onPress={() => navigation.popTo('Tabs', { screen: 'Book', params: { date: booking.date } })}
      />
    );
  }

  const movable = !booking.blockBookingId;
  const ending = endingOf(booking, phase);
  const change = phase === 'running' ? leave : cancel;

  async function end() {
    const agreed = await confirm({
      title: ending.title,
      message: ending.message,
      lines: [bookingLine(booking)],
      confirmLabel: ending.label,
      cancelLabel: ending.keep,
      danger: true,
    });
    if (agreed) change.mutate(booking);
  }

  return (
    <>
      {phase !== 'missed' && (
        <MenuCard>
          {movable && (
            <MenuRow
              needsConnection
              icon="time-outline"
              title="Change time"
              onPress={() => setEditingTime(true)}
            />
          )}
          {movable && (
            <MenuRow
              needsConnection
              icon="swap-horizontal"
              title={`Change ${SPACE_TYPE[booking.space.type].label.toLowerCase()}`}
              onPress={() => navigation.navigate('MoveBooking', { id: booking.id })}
            />
          )}
          <MenuRow
            needsConnection
            icon="copy-outline"
            title="Book other days"
            onPress={() => navigation.navigate('OtherDays', { id: booking.id })}
          />
        </MenuCard>
      )}
      <Button
        label={ending.label}
        kind="danger"
        needsConnection
        busy={change.isPending}
        onPress={end}
      />
      {editingTime && <TimeSheet booking={booking} onClose={() => setEditingTime(false)} />}
    </>
  );
}
