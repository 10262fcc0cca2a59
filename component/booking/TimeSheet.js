import { bookingTimeForm } from '@hereabouts/domain/schemas/bookings';
import { dateIn, rangeOn, timeIn } from '@hereabouts/domain/time';
import { spaceTitle } from '@hereabouts/domain/wording';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useEditBooking } from '../../hooks/useBookings';
import { useNow } from '../../hooks/useNow';
import { BoundField } from '../common/BoundField';
import { Callout } from '../common/Callout';
import { DateInput, HoursFields, TimeInput } from '../common/DateTimeInputs';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';

export function TimeSheet({ booking, onClose }) {
  const { timezone } = booking.site;
  const edit = useEditBooking();
  const siteToday = dateIn(useNow(), timezone);
  const current = {
    date: booking.date,
    start: timeIn(booking.startAt, timezone),
    end: timeIn(booking.endAt, timezone),
  };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(bookingTimeForm),
    defaultValues: current,
  });

  function save(chosen) {
    const { startAt, endAt } = rangeOn(chosen.date, chosen, timezone);
    // A booking made "from now" starts mid-minute, so sending its start back would move it.
    const sameStart = chosen.date === current.date && chosen.start === current.start;
    edit.mutate(
      { id: booking.id, endAt, ...(!sameStart && { startAt }) },
      { onSuccess: (saved) => saved && onClose() },
    );
  }

  return (
    <Sheet eyebrow={spaceTitle(booking.space)} title="Change time" onClose={onClose}>
      {booking.state === 'checked_in' ? (
        <BoundField control={control} name="end" as={TimeInput} label="End" />
      ) : (
        <>
          <BoundField
            control={control}
            name="date"
            as={DateInput}
            label="Date"
            minimum={siteToday}
          />
          <HoursFields control={control} />
        </>
      )}
      <Callout message={edit.error?.message} />
      <SubmitButton
        label="Save"
        needsConnection
        busy={edit.isPending}
        onPress={handleSubmit(save)}
      />
    </Sheet>
  );
}
