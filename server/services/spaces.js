import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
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

const desks = alias(spaces, 'desks');

const selectBlocks = prepared('team_blocks', (db) =>
  db
    .select({ id: spaces.id, deskIds: sql`array_remove(array_agg(${desks.id}), null)` })
    .from(spaces)
    .leftJoin(desks, and(eq(desks.blockId, spaces.id), eq(desks.type, 'desk')))
    .where(and(eq(spaces.orgId, given('orgId')), eq(spaces.type, 'team_block')))
    .groupBy(spaces.id),
);

const listBlocks = fromLayout(1000, async ({ db, orgId }) => {
  const blocks = await selectBlocks(db, { orgId });
  return new Map(blocks.map(({ id, deskIds }) => [id, deskIds]));
});

/** The ids of a team block's desks, or nothing for any other space. */
export const findBlockDeskIds = async (ctx, id) => (await listBlocks(ctx)).get(id);
