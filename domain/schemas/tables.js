import * as z from 'zod';
import { paging, text } from './common.js';

/** The query of a console table. It is sorted by the first of `sorts` unless it names another. */
export const tableQuery = (sorts, filters) =>
  z.object({
    q: text(100).optional(),
    sort: z.enum(sorts).default(sorts[0]),
    order: z.enum(['asc', 'desc']).default('asc'),
    ...paging(),
    ...filters,
  });

export const activityQuery = tableQuery(['when'], {
  order: z.enum(['asc', 'desc']).default('desc'),
  area: z.enum(['admin', 'bookings', 'schedule']).optional(),
});
