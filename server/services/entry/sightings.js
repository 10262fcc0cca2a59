import { and, between, inArray, notInArray, sql } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';
import { arrivals } from '../../db/schema/entry.js';

/** For any table with a site and a date. */
export const within = (table, { siteIds, from, to }) =>
  and(inArray(table.siteId, siteIds), between(table.date, from, to));

/** A subquery of every sign that somebody was at a site: their arrivals and their check-ins. */
export const sightings = (db, scope) =>
  db
    .select({
      userId: arrivals.userId,
      date: arrivals.date,
      method: sql`${arrivals.method}::text`.as('method'),
      at: arrivals.arrivedAt,
      leftAt: arrivals.leftAt,
    })
    .from(arrivals)
    .where(within(arrivals, scope))
    .unionAll(
      db
        .select({
          userId: bookings.ownerId,
          date: bookings.date,
          method: sql`${bookings.checkInMethod}::text`,
          at: bookings.checkedInAt,
          leftAt: sql`null`,
        })
        .from(bookings)
        .where(
          and(
            within(bookings, scope),
            // The other ways to check in follow from an arrival, which is listed above.
            notInArray(bookings.checkInMethod, ['gate', 'geofence']),
            // Any attendee can check a room in, which says nothing of where its owner is.
            sql`${bookings.attendeeIds} = '{}'`,
          ),
        ),
    )
    .as('sightings');
