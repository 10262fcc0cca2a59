// What replies promise to hold. They only describe: no reply is passed through them.
import {
  BOOKING_SOURCES,
  BOOKING_STATES,
  CHECK_IN_METHODS,
  DAY_HALVES,
  ENTRY_MODES,
  FIELD_TYPES,
  PLAN_STATUSES,
  REQUEST_STATES,
  ROLES,
  SERVICE_KINDS,
  SPACE_TYPES,
  TIME_OFF_STATES,
  TIME_OFF_TYPES,
} from '@hereabouts/domain/model';
import { preferenceEdit } from '@hereabouts/domain/schemas/account';
import { usualDay } from '@hereabouts/domain/schemas/usualWeek';
import * as z from 'zod';

export const id = z.string().meta({ format: 'uuid' });
export const date = z.string().meta({ format: 'date' });
export const instant = z.string().meta({ format: 'date-time' });
export const text = z.string();
const timeOfDay = text.regex(/^\d\d:\d\d$/);
const range = { startAt: instant, endAt: instant };

export const face = z.object({ id, name: text, avatarUrl: text.nullable() });

export const user = face.extend({
  orgId: id,
  email: text,
  role: z.enum(ROLES),
  teamId: id.nullable(),
  needsName: z.boolean(),
});

export const preference = preferenceEdit.required().extend({ userId: id });

export const site = z.object({
  id,
  name: text,
  timezone: text,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  geofenceRadiusM: z.int(),
  capacity: z.int(),
  requiresBooking: z.boolean(),
  entryMode: z.enum(ENTRY_MODES),
  gateInstructions: text.nullable(),
  policy: z.object({
    maxDaysAhead: z.int(),
    maxHours: z.int(),
    checkInGraceMin: z.int(),
    maxActiveBookingsPerUser: z.int(),
  }),
  floors: z.array(z.object({ id, name: text, mapImageUrl: text.nullable() })),
});

const day = z.object({ date, status: z.enum(PLAN_STATUSES), siteId: id.nullable() });

export const plan = day.extend({
  start: timeOfDay,
  end: timeOfDay,
  note: text.nullable(),
  updatedAt: instant.nullable(),
  confirmed: z.boolean().describe('False for a day that nobody has planned'),
});

export const colleague = z.object({
  id,
  name: text,
  days: z.array(day.extend({ zone: text.nullable() })),
});

export const usualWeek = z.object({
  autoBook: z.boolean(),
  paused: z.boolean(),
  days: z.array(usualDay),
});

export const timeOff = z.object({
  id,
  userId: id,
  startDate: date,
  endDate: date,
  type: z.enum(TIME_OFF_TYPES),
  halfDay: z.boolean(),
  half: z.enum(DAY_HALVES).nullable(),
  state: z.enum(TIME_OFF_STATES),
});

const bookedSpace = z.object({
  id,
  type: z.enum(SPACE_TYPES),
  name: text,
  zone: text.nullable(),
  capacity: z.int(),
  features: z.array(text),
  floorId: id,
  floorName: text,
});

const fraction = z.number().min(0).max(1).describe("A fraction of the floor's image");

export const space = bookedSpace.extend({
  siteId: id,
  x: fraction,
  y: fraction,
  available: z.boolean(),
});

export const suggestion = space.extend({
  score: z.int(),
  reasons: z.array(z.object({ kind: text, label: text })),
});

export const booking = z.object({
  id,
  siteId: id,
  spaceId: id,
  ownerId: id,
  attendeeIds: z.array(id),
  date: date.describe('The date on which it starts at its site'),
  ...range,
  state: z.enum(BOOKING_STATES),
  source: z.enum(BOOKING_SOURCES),
  checkInOpensAt: instant,
  checkInClosesAt: instant,
  checkedInAt: instant.nullable(),
  checkInMethod: z.enum(CHECK_IN_METHODS).nullable(),
  blockBookingId: id.nullable().describe("For a desk in a team block, the block's own booking"),
  space: bookedSpace,
  site: site.pick({ id: true, name: true, timezone: true }),
});

export const waitlistEntry = z.object({
  id,
  siteId: id,
  date,
  ...range,
  wantsPlace: z.boolean(),
  wantsDesk: z.boolean(),
  position: z.int().describe('1 is next'),
});

export const admission = z.object({
  admitted: z.boolean(),
  reason: text.optional(),
  message: text.optional(),
  person: face.optional(),
});

export const service = z.object({
  id,
  name: text,
  description: text.nullable(),
  kind: z.enum(SERVICE_KINDS),
  url: text.nullable(),
  fields: z.array(
    z.object({
      key: text,
      label: text,
      type: z.enum(FIELD_TYPES),
      required: z.boolean().optional(),
      options: z.array(text).optional(),
    }),
  ),
});

export const serviceRequest = z.object({
  id,
  serviceId: id,
  userId: id,
  payload: z.record(text, z.unknown()),
  state: z.enum(REQUEST_STATES),
  reply: text.nullable(),
  createdAt: instant,
});

export const resource = z.object({ id, title: text, category: text, url: text });

export const importReport = z.object({ created: z.int(), updated: z.int(), unchanged: z.int() });
