import { dateIn } from '@hereabouts/domain/time';
import { and, count, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { teams, users } from '../../db/schema/people.js';
import { dayPlans } from '../../db/schema/schedule.js';
import { alphabetical, matching, tablePage } from '../../db/tables.js';
import { listSites } from '../sites.js';
import { findGuardedSite } from './gateKeys.js';
import { sightings } from './sightings.js';

const BY_NAME = [alphabetical(users.name), users.id];

export async function describeGate(ctx) {
  const sites = (await listSites(ctx)).filter(({ id }) => !ctx.gate || id === ctx.gate.siteId);
  return {
    keyName: ctx.gate?.name ?? null,
    sites: sites.map(({ id, name, timezone, entryMode }) => ({ id, name, timezone, entryMode })),
  };
}

/** The roll holds everyone who plans to be at a site today, or was seen there, and nobody else. */
async function todaysRoll(ctx, siteId) {
  const { db, orgId } = ctx;
  const date = dateIn(ctx.clock.now(), (await findGuardedSite(ctx, siteId)).timezone);
  const signs = sightings(db, { siteIds: [siteId], from: date, to: date });
  const leftAt = sql`case when max(${signs.leftAt}) >= max(${signs.at}) then max(${signs.leftAt}) end`;
  const asInstant = (value) => new Date(value);
  const seen = db
    .select({
      userId: signs.userId,
      arrivedAt: sql`min(${signs.at})`.mapWith(asInstant).as('first_seen_at'),
      leftAt: leftAt.mapWith(asInstant).as('last_left_at'),
      knownBy: sql`array_agg(distinct ${signs.method})`.as('known_by'),
    })
    .from(signs)
    .groupBy(signs.userId)
    .as('seen');
  const select = (fields, ...conditions) =>
    db
      .select(fields)
      .from(users)
      .leftJoin(teams, eq(teams.id, users.teamId))
      .leftJoin(seen, eq(seen.userId, users.id))
      .leftJoin(
        dayPlans,
        and(eq(dayPlans.userId, users.id), eq(dayPlans.date, date), eq(dayPlans.siteId, siteId)),
      )
      .where(
        and(
          eq(users.orgId, orgId),
          or(and(isNotNull(dayPlans.userId), users.active), isNotNull(seen.userId)),
          ...conditions,
        ),
      );
  const entry = {
    id: users.id,
    name: users.name,
    avatarUrl: users.avatarUrl,
    team: sql`${teams.name}`.as('team'),
    start: dayPlans.start,
    end: dayPlans.end,
    arrivedAt: seen.arrivedAt,
    leftAt: seen.leftAt,
    knownBy: seen.knownBy,
  };
  return { date, seen, select, entry };
}

export async function pageRoll(ctx, siteId, { q, show, ...view }) {
  const { date, seen, select, entry } = await todaysRoll(ctx, siteId);
  const shown = { awaited: isNull(seen.userId), arrived: isNotNull(seen.userId) }[show];
  const sorts = {
    name: BY_NAME,
    arrival: [sql`coalesce(${seen.arrivedAt}, '-infinity')`, ...BY_NAME],
  };
  const [page, [counts]] = await Promise.all([
    tablePage(ctx.db, select(entry, shown, matching(q, users.name)), sorts, view),
    select({ all: count(), arrived: count(seen.userId) }),
  ]);
  return { ...page, date, counts: { ...counts, awaited: counts.all - counts.arrived } };
}

/** In one query, so that nobody falls between two pages of a list that is used for a roll call. */
export async function wholeRoll(ctx, siteId) {
  const { date, select, entry } = await todaysRoll(ctx, siteId);
  const items = await select(entry).orderBy(...BY_NAME);
  return { date, asOf: ctx.clock.now(), items, nextCursor: null };
}
