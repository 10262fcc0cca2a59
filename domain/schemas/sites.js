import * as z from 'zod';
import { ENTRY_MODES, LONGEST_BOOKING_HOURS } from '../model.js';
import { isTimezone } from '../time.js';
import { byId, consent, date, id, name, text } from './common.js';
import { decimalOrBlank, wholeNumber } from './numbers.js';

export const MAX_PLAN_MB = 20;
export const MAX_CLOSURES = 100;

export const timezone = text(64).refine(isTimezone, 'Choose a time zone, such as Europe/London.');

const policy = z.object({
  maxDaysAhead: wholeNumber(0, 365),
  maxHours: wholeNumber(1, LONGEST_BOOKING_HOURS),
  checkInGraceMin: wholeNumber(5, 720),
  maxActiveBookingsPerUser: wholeNumber(1, 500),
});

const siteFields = z
  .object({
    name,
    timezone,
    lat: decimalOrBlank(-90, 90),
    lng: decimalOrBlank(-180, 180),
    geofenceRadiusM: wholeNumber(50, 5000),
    capacity: wholeNumber(0, 100_000),
    requiresBooking: z.boolean(),
    entryMode: z.enum(ENTRY_MODES),
    gateInstructions: text(1000)
      .transform((words) => words || null)
      .nullable(),
    policy: policy.partial(),
  })
  .partial();

const bothOrNeither = z.refine(({ lat, lng }) => typeof lat === typeof lng, {
  path: ['lng'],
  error: 'Give both the latitude and the longitude, or neither.',
});

export const newSite = siteFields.extend({ name }).check(bothOrNeither);

export const siteEdit = siteFields.extend(consent.shape).check(bothOrNeither);

export const newClosure = consent
  .extend({
    startDate: date,
    endDate: date,
    reason: z.string('Enter a reason.').trim().min(1, 'Enter a reason.').pipe(name),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: "The last day can't be before the first.",
  });

export const byClosure = byId.extend({ startDate: date });

export const floorFields = z.object({ name });

export const newFloor = floorFields.extend({ siteId: id });
