import { isBlock } from '@hereabouts/domain/bookingRules';
import { checkInWindow } from '@hereabouts/domain/bookingStates';
import { forbidden, notFound } from '@hereabouts/domain/refusal';
import { and, desc, eq, getTableColumns, gt, not, or, sql } from 'drizzle-orm';
import { packed } from '../../db/packed.js';
import { listPage, queryPage } from '../../db/paging.js';
import { given, prepared } from '../../db/prepared.js';
import { bookings, hasOnIt, holdsSpace } from '../../db/schema/bookings.js';
import { bookingPolicies, floors, sites, spaces } from '../../db/schema/workplace.js';
import { lockPeople } from '../locks.js';

const bookingFields = {
  ...getTableColumns(bookings),
  space: {
    type: spaces.type,
    name: spaces.name,
    zone: spaces.zone,
    capacity: spaces.capacity,
    features: spaces.features,
    floorId: spaces.floorId,
    floorName: floors.name,
  },
  site: { name: sites.name, timezone: sites.timezone },
  graceMin: bookingPolicies.checkInGraceMin,
};

/** Bookings with all that `presentBooking` needs. Add a `where` that names the organisation. */
export const selectBookings = (db, fields = bookingFields) =>
  db
    .select(fields)
    .from(bookings)
    .innerJoin(spaces, eq(spaces.id, bookings.spaceId))
    .innerJoin(floors, eq(floors.id, spaces.floorId))
    .innerJoin(sites, eq(sites.id, bookings.siteId))
    .innerJoin(bookingPolicies, eq(bookingPolicies.siteId, bookings.siteId));

/** The one shape in which rules, replies and screens see a booking. */
export function presentBooking(row) {
  const { type, name, zone, capacity, features, floorId, floorName } = row.space;
  const { checkInOpensAt, checkInClosesAt } = checkInWindow(row, row.graceMin);
  return {
    id: row.id,
    orgId: row.orgId,
    siteId: row.siteId,
    spaceId: row.spaceId,
    ownerId: row.ownerId,
    attendeeIds: row.attendeeIds,
    date: row.date,
    startAt: row.startAt,
    endAt: row.endAt,
    state: row.state,
    checkedInAt: row.checkedInAt,
    checkInMethod: row.checkInMethod,
    source: row.source,
    origin: row.origin,
    blockBookingId: row.blockBookingId,
    createdAt: row.createdAt,
    checkInOpensAt,
    checkInClosesAt,
    space: { id: row.spaceId, type, name, zone, capacity, features, floorId, floorName },
    site: { id: row.siteId, name: row.site.name, timezone: row.site.timezone },
  };
}

export const isActiveAt = (now) => and(holdsSpace(), gt(bookings.endAt, now));

export const involves = (userId) =>
  and(
    hasOnIt(userId),
    // The attendees of a team block have their own desks to show for it.
    or(eq(bookings.ownerId, userId), sql`${spaces.type} <> 'team_block'`),
  );

const selectActive = (name, whose) =>
  prepared(name, (db) =>
    selectBookings(db, { row: packed(bookingFields) })
      .where(and(whose, eq(bookings.orgId, given('orgId')), isActiveAt(given('now'))))
      .orderBy(bookings.startAt, bookings.id),
  );

const activeLister = (select) => async (ctx, userId) => {
  const values = { userId, orgId: ctx.orgId, now: ctx.now ?? ctx.clock.now() };
  return (await select(ctx.db, values)).map(({ row }) => presentBooking(row));
};

/** The active bookings that a person owns. */
export const listHeldBy = activeLister(
  selectActive('bookings_held', eq(bookings.ownerId, given('userId'))),
);

/** The active bookings that a person owns or attends. */
export const listUpcoming = activeLister(
  selectActive('bookings_upcoming', involves(given('userId'))),
);

export async function listBookings(ctx, { when, ...paging }) {
  const { db, caller, clock, orgId } = ctx;
  if (when === 'upcoming') return listPage(await listUpcoming(ctx, caller.id), paging);
  const page = await queryPage(
    selectBookings(db)
      .where(and(eq(bookings.orgId, orgId), involves(caller.id), not(isActiveAt(clock.now()))))
      .orderBy(desc(bookings.startAt), bookings.id),
    paging,
  );
  return { ...page, items: page.items.map(presentBooking) };
}

const byId = (db) =>
  selectBookings(db).where(and(eq(bookings.id, given('id')), eq(bookings.orgId, given('orgId'))));

const selectOne = prepared('booking', byId);
const lockOne = prepared('lock_booking', (db) => byId(db).for('no key update', { of: bookings }));

export const takesPart = (booking, userId) =>
  booking.ownerId === userId || booking.attendeeIds.includes(userId);

/** To anyone but its people, the admins and jobs, a booking does not exist. */
export async function getBooking({ db, orgId, caller }, id) {
  const [row] = await selectOne(db, { id, orgId });
  const visible = row && (!caller || caller.role === 'admin' || takesPart(row, caller.id));
  if (!visible) throw notFound('booking');
  return presentBooking(row);
}

/** The desks still held under a team block. Their rows are always locked before the block's own. */
export async function lockHeldDesks({ db, orgId }, blockBookingId) {
  const rows = await selectBookings(db)
    .where(
      and(eq(bookings.orgId, orgId), eq(bookings.blockBookingId, blockBookingId), holdsSpace()),
    )
    .orderBy(bookings.id)
    .for('no key update', { of: bookings });
  return rows.map(presentBooking);
}

/**
 * Locks its owner, then the row itself, which keeps the release job away from it. For a team block
 * that is all its people, with those in `joiningIds`, and their desks.
 */
export async function lockBooking(tx, id, joiningIds = []) {
  const { ownerId, attendeeIds, space } = await getBooking(tx, id);
  await lockPeople(tx, [ownerId, ...(isBlock(space) ? attendeeIds : []), ...joiningIds]);
  if (isBlock(space)) await lockHeldDesks(tx, id);
  const [row] = await lockOne(tx.db, { id, orgId: tx.orgId });
  if (!row) throw notFound('booking');
  return presentBooking(row);
}

export async function lockOwnBooking(tx, id, joiningIds) {
  const booking = await lockBooking(tx, id, joiningIds);
  if (booking.ownerId !== tx.caller.id) {
    throw forbidden('Only the person who made this booking can change it.');
  }
  return booking;
}
