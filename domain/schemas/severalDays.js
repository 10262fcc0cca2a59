import * as z from 'zod';
import { MOST_DAYS_AT_ONCE } from '../otherDays.js';
import { newBooking } from './bookings.js';
import { id } from './common.js';

export const bookingBatch = z.object({
  bookings: z
    .array(newBooking.omit({ cancelBookings: true }))
    .min(1, 'Choose at least one day.')
    .max(MOST_DAYS_AT_ONCE, `Choose ${MOST_DAYS_AT_ONCE} days or fewer.`),
});

export const teamDaySearch = z.object({ siteId: id });
