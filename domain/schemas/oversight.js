import * as z from 'zod';
import { date, id } from './common.js';
import { tableQuery } from './tables.js';

/** "active" is whatever still holds a space, "due" awaits check-in, and "day" is all of one `date`. */
export const bookingTable = tableQuery(['when', 'person', 'space'], {
  show: z.enum(['active', 'due', 'day']).default('active'),
  date: date.optional(),
  siteId: id.optional(),
}).refine((query) => query.show !== 'day' || query.date, {
  path: ['date'],
  error: 'Choose a date.',
});
