import * as z from 'zod';
import { endAfterStart, id, instant, paging } from './common.js';
import { workDay } from './dayPlans.js';

const BAD_WEEKDAY = 'Choose a weekday from 1, Monday, to 7.';

export const usualDay = workDay.safeExtend({
  weekday: z.int(BAD_WEEKDAY).min(1, BAD_WEEKDAY).max(7, BAD_WEEKDAY),
});

export const usualWeek = z.object({
  autoBook: z.boolean(),
  days: z
    .array(usualDay)
    .max(7, 'A week has seven days.')
    .refine(
      (days) => new Set(days.map(({ weekday }) => weekday)).size === days.length,
      'Give each weekday only once.',
    ),
});

export const waitlistRequest = z
  .object({ siteId: id, startAt: instant, endAt: instant, wantsDesk: z.boolean().optional() })
  .check(endAfterStart('startAt', 'endAt'));

export const waitlistPage = z.object(paging(100));
