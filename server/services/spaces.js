import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { idText } from '../db/packed.js';
import { given, prepared } from '../db/prepared.js';
import { bookings, holdsSpace, longestBooking } from '../db/schema/bookings.js';
import { floors, spaces } from '../db/schema/workplace.js';
import { fromLayout } from './layout.js';

// Never qrCode: it proves presence, so only admins get it.
export const spaceFields = {
  id: spaces.id,
  type: spaces.type,
  name: spaces.name,
  zone: spaces.zone,
  capacity: spaces.capacity,
  features: spaces.features,
  x: spaces.x,
  y: spaces.y,
  blockId: spaces.blockId,
  assignedUserId: spaces.assignedUserId,
  floorId: spaces.floorId,
  floorName: floors.name,
  siteId: floors.siteId,
};

export const holdsSpaceInRange = (value = given) =>
  and(
    holdsSpace(),
    lt(bookings.startAt, value('endAt')),
    gt(bookings.endAt, value('startAt')),
    // Follows from the above, and stops an index scan short of all the later days.
    lt(bookings.endAt, sql`${value('endAt')}::timestamptz + ${longestBooking}`),
  );

const selectHolds = prepared('space_holds', (db) =>
  db
    .select({ spaceId: bookings.spaceId, blockBookingId: bookings.blockBookingId })
    .from(bookings)
    .where(
      and(
        eq(bookings.orgId, given('orgId')),
        eq(bookings.siteId, given('siteId')),
        holdsSpaceInRange(),
      ),
    ),
);

/** What holds a space at a site in a range. */
export const listHolds = ({ db, orgId }, { siteId, startAt, endAt }) =>
  selectHolds(db, { orgId, siteId, startAt, endAt });

const selectBlockIds = prepared('team_blocks', (db) =>
  db
    .select({ ids: idText(spaces.id) })
    .from(spaces)
    .where(and(eq(spaces.orgId, given('orgId')), sql`${spaces.type} = 'team_block'`)),
);

const readBlockIds = fromLayout(1000, async ({ db, orgId }) => {
  const [{ ids }] = await selectBlockIds(db, { orgId });
  return new Set(ids?.split(' '));
});

/** The ids of a team block's desks, or nothing for any other space. */
export async function findBlockDeskIds(ctx, id) {
  if (!(await readBlockIds(ctx)).has(id)) return undefined;
  const desks = await ctx.db
    .select({ id: spaces.id })
    .from(spaces)
    .where(and(eq(spaces.blockId, id), eq(spaces.type, 'desk')));
  return desks.map((desk) => desk.id);
}
