import * as z from 'zod';
import { DAY_HALVES, TIME_OFF_TYPES } from '../model.js';
import { daysBetween } from '../time.js';
import { consent, date, paging, text } from './common.js';
import { tableQuery } from './tables.js';

const MAX_DAYS = 366;
export const MAX_REASON = 300;
const WHICH_HALF = 'Choose morning or afternoon.';

export const timeOffForm = z
  .object({
    startDate: date,
    endDate: date,
    type: z.enum(TIME_OFF_TYPES, 'Choose vacation, sick or other.'),
    halfDay: z.boolean().default(false),
    half: z.enum(DAY_HALVES, WHICH_HALF).nullish(),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: "The last day can't be before the first.",
  })
  .refine(({ startDate, endDate }) => daysBetween(startDate, endDate) < MAX_DAYS, {
    path: ['endDate'],
    error: `One request can cover up to ${MAX_DAYS} days.`,
  })
  .refine(({ halfDay, startDate, endDate }) => !halfDay || startDate === endDate, {
    path: ['endDate'],
    error: 'A half day is on one date.',
  })
  .refine(({ halfDay, half }) => !halfDay || half, { path: ['half'], error: WHICH_HALF })
  .refine(({ halfDay, half }) => halfDay || !half, {
    path: ['halfDay'],
    error: 'Only a half day has a morning or an afternoon.',
  });

export const newTimeOff = timeOffForm.safeExtend(consent.shape);

export const timeOffList = z.object({ when: z.enum(['upcoming', 'past']).optional(), ...paging() });

export const approvalList = tableQuery(['when', 'person'], {
  state: z.enum(['pending', 'decided']).default('pending'),
  order: z.enum(['asc', 'desc']).optional(),
});

export const rejection = z.object({ reason: text(MAX_REASON).optional() });
