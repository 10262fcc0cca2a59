import { closureOn } from '@hereabouts/domain/closures';
import { dateIn } from '@hereabouts/domain/time';
import { and, count, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { arrivals } from '../../db/schema/entry.js';
import { teams, users } from '../../db/schema/people.js';
import { dayPlans } from '../../db/schema/schedule.js';
import { alphabetical, matching, tablePage } from '../../db/tables.js';
import { listSites } from '../sites.js';
import { findGuardedSite } from './gateKeys.js';
import { sightings, within } from './sightings.js';

const BY_NAME = [alphabetical(users.name), users.id];

export async function describeGate(ctx) {
  const sites = (await listSites(ctx)).filter(({ id }) => !ctx.gate || id === ctx.gate.siteId);
  return {
    keyName: ctx.gate?.name ?? null,
    sites: sites.map((site) => {
      const { id, name, timezone, entryMode } = site;
      const closedToday = closureOn(site, dateIn(ctx.clock.now(), timezone))?.reason ?? null;
      return { id, name, timezone, entryMode, closedToday };
    }),
  };
}

// Plans and sightings are stacked and grouped, not joined. PostgreSQL has no statistics for today
// yet, and would join them in a nested loop.
function visitsOn(db, siteId, date) {
  const scope = { siteIds: [siteId], from: date, to: date };
  const signs = sightings(db, scope);
  const { userId, start, end } = dayPlans;
  const rows = db
    .select({
      userId: signs.userId,
      method: signs.method,
      at: signs.at,
      leftAt: signs.leftAt,
      start: sql`null::time`.as('start'),
      end: sql`null::time`.as('end'),
    })
    .from(signs)
    .unionAll(
      db
        .select({ userId, method: sql`null`, at: sql`null`, leftAt: sql`null`, start, end })
        .from(dayPlans)
        .where(within(dayPlans, scope)),
    )
    .as('stacked');
  const leftAt = sql`case when max(${rows.leftAt}) >= max(${rows.at}) then max(${rows.leftAt}) end`;
  return db
    .select({
      userId: rows.userId,
      start: sql`min(${rows.start})`.mapWith(start).as('planned_start'),
      end: sql`min(${rows.end})`.mapWith(end).as('planned_end'),
      arrivedAt: sql`min(${rows.at})`.mapWith(arrivals.arrivedAt).as('first_seen_at'),
      leftAt: leftAt.mapWith(arrivals.leftAt).as('last_left_at'),
      knownBy: sql`array_remove(array_agg(distinct ${rows.method}), null)`.as('known_by'),
    })
    .from(rows)
    .groupBy(rows.userId)
    .as('visits');
}

/** The roll holds everyone who plans to be at a site today, or was seen there, and nobody else. */
async function todaysRoll(ctx, siteId) {
  const date = dateIn(ctx.clock.now(), (await findGuardedSite(ctx, siteId)).timezone);
  const visits = visitsOn(ctx.db, siteId, date);
  const { start, end, arrivedAt, leftAt, knownBy } = visits;
  const { id, name, avatarUrl } = users;
  const team = sql`${teams.name}`.as('team');
  const select = (fields, ...conditions) =>
    ctx.db
      .select(fields)
      .from(visits)
      .innerJoin(users, eq(id, visits.userId))
      .leftJoin(teams, eq(teams.id, users.teamId))
      .where(and(or(users.active, isNotNull(arrivedAt)), ...conditions));
  return {
    date,
    select,
    entry: { id, name, avatarUrl, team, start, end, arrivedAt, leftAt, knownBy },
  };
}

export async function pageRoll(ctx, siteId, { q, show, ...view }) {
  const { date, select, entry } = await todaysRoll(ctx, siteId);
  const { arrivedAt } = entry;
  const shown = { awaited: isNull(arrivedAt), arrived: isNotNull(arrivedAt) }[show];
  const sorts = { name: BY_NAME, arrival: [sql`coalesce(${arrivedAt}, '-infinity')`, ...BY_NAME] };
  const [page, [counts]] = await Promise.all([
    tablePage(ctx.db, select(entry, shown, matching(q, users.name)), sorts, view),
    select({ all: count(), arrived: count(arrivedAt) }),
  ]);
  return { ...page, date, counts: { ...counts, awaited: counts.all - counts.arrived } };
}

/** In one query, so that nobody falls between two pages of a list that is used for a roll call. */
export async function wholeRoll(ctx, siteId) {
  const { date, select, entry } = await todaysRoll(ctx, siteId);
  const items = await select(entry).orderBy(...BY_NAME);
  return { date, asOf: ctx.clock.now(), items, nextCursor: null };
}
