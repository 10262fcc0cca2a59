import { randomUUID } from 'node:crypto';
import { NEW_SPACE, endsBooking, spaceProblem } from '@hereabouts/domain/layoutRules';
import { leaverRefusal } from '@hereabouts/domain/planRules';
import { Refusal, enforce, fieldRefusal } from '@hereabouts/domain/refusal';
import { MAX_FLOOR_SPACES } from '@hereabouts/domain/schemas/spaces';
import { figure } from '@hereabouts/domain/wording';
import { and, eq, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';
import { bookings } from '../../../db/schema/bookings.js';
import { users } from '../../../db/schema/people.js';
import { spaces } from '../../../db/schema/workplace.js';
import { lockPeople } from '../../locks.js';
import { naturally } from '../../sites.js';
import { nameKey } from './layoutChange.js';
import { vacate } from './vacate.js';

const AS_GIVEN = {
  name: sql`excluded.name`,
  zone: sql`excluded.zone`,
  capacity: sql`excluded.capacity`,
  features: sql`excluded.features`,
  x: sql`excluded.x`,
  y: sql`excluded.y`,
  active: sql`excluded.active`,
  blockId: sql`excluded.block_id`,
  assignedUserId: sql`excluded.assigned_user_id`,
  deletedAt: sql`excluded.deleted_at`,
};

export const keyedById = (rows) => new Map(rows.map((row) => [row.id, row]));

/** A floor's spaces, in use or not, by id and in the order of their names. */
export async function readSpaces({ db }, floor) {
  const rows = await db
    .select({ ...getTableColumns(spaces), assignee: { name: users.name, email: users.email } })
    .from(spaces)
    .leftJoin(users, eq(users.id, spaces.assignedUserId))
    .where(and(eq(spaces.floorId, floor.id), isNull(spaces.deletedAt)));
  return keyedById(rows.sort((one, other) => naturally(one.name, other.name)));
}

export const freshSpace = (fields) => ({ ...NEW_SPACE, id: randomUUID(), ...fields });

/** Refuses what would be wrong with the floor once `changed` have replaced or joined `known`. */
export function checkSpaces(known, changed) {
  const all = keyedById([...known.values(), ...changed]);
  if (all.size > Math.max(known.size, MAX_FLOOR_SPACES)) {
    throw new Refusal(
      'floor_full',
      `A floor can hold ${figure(MAX_FLOOR_SPACES)} spaces. Split it into wings.`,
    );
  }
  const uses = new Map();
  for (const { name } of all.values()) uses.set(nameKey(name), (uses.get(nameKey(name)) ?? 0) + 1);
  for (const space of changed) {
    if (space.name !== known.get(space.id)?.name && uses.get(nameKey(space.name)) > 1) {
      throw fieldRefusal(
        'duplicate',
        'name',
        `This floor already has a space named ${space.name}.`,
      );
    }
    const problem = !space.deletedAt && spaceProblem(space, all.get(space.blockId));
    if (problem) throw new Refusal('bad_space', problem);
  }
}

/** The only code that adds or edits spaces. It ends the bookings that they can no longer hold. */
export async function storeSpaces(tx, floor, known, changed, { cancelBookings, askFirst } = {}) {
  checkSpaces(known, changed);
  const after = keyedById(changed);
  const spaceIds = [...after.keys()].filter((id) => known.has(id));
  const personIds = changed.flatMap(({ assignedUserId }) => assignedUserId ?? []);
  await vacate(tx, {
    personIds,
    spaceIds,
    bookingsWhere: and(eq(bookings.siteId, floor.siteId), inArray(bookings.spaceId, spaceIds)),
    isLost: (booking) =>
      endsBooking(known.get(booking.spaceId), after.get(booking.spaceId), booking),
    reason: 'That space is no longer available. Please book another.',
    cancelBookings,
    askFirst,
  });
  for (const person of await lockPeople(tx, personIds)) enforce(leaverRefusal(person));

  return tx.db
    .insert(spaces)
    .values(changed.map((space) => ({ ...space, orgId: tx.orgId, floorId: floor.id })))
    .onConflictDoUpdate({ target: spaces.id, set: AS_GIVEN })
    .returning();
}
