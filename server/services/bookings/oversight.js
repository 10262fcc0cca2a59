import { oversightRefusal } from '@hereabouts/domain/bookingOversight';
import { EARLY_CHECK_IN_MIN, phaseOf } from '@hereabouts/domain/bookingStates';
import { enforce } from '@hereabouts/domain/refusal';
import { MINUTE, shift } from '@hereabouts/domain/time';
import { and, eq, inArray, lte, ne, or, sql } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';
import { users } from '../../db/schema/people.js';
import { sites, spaces } from '../../db/schema/workplace.js';
import { alphabetical, matching, tablePage } from '../../db/tables.js';
import { change } from '../change.js';
import { colleagueFields } from '../people/visible.js';
import { checkIn } from './checkIn.js';
import { endBooking } from './end.js';
import { isActiveAt, lockBooking, presentBooking, selectBookings } from './read.js';

const SORTS = {
  when: [bookings.startAt, users.name, bookings.id],
  person: [alphabetical(users.name), bookings.startAt, bookings.id],
  space: [spaces.name, bookings.startAt, bookings.id],
};

const SHOWN = {
  active: isActiveAt,
  // A team block is left out, because it is its desks that people check in to.
  due: (now) =>
    and(
      isActiveAt(now),
      eq(bookings.state, 'booked'),
      lte(bookings.startAt, shift(now, EARLY_CHECK_IN_MIN * MINUTE)),
      ne(spaces.type, 'team_block'),
    ),
  day: (_now, date) => eq(bookings.date, date),
};

// Finds the people and spaces first, since there are far fewer of them than of bookings.
function isNamedBy({ db, orgId }, q) {
  const idsIn = (table, name) =>
    db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.orgId, orgId), matching(q, name)));
  return or(
    inArray(bookings.ownerId, idsIn(users, users.name)),
    inArray(bookings.spaceId, idsIn(spaces, sql`${spaces.type} || ' ' || ${spaces.name}`)),
  );
}

const idsOf = (rows) => rows.map(({ id }) => id);

/** Anyone's bookings, each with its `owner`. */
export async function findBookings({ db, orgId, clock }, { q, show, date, siteId, ...view }) {
  const chosen = await db
    .select({ id: sites.id })
    .from(sites)
    .where(and(eq(sites.orgId, orgId), siteId && eq(sites.id, siteId)));
  // Only ids are sorted and counted. PostgreSQL skips a left join that nothing uses.
  const matches = db
    .select({ id: bookings.id })
    .from(bookings)
    .leftJoin(users, eq(users.id, bookings.ownerId))
    .leftJoin(spaces, eq(spaces.id, bookings.spaceId))
    .where(
      and(
        inArray(bookings.siteId, idsOf(chosen)),
        SHOWN[show](clock.now(), date),
        q ? isNamedBy({ db, orgId }, q) : undefined,
      ),
    );
  const page = await tablePage(db, matches, SORTS, view);
  const ids = idsOf(page.items);
  const rows = await selectBookings(db).where(inArray(bookings.id, ids));
  rows.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
  const ownerIds = rows.map(({ ownerId }) => ownerId);
  const owners = await db.select(colleagueFields).from(users).where(inArray(users.id, ownerIds));
  const withOwner = (row) => ({
    ...presentBooking(row),
    owner: owners.find(({ id }) => id === row.ownerId),
  });
  return { ...page, items: rows.map(withOwner) };
}

async function release(tx, booking) {
  if (phaseOf(booking, tx.now) === 'due') {
    await tx.db.update(bookings).set({ releasedEarly: true }).where(eq(bookings.id, booking.id));
  }
  return endBooking(tx, booking, {
    ending: { state: 'released' },
    reason: 'Nobody had checked in.',
  });
}

const ACTIONS = {
  'check-in': { state: 'checked_in', take: (tx, booking) => checkIn(tx, booking, 'admin') },
  release: { state: 'released', take: release },
  cancel: { state: 'cancelled', take: endBooking },
};

/** An admin acts on someone's booking. That is logged and its people are told, once. */
export const oversee = (ctx, id, action) =>
  change(ctx, async (tx) => {
    const booking = await lockBooking(tx, id);
    if (booking.state === ACTIONS[action].state) return booking;
    enforce(oversightRefusal(action, booking, tx.now));
    return ACTIONS[action].take(tx, booking);
  });
