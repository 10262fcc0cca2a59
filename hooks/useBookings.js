import { useQuery } from '@tanstack/react-query';
import {
  fetchBooking,
  fetchBookings,
  patchBooking,
  postBooking,
  postCancel,
  postCheckIn,
  postLeave,
} from '../api/bookingsApi';
import { useCancellationConsent } from './useCancellationConsent';
import { SCHEDULE_DATA, useChange } from './useChange';
import { usePagedQuery } from './usePagedQuery';

const keyOf = (id) => ['bookings', 'one', id];

export const useBookingList = (when) =>
  usePagedQuery(['bookings', 'list'], fetchBookings, { when });

export const useBooking = (id) =>
  useQuery({ queryKey: keyOf(id), queryFn: () => fetchBooking(id) });

const useBookingChange = (send, options) =>
  useChange(send, {
    stale: SCHEDULE_DATA,
    // Not every reply names the attendees, so those already known are kept.
    onDone: (booking, client) =>
      client.setQueryData(keyOf(booking.id), (known) => ({ ...known, ...booking })),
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
