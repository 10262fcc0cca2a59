import { isBlock } from '@hereabouts/domain/bookingRules';
import { phaseOf } from '@hereabouts/domain/bookingStates';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SPACE_TYPE } from '../../constants/booking';
import { useAccount } from '../../hooks/useAccount';
import { useEditBooking } from '../../hooks/useBookings';
import { useNow } from '../../hooks/useNow';
import { Card } from '../common/Card';
import { InfoRow } from '../common/InfoRow';
import { AttendeeList } from './AttendeeList';
import { AttendeeSheet } from './AttendeeSheet';

function BlockLink({ booking: { block, blockBookingId } }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Booking', { id: blockBookingId })}>
      <InfoRow
        icon={SPACE_TYPE.team_block.icon}
        title={`Part of ${block.name}`}
        caption={`Booked for the team by ${block.leadName}`}
        chevron
      />
    </Card>
  );
}

function AttendeeEditor({ booking: { id, attendees, date, space }, onClose }) {
  const edit = useEditBooking();
  return (
    <AttendeeSheet
      attendees={attendees}
      date={date}
      seats={isBlock(space) ? undefined : space.capacity}
      error={edit.error}
      busy={edit.isPending}
      onSave={(chosen) =>
        edit.mutate({ id, attendeeIds: chosen.map((person) => person.id) }, { onSuccess: onClose })
      }
      onClose={onClose}
    />
  );
}

/** Who else a booking concerns: its attendees, or for a desk in a team block, that block. */
export function BookingPeople({ booking }) {
  const { user } = useAccount();
  const phase = phaseOf(booking, useNow());
  const [editing, setEditing] = useState(false);
  if (booking.block) return <BlockLink booking={booking} />;
  if (!booking.attendees) return null;
  const editable = booking.ownerId === user.id && phase !== 'over' && phase !== 'missed';
  return (
    <>
      <AttendeeList
        owner={booking.owner}
        attendees={booking.attendees}
        onEdit={editable && (() => setEditing(true))}
      />
      {editing && <AttendeeEditor booking={booking} onClose={() => setEditing(false)} />}
    </>
  );
}
