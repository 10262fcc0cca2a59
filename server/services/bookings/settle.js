import { timeIn } from '@hereabouts/domain/time';
import { and, eq, inArray, lte, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { bookings, holdsSpace } from '../../db/schema/bookings.js';
import { bookingPolicies } from '../../db/schema/workplace.js';
import { change } from '../change.js';
import { pauseAbsentees } from '../usualWeek/pause.js';
import { SERVE_WAITLIST } from '../waitlist/entries.js';
import { announce } from './announce.js';
import { followDesks } from './followDesks.js';
import { presentBooking, selectBookings } from './read.js';

const BATCH = 500;

const graceEnd = sql`${bookings.startAt} + make_interval(mins => ${bookingPolicies.checkInGraceMin})`;

// Nobody checks in to a team block itself, so it is no no-show while any of its desks is held.
const desks = alias(bookings, 'desks');
const holdsNoDesks = sql`not exists (select from ${bookings} desks where ${desks.blockBookingId} = ${bookings.id} and ${holdsSpace(desks)})`;

const RELEASE = {
  state: 'released',
  isDue: (now) =>
    and(
      eq(bookings.state, 'booked'),
      or(lte(graceEnd, now), lte(bookings.endAt, now)),
      holdsNoDesks,
    ),
  announcement: ({ checkInClosesAt, site }) => ({
    reason: `Nobody checked in by ${timeIn(checkInClosesAt, site.timezone)}.`,
  }),
};

const COMPLETION = {
  state: 'completed',
  isDue: (now) => and(eq(bookings.state, 'checked_in'), lte(bookings.endAt, now)),
  announcement: () => ({ audience: [] }),
};

// Rows that another process or a person holds are skipped, so each is settled exactly once.
async function settleBatch(tx, { state, isDue, announcement }) {
  const rows = await selectBookings(tx.db)
    .where(isDue(tx.now))
    .limit(BATCH)
    .for('no key update', { of: bookings, skipLocked: true });
  await tx.db
    .update(bookings)
    .set({ state })
    .where(
      inArray(
        bookings.id,
        rows.map(({ id }) => id),
      ),
    );
  for (const booking of rows.map(presentBooking))
    announce(tx, state, booking, announcement(booking));
  await followDesks(tx, rows, state);
  if (state === 'released' && rows.length > 0) tx.runSoon(SERVE_WAITLIST);
  return rows;
}

/** Releases no-shows and completes finished bookings, in every organisation. */
export async function settleBookings(ctx) {
  for (const move of [RELEASE, COMPLETION]) {
    let settled;
    do {
      settled = await change(ctx, (tx) => settleBatch(tx, move));
      if (move === RELEASE)
        await pauseAbsentees(
          ctx,
          settled.map(({ ownerId }) => ownerId),
        );
    } while (settled.length === BATCH);
  }
}
