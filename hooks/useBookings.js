import { timeIn } from '@hereabouts/domain/time';
import { dotted, spaceTitle } from '@hereabouts/domain/wording';
import { useQuery } from '@tanstack/react-query';
import {
  fetchOneBooking,
  fetchOwnBookings,
  patchBooking,
  postBooking,
  postCancel,
  postCheckIn,
  postDecline,
  postDeskTaken,
  postLeave,
  postRunningLate,
} from '../api/bookingsApi';
import { withData } from '../services/queryClient';
import { showDone } from '../utils/toast';
import { useCancellationConsent } from './useCancellationConsent';
import { SCHEDULE_DATA, useChange } from './useChange';
import { useOffline } from './useOffline';
import { usePagedQuery } from './usePagedQuery';

const keyOf = (id) => ['bookings', 'one', id];

export const useBookingList = (when) =>
  usePagedQuery(['bookings', 'list'], fetchOwnBookings, { when });

/** Offline, a booking that was never opened still shows, from the list, without its people. */
export function useBooking(id) {
  const query = useQuery({ queryKey: keyOf(id), queryFn: () => fetchOneBooking(id) });
  const listed = useBookingList('upcoming').data?.items.find((booking) => booking.id === id);
  return useOffline() && listed ? withData(query, { ...query.data, ...listed }) : query;
}

/** `outcome` words the toast from the booking as it now stands. */
const useBookingChange = (send, { outcome, ...options }) =>
  useChange(send, {
    stale: SCHEDULE_DATA,
    // Not every reply names the attendees, so those already known are kept.
    onDone(booking, client) {
      client.setQueryData(keyOf(booking.id), (known) => ({ ...known, ...booking }));
      if (outcome) showDone(outcome(booking));
    },
    ...options,
  });

export const useCreateBooking = () =>
  useBookingChange(useCancellationConsent(postBooking), { done: "You're booked", inline: true });

export const useEditBooking = () =>
  useBookingChange(useCancellationConsent(patchBooking), { done: 'Booking changed', inline: true });

export const useCheckIn = (options) =>
  useBookingChange(postCheckIn, { done: "You're checked in", ...options });

export const useCancelBooking = () => useBookingChange(postCancel, { done: 'Booking cancelled' });

export const useLeaveEarly = () =>
  useBookingChange(postLeave, { done: 'Thanks for freeing it up' });

/** Takes `{ id, startAt }`, with the start that the person saw. */
export const useRunningLate = () =>
  useBookingChange(postRunningLate, {
    outcome: ({ startAt, checkInClosesAt, site: { timezone } }) =>
      `Starts at ${timeIn(startAt, timezone)}. Check in by ${timeIn(checkInClosesAt, timezone)}.`,
  });

export const useDeskTaken = () =>
  useBookingChange(postDeskTaken, {
    outcome: ({ space }) => dotted(`Moved to ${spaceTitle(space)}`, space.floorName, space.zone),
    inline: true,
  });

export const useDeclineBooking = (onDone) =>
  useChange(postDecline, { stale: SCHEDULE_DATA, done: "You're off this booking", onDone });
