import * as z from 'zod';
import { PLAN_STATUSES } from '../model.js';
import { daysBetween } from '../time.js';
import { consent, date, endAfterStart, id, instant, paging, text, timeOfDay } from './common.js';

const MAX_DAYS = 366;
export const MAX_NOTE = 500;

/** Where and when someone works, on one date or on a weekday of their usual week. */
export const workDay = z
  .object({
    status: z.enum(PLAN_STATUSES, 'Choose office, remote or off.'),
    siteId: id.nullish(),
    start: timeOfDay,
    end: timeOfDay,
  })
  .check(endAfterStart())
  .refine(({ status, siteId }) => status !== 'office' || siteId, {
    path: ['siteId'],
    error: 'Choose a site.',
  });

export const dayPlanForm = workDay.safeExtend({ note: text(MAX_NOTE).nullish() });

export const dayPlanEdit = dayPlanForm.safeExtend({
  date,
  updatedAt: instant,
  ...consent.shape,
});

export const dayPlanRange = z
  .object({ from: date, to: date, ...paging(MAX_DAYS) })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) < MAX_DAYS, {
    path: ['to'],
    error: `Ask for 1 to ${MAX_DAYS} days.`,
  });

export const onDate = z.object({ date, ...paging(500) });
