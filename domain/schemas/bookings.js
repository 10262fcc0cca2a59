import * as z from 'zod';
import { BOOKING_SOURCES, SPACE_TYPES } from '../model.js';
import {
  consent,
  date,
  endAfterStart,
  features,
  id,
  instant,
  paging,
  queryList,
  setOf,
  text,
  timeOfDay,
} from './common.js';

const capacity = z.coerce.number().int().min(1).max(10_000);

export const spaceSearch = z
  .object({
    startAt: instant,
    endAt: instant,
    type: z.enum(SPACE_TYPES).optional(),
    siteId: id.optional(),
    floorId: id.optional(),
    features: queryList(features).optional(),
    capacity: capacity.optional(),
    ...paging(500),
  })
  .check(endAfterStart('startAt', 'endAt'));

export const spaceLookup = z
  .object({ startAt: instant.optional(), endAt: instant.optional() })
  .refine(({ startAt, endAt }) => (!startAt && !endAt) || startAt < endAt, {
    path: ['endAt'],
    error: 'Give a start and a later end, or neither.',
  });

const placement = z.object({
  spaceId: id,
  startAt: instant,
  endAt: instant,
  attendeeIds: setOf(id, 500).optional(),
  ...consent.shape,
});

export const newBooking = placement.extend({
  id: id.optional(),
  source: z.enum(BOOKING_SOURCES).optional(),
});

export const bookingEdit = placement.partial();

export const bookingTimeForm = z
  .object({ date, start: timeOfDay, end: timeOfDay })
  .check(endAfterStart());

export const spaceFilterForm = bookingTimeForm.safeExtend({
  siteId: id,
  floorId: id.nullable(),
  features,
  capacity,
});

export const bookingList = z.object({
  when: z.enum(['upcoming', 'past']).default('upcoming'),
  ...paging(100),
});

export const checkInRequest = z.object({ qrCode: text(4000).optional() });
