import { counted, shortDate } from '@hereabouts/domain/wording';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { fetchOtherDays, postBookings } from '../api/bookingsApi';
import { showDone } from '../utils/toast';
import { SCHEDULE_DATA, useChange } from './useChange';

export const useOtherDays = (id) =>
  useQuery({
    queryKey: ['spaces', 'otherDays', id],
    queryFn: () => fetchOtherDays(id),
    staleTime: 0,
  });

async function bookDays(days) {
  const { items } = await postBookings(
    days.map(({ id, space, startAt, endAt, attendeeIds }) => ({
      id,
      spaceId: space.id,
      startAt,
      endAt,
      attendeeIds,
    })),
  );
  const failures = items.flatMap(({ error }, index) =>
    error ? `${shortDate(days[index].date)}: ${error.message}` : [],
  );
  const booked = days.length - failures.length;
  if (booked > 0) showDone(`${counted(booked, 'day')} booked`);
  if (failures.length > 0) throw new Error(failures.join('\n'));
}

/** Which of the offered `days` are ticked, and the booking of them. */
export function useDayChoice(days, onBooked) {
  const [ticks, setTicks] = useState({});
  const change = useChange(bookDays, { stale: SCHEDULE_DATA, inline: true, onDone: onBooked });
  // A tick is for the space that was shown, so it lapses if another is offered in its place.
  const isChosen = ({ date, space }) => Boolean(space) && ticks[date]?.spaceId === space.id;
  const chosen = days.filter(isChosen);

  function toggle(day) {
    // One id for every try, so that a retry after a timeout finds its own booking.
    const tick = isChosen(day) ? null : { id: randomUUID(), spaceId: day.space.id };
    setTicks((earlier) => ({ ...earlier, [day.date]: tick }));
  }

  return {
    count: chosen.length,
    isChosen,
    toggle,
    book: () => change.mutate(chosen.map((day) => ({ ...day, id: ticks[day.date].id }))),
    isPending: change.isPending,
    error: change.error,
  };
}
