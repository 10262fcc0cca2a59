import { EARLY_CHECK_IN_MIN, phaseOf } from '@hereabouts/domain/bookingStates';
import { Refusal } from '@hereabouts/domain/refusal';
import { MINUTE, addDays, dateIn, instantAt, shift } from '@hereabouts/domain/time';
import { and, eq, gt, isNull, lt, lte, ne, not, or, sql } from 'drizzle-orm';
import { isAnyOf, prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { arrivals } from '../../db/schema/entry.js';
import { preferences, users } from '../../db/schema/people.js';
import { bookingPolicies, spaces } from '../../db/schema/workplace.js';
import { checkInAll } from '../bookings/checkIn.js';
import { presentBooking, selectBookings } from '../bookings/read.js';
import { change } from '../change.js';
import { lockPeople } from '../locks.js';
import { findSite } from '../sites.js';

const BATCH = 500;

const isWaiting = sql`${bookings.state} = 'booked'`;
const isOpenAt = (now) => and(gt(arrivals.lapsesAt, now), isNull(arrivals.leftAt));
const startPlus = (minutes) => sql`${bookings.startAt} + make_interval(mins => ${minutes})`;

// The first moment at which the person was there with check-in open. Judging by that moment, and
// not by the clock, keeps their desk even if no job ran during the whole window.
const dueAt = sql`greatest(${arrivals.arrivedAt}, ${bookings.createdAt}, ${startPlus(-EARLY_CHECK_IN_MIN)})`;
const closesAt = sql`least(${bookings.endAt}, ${startPlus(bookingPolicies.checkInGraceMin)})`;

const vouchesForBooking = or(
  and(ne(arrivals.method, 'geofence'), eq(spaces.type, 'desk')),
  and(eq(arrivals.method, 'geofence'), preferences.autoCheckIn, ne(spaces.type, 'team_block')),
);

const listDue = (db, now, whose) =>
  db
    .selectDistinctOn([bookings.id], {
      id: bookings.id,
      ownerId: bookings.ownerId,
      // To a booking, being let in by reception is the same as passing the gate.
      method: sql`replace(${arrivals.method}::text, 'reception', 'gate')`,
      at: sql`${dueAt}`.mapWith(arrivals.arrivedAt),
    })
    .from(bookings)
    .innerJoin(
      arrivals,
      and(eq(arrivals.userId, bookings.ownerId), eq(arrivals.siteId, bookings.siteId)),
    )
    .innerJoin(spaces, eq(spaces.id, bookings.spaceId))
    .innerJoin(bookingPolicies, eq(bookingPolicies.siteId, bookings.siteId))
    .leftJoin(preferences, eq(preferences.userId, bookings.ownerId))
    .where(
      and(
        whose,
        isWaiting,
        lte(bookings.startAt, shift(now, EARLY_CHECK_IN_MIN * MINUTE)),
        isNull(arrivals.leftAt),
        // The line after it implies this one, which lets the index skip earlier days.
        gt(arrivals.lapsesAt, startPlus(-EARLY_CHECK_IN_MIN)),
        lt(dueAt, sql`least(${closesAt}, ${arrivals.lapsesAt})`),
        vouchesForBooking,
      ),
    )
    .orderBy(bookings.id, arrivals.arrivedAt);

/** A person's bookings that a standing arrival will check in, if they open by `until`. */
export const listVouchedFor = (db, userId, until) =>
  listDue(db, until, eq(bookings.ownerId, userId));

const lockWaiting = prepared('lock_waiting_bookings', (db) =>
  selectBookings(db)
    .where(and(isAnyOf(bookings.id, 'ids'), isWaiting))
    .orderBy(bookings.id)
    .for('no key update', { of: bookings }),
);

// Across organisations, which `lockPeople` is not.
const lockOwners = prepared('lock_arrived_people', (db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(isAnyOf(users.id, 'ids'))
    .orderBy(users.id)
    .for('no key update'),
);

async function checkInDue(tx, due) {
  if (due.length === 0) return;
  const byId = new Map(due.map((entry) => [entry.id, entry]));
  const rows = await lockWaiting(tx.db, { ids: [...byId.keys()] });
  const entries = rows.map((row) => ({ ...byId.get(row.id), booking: presentBooking(row) }));
  // A booking may have been moved since it was listed.
  const stillDue = ({ booking, at }) => phaseOf(booking, at) === 'due';
  await checkInAll(tx, entries.filter(stillDue));
}

/** Notes that a locked person is at a site, and checks in what is due there. Safe to repeat. */
export async function recordArrival(tx, person, site, method) {
  const date = dateIn(tx.now, site.timezone);
  const lapsesAt = instantAt(addDays(date, 1), '00:00', site.timezone);
  await tx.db
    .insert(arrivals)
    .values({ userId: person.id, siteId: site.id, date, method, arrivedAt: tx.now, lapsesAt })
    .onConflictDoUpdate({
      target: [arrivals.date, arrivals.siteId, arrivals.userId, arrivals.method],
      set: { arrivedAt: tx.now, leftAt: null, lapsesAt },
      setWhere: not(isOpenAt(tx.now)),
    });
  const due = await listVouchedFor(tx.db, person.id, tx.now);
  // Nobody pressed "Check in", so the person is told and no one is named for it.
  await checkInDue({ ...tx, caller: undefined }, due);
}

/** Checks in everyone who came early and whose window has opened, in every organisation. */
export async function checkInEarlyArrivals(deps) {
  const due = await listDue(deps.db, deps.clock.now());
  for (let from = 0; from < due.length; from += BATCH) {
    const batch = due.slice(from, from + BATCH);
    await change(deps, async (tx) => {
      await lockOwners(tx.db, { ids: batch.map(({ ownerId }) => ownerId) });
      await checkInDue(tx, batch);
    });
  }
}

const crossGeofence = (record) => (ctx, siteId) =>
  change(ctx, async (tx) => {
    const site = await findSite(tx, siteId);
    const [person] = await lockPeople(tx, [ctx.caller.id]);
    if (!person.preference.autoCheckIn) {
      throw new Refusal('auto_check_in_off', 'Auto check-in is switched off.');
    }
    await record(tx, person, site, 'geofence');
  });

const recordLeaving = (tx, person, site, method) =>
  tx.db
    .update(arrivals)
    .set({ leftAt: tx.now })
    .where(
      and(
        eq(arrivals.userId, person.id),
        eq(arrivals.siteId, site.id),
        eq(arrivals.method, method),
        isOpenAt(tx.now),
      ),
    );

/** With auto check-in off the phone will not report leaving, so its arrivals stop counting. */
export const lapseGeofenceArrivals = ({ db, now }, userId) =>
  db
    .update(arrivals)
    .set({ lapsesAt: now })
    .where(and(eq(arrivals.userId, userId), eq(arrivals.method, 'geofence'), isOpenAt(now)));

export const enterGeofence = crossGeofence(recordArrival);
export const leaveGeofence = crossGeofence(recordLeaving);
