import { and, countDistinct, desc, eq, getTableColumns, gte, lte, ne, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { queryPage } from '../../db/paging.js';
import { users } from '../../db/schema/people.js';
import { takesDaysOff, timeOff } from '../../db/schema/schedule.js';
import { alphabetical, matching } from '../../db/tables.js';
import { readComingDays } from '../dayPlans/read.js';
import { colleagueFields } from '../people/visible.js';
import { answersToCaller, findApprovers } from './approvers.js';

const soonestFirst = [timeOff.startDate, timeOff.half, timeOff.id];
const latestFirst = [desc(timeOff.startDate), desc(timeOff.createdAt), timeOff.id];

export async function listOwnTimeOff(ctx, { when, ...paging }) {
  const { db, caller } = ctx;
  const [{ today }, { lead }] = await Promise.all([
    readComingDays(ctx),
    findApprovers(ctx, caller),
  ]);
  // A rejection stays in view until its dates have passed, so that it is not missed.
  const upcoming = and(gte(timeOff.endDate, today), ne(timeOff.state, 'cancelled'));
  const page = await queryPage(
    db
      .select({ ...getTableColumns(timeOff), decidedByName: users.name })
      .from(timeOff)
      .leftJoin(users, eq(users.id, timeOff.decidedById))
      .where(and(eq(timeOff.userId, caller.id), { upcoming, past: not(upcoming) }[when]))
      .orderBy(...(when === 'upcoming' ? soonestFirst : latestFirst)),
    paging,
  );
  return { ...page, leadName: lead?.name ?? null };
}

function countTeammatesOff(db) {
  const others = alias(timeOff, 'others');
  const teammates = alias(users, 'teammates');
  return db
    .select({ heads: countDistinct(teammates.id) })
    .from(teammates)
    .innerJoin(others, eq(others.userId, teammates.id))
    .where(
      and(
        eq(teammates.teamId, users.teamId),
        ne(teammates.id, users.id),
        teammates.active,
        takesDaysOff(others),
        lte(others.startDate, timeOff.endDate),
        gte(others.endDate, timeOff.startDate),
      ),
    );
}

/** The requests that wait for the caller, or those that the caller has decided. */
export async function listApprovals(ctx, { state, q, sort, order, ...paging }) {
  const { db, caller, orgId } = ctx;
  const pending = state === 'pending';
  const whose = pending
    ? and(eq(timeOff.state, 'pending'), answersToCaller(ctx))
    : eq(timeOff.decidedById, caller.id);
  // Unless asked otherwise, what waits is listed soonest first and what is decided latest first.
  const reversed = order ? order === 'desc' : !pending;
  const name = alphabetical(users.name);
  const sorts = {
    when: reversed ? latestFirst : soonestFirst,
    person: [reversed ? desc(name) : name, ...soonestFirst],
  };
  const { items, nextCursor } = await queryPage(
    db
      .select({
        ...getTableColumns(timeOff),
        person: colleagueFields,
        teammatesOff: sql`${countTeammatesOff(db)}`.mapWith(Number),
        total: sql`count(*) over ()`.mapWith(Number),
      })
      .from(timeOff)
      .innerJoin(users, eq(users.id, timeOff.userId))
      .where(and(eq(timeOff.orgId, orgId), whose, matching(q, users.name)))
      .orderBy(...sorts[sort]),
    paging,
  );
  return {
    items: items.map(({ total: _, ...request }) => request),
    nextCursor,
    total: items[0]?.total ?? 0,
  };
}
