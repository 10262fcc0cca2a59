import { datesBetween, isWeekend } from '@hereabouts/domain/time';
import { and, count, countDistinct, eq, inArray, isNotNull, ne, or, sql } from 'drizzle-orm';
import { bookings, isNoShow } from '../../db/schema/bookings.js';
import { turnedAway } from '../../db/schema/entry.js';
import { dayPlans } from '../../db/schema/schedule.js';
import { floors, sites, spaces } from '../../db/schema/workplace.js';
import { sightings, within } from '../entry/sightings.js';
import { findSite, naturally } from '../sites.js';

const isDeskInUse = and(eq(spaces.type, 'desk'), spaces.active);

async function countByDay(db, source, where) {
  const rows = await db
    .select({ date: source.date, heads: count() })
    .from(source)
    .where(where)
    .groupBy(source.date);
  return (day) => rows.find(({ date }) => date === day)?.heads ?? 0;
}

async function readDays(db, scope) {
  const signs = sightings(db, scope);
  const visits = db.selectDistinct({ date: signs.date, userId: signs.userId }).from(signs);
  const [planned, attended, refused] = await Promise.all([
    countByDay(db, dayPlans, within(dayPlans, scope)),
    countByDay(db, visits.as('visits')),
    countByDay(db, turnedAway, within(turnedAway, scope)),
  ]);
  return datesBetween(scope.from, scope.to).map((date) => ({
    date,
    planned: planned(date),
    attended: attended(date),
    turnedAway: refused(date),
  }));
}

/** How many of each floor's desks, and each of its zones', were checked in to on a day. */
async function readDeskUse(db, scope, chosen) {
  const [zones, used] = await Promise.all([
    db
      .select({
        siteId: floors.siteId,
        floorId: floors.id,
        floor: floors.name,
        zone: spaces.zone,
        desks: count(),
      })
      .from(spaces)
      .innerJoin(floors, eq(floors.id, spaces.floorId))
      .where(and(inArray(floors.siteId, scope.siteIds), isDeskInUse))
      .groupBy(floors.id, spaces.zone),
    db
      .select({
        siteId: bookings.siteId,
        floorId: spaces.floorId,
        zone: spaces.zone,
        date: bookings.date,
        desks: countDistinct(spaces.id),
      })
      .from(bookings)
      .innerJoin(spaces, eq(spaces.id, bookings.spaceId))
      .where(and(within(bookings, scope), isNotNull(bookings.checkedInAt), isDeskInUse))
      .groupBy(bookings.siteId, bookings.date, spaces.floorId, spaces.zone),
  ]);
  const sum = (rows) => rows.reduce((total, { desks }) => total + desks, 0);
  zones.sort((a, b) => naturally(a.floor, b.floor) || naturally(a.zone ?? '', b.zone ?? ''));

  return chosen.flatMap((site) => {
    const here = ({ siteId }) => siteId === site.id;
    const dates = [...new Set(used.filter(here).map(({ date }) => date))];
    // Weekends, closed days and the days before going live would drag the average down.
    const workdays = dates.filter((date) => !isWeekend(date)).length;
    const figures = (parts, rows) => ({
      desks: sum(parts),
      average: workdays && sum(rows.filter(({ date }) => !isWeekend(date))) / workdays,
      peak: Math.max(0, ...dates.map((day) => sum(rows.filter(({ date }) => date === day)))),
    });
    return [...new Set(zones.filter(here).map(({ floorId }) => floorId))].map((id) => {
      const onFloor = ({ floorId }) => floorId === id;
      const [parts, rows] = [zones.filter(onFloor), used.filter(onFloor)];
      return {
        id,
        name: parts[0].floor,
        siteName: site.name,
        ...figures(parts, rows),
        zones: parts.map((part) => {
          const inZone = rows.filter(({ zone }) => zone === part.zone);
          return { name: part.zone, ...figures([part], inZone) };
        }),
      };
    });
  });
}

// A booking that ended before its check-in closed, or is still open, is neither kept nor missed.
const readNoShows = (db, scope) =>
  db
    .select({
      type: spaces.type,
      due: count(),
      missed: sql`count(*) filter (where ${isNoShow()})`.mapWith(Number),
    })
    .from(bookings)
    .innerJoin(spaces, eq(spaces.id, bookings.spaceId))
    .where(
      and(
        within(bookings, scope),
        ne(spaces.type, 'team_block'),
        or(isNoShow(), isNotNull(bookings.checkedInAt)),
      ),
    )
    .groupBy(spaces.type)
    .orderBy(spaces.type);

/** Totals only: nothing here names a person. */
export async function readOverview(ctx, { siteId, from, to }) {
  // With no site named, the days of one that has since been deleted still count.
  const chosen = siteId
    ? [await findSite(ctx, siteId)]
    : await ctx.db.select().from(sites).where(eq(sites.orgId, ctx.orgId)).orderBy(sites.name);
  const scope = { siteIds: chosen.map(({ id }) => id), from, to };
  const [days, floorUse, noShows] = await Promise.all([
    readDays(ctx.db, scope),
    readDeskUse(ctx.db, scope, chosen),
    readNoShows(ctx.db, scope),
  ]);
  return { days, floors: floorUse, noShows };
}
