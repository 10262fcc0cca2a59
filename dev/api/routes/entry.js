import { byId, id } from '@hereabouts/domain/schemas/common';
import { and, eq, gt, isNotNull, isNull, min, ne, sql } from 'drizzle-orm';
import * as z from 'zod';
import { bookings, holdsSpace } from '../../../server/db/schema/bookings.js';
import { preferences, users } from '../../../server/db/schema/people.js';
import { floors, spaces } from '../../../server/db/schema/workplace.js';

const LABELS_SHOWN = 4;

/** The labels of a person's nearest bookings, then others, for the stand-in camera to look at. */
async function listLabels({ db, clock }, { userId, q }) {
  const nextStart = sql`(${db
    .select({ startAt: min(bookings.startAt) })
    .from(bookings)
    .where(
      and(
        eq(bookings.spaceId, spaces.id),
        eq(bookings.ownerId, userId),
        gt(bookings.endAt, clock.now()),
      ),
    )})`;
  // Those that stay free for longest come first, so that one can be booked by scanning it.
  const freeUntil = sql`(${db
    .select({ startAt: min(bookings.startAt) })
    .from(bookings)
    .where(and(eq(bookings.spaceId, spaces.id), holdsSpace()))}) desc nulls first`;
  const isElsewhere = ne(floors.siteId, preferences.defaultSiteId);
  const select = (isBooked, limit) =>
    db
      .select({ type: spaces.type, name: spaces.name, qrCode: spaces.qrCode })
      .from(spaces)
      .innerJoin(users, and(eq(users.orgId, spaces.orgId), eq(users.id, userId)))
      .innerJoin(floors, eq(floors.id, spaces.floorId))
      .leftJoin(preferences, eq(preferences.userId, users.id))
      .where(and(isBooked(nextStart), sql`strpos(lower(${spaces.name}), lower(${q})) > 0`))
      .orderBy(nextStart, spaces.type, isElsewhere, freeUntil, spaces.name)
      .limit(limit);
  const booked = await select(isNotNull, LABELS_SHOWN / 2);
  const others = await select(isNull, LABELS_SHOWN - booked.length);
  return { items: [...booked.map((label) => ({ ...label, booked: true })), ...others] };
}

export default [
  {
    route: 'GET /dev/labels',
    query: z.object({ userId: id, q: z.string().default('') }),
    handle: (deps, { query }) => listLabels(deps, query),
  },
  {
    route: 'GET /dev/sms',
    query: z.object({ to: z.string().optional(), limit: z.coerce.number().optional() }),
    handle: ({ smsCatcher }, { query }) => ({
      items: smsCatcher.textsTo(query.to).slice(0, query.limit),
    }),
  },
  {
    route: 'PUT /dev/organisations/:id/sign-on',
    params: byId,
    handle: (deps, { params }) => deps.signOn.connect(deps, params.id),
  },
];
