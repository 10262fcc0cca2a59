import { and, eq, inArray, notInArray, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { activityLog } from '../../db/schema/activity.js';
import { users } from '../../db/schema/people.js';
import { matching, tablePage } from '../../db/tables.js';

const actors = alias(users, 'actors');
const subjects = alias(users, 'subjects');

const topic = sql`split_part(${activityLog.action}, '.', 1)`;
const BOOKINGS = ['booking', 'waitlist'];
const SCHEDULE = ['plan', 'time_off'];

const AREAS = {
  bookings: inArray(topic, BOOKINGS),
  schedule: inArray(topic, SCHEDULE),
  // What an admin or the operator did, leaving out an admin's own plans and bookings.
  admin: or(
    eq(topic, 'operator'),
    and(
      activityLog.byAdmin,
      or(
        notInArray(topic, [...BOOKINGS, ...SCHEDULE]),
        sql`${activityLog.actorId} is distinct from ${activityLog.personId}`,
      ),
    ),
  ),
};

function mentions({ db, orgId }, q) {
  const named = db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.orgId, orgId), matching(q, users.name)));
  return or(
    inArray(activityLog.actorId, named),
    inArray(activityLog.personId, named),
    matching(q, activityLog.summary),
  );
}

export function listActivity(ctx, { q, area, ...view }) {
  const { id, action, summary, createdAt } = activityLog;
  const actorName = sql`coalesce(${actors.name}, case when ${activityLog.byAdmin} is not null then 'Someone erased' end)`;
  const query = ctx.db
    .select({
      id,
      action,
      summary,
      createdAt,
      actorName: actorName.as('actor_name'),
      personName: subjects.name,
    })
    .from(activityLog)
    .leftJoin(actors, eq(actors.id, activityLog.actorId))
    .leftJoin(subjects, eq(subjects.id, activityLog.personId))
    .where(and(eq(activityLog.orgId, ctx.orgId), AREAS[area], q ? mentions(ctx, q) : undefined));
  return tablePage(ctx.db, query, { when: [id] }, view);
}
