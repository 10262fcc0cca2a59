import {
  BOOKING_SOURCES,
  BOOKING_STATES,
  CHECK_IN_METHODS,
  LONGEST_BOOKING_HOURS,
} from '@hereabouts/domain/model';
import { sql } from 'drizzle-orm';
import { boolean, check, date, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, mayPointTo, primaryId } from '../columns.js';
import { organisations } from './organisations.js';
import { users } from './people.js';
import { planOrigin } from './schedule.js';
import { sites, spaces } from './workplace.js';

export const bookingState = pgEnum('booking_state', BOOKING_STATES);
export const bookingSource = pgEnum('booking_source', BOOKING_SOURCES);
export const checkInMethod = pgEnum('check_in_method', CHECK_IN_METHODS);

// Spelled out, not passed as parameters, so that prepared queries can use the partial indexes.
export const holdsSpace = (table = bookings) => sql`${table.state} in ('booked', 'checked_in')`;

export const isNoShow = () =>
  sql`(${bookings.state} = 'released' and not ${bookings.releasedEarly})`;

export const longestBooking = sql.raw(`interval '${LONGEST_BOOKING_HOURS} hours'`);

/** The person owns the booking or attends it. */
export const hasOnIt = (userId) =>
  sql`(${bookings.ownerId} = ${userId} or (${bookings.attendeeIds} <> '{}' and ${bookings.attendeeIds} @> array[${userId}::uuid]))`;

// Drizzle cannot declare the exclusion constraint: see the no_overlap migration.
export const bookings = pgTable(
  'bookings',
  {
    id: primaryId(),
    orgId: belongsTo(() => organisations.id),
    siteId: belongsTo(() => sites.id),
    spaceId: belongsTo(() => spaces.id),
    ownerId: belongsTo(() => users.id),
    attendeeIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    // The date on which it starts at its site.
    date: date().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    state: bookingState().notNull().default('booked'),
    checkedInAt: instant(),
    checkInMethod: checkInMethod(),
    // An admin released it while its owner could still have checked in, so it is no no-show.
    releasedEarly: boolean().notNull().default(false),
    source: bookingSource().notNull().default('manual'),
    origin: planOrigin().notNull().default('person'),
    // On each desk of a team block: the lead's booking of the block itself.
    blockBookingId: mayPointTo(() => bookings.id),
    // Tells a retry of the request that made it from another use of its id.
    requestHash: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('bookings_owner').on(table.ownerId, table.date),
    index('bookings_held_by_owner').on(table.ownerId, table.endAt).where(holdsSpace(table)),
    index('bookings_held_at_site')
      .on(table.siteId, table.endAt, table.startAt, table.spaceId)
      .where(holdsSpace(table)),
    index('bookings_site_date').on(table.siteId, table.date),
    index('bookings_space').on(table.spaceId, table.endAt),
    index('bookings_attendees')
      .using('gin', table.attendeeIds)
      .with({ fastupdate: false })
      .where(sql`${table.attendeeIds} <> '{}'`),
    index('bookings_block')
      .on(table.blockBookingId)
      .where(sql`${table.blockBookingId} is not null`),
    // An empty range would slip past the exclusion constraint.
    check('bookings_range', sql`${table.startAt} < ${table.endAt}`),
    check('bookings_length', sql`${table.endAt} - ${table.startAt} <= ${longestBooking}`),
    check(
      'bookings_check_in',
      sql`${table.state} <> 'checked_in' or ${table.checkedInAt} is not null`,
    ),
  ],
);
