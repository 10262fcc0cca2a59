import { closedRefusal } from '@hereabouts/domain/closures';
import { Refusal } from '@hereabouts/domain/refusal';
import { timeIn } from '@hereabouts/domain/time';
import { halfDayOf, touchedByHalfDay } from '@hereabouts/domain/timeOffRules';
import { bookingLine, longDate } from '@hereabouts/domain/wording';
import { and, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import { organisations } from '../../db/schema/organisations.js';
import { dayPlans, takesDaysOff, timeOff } from '../../db/schema/schedule.js';
import { isWaiting, waitlist } from '../../db/schema/usualWeek.js';
import { change } from '../change.js';
import { eachContained } from '../contained.js';
import { readPlan } from '../dayPlans/read.js';
import { placesLeftAt } from '../dayPlans/places.js';
import { setDayPlan } from '../dayPlans/set.js';
import { lockPeople } from '../locks.js';
import { listSites } from '../sites.js';
import { createDeskPool, isLostRace } from './deskPool.js';
import { findEntry } from './entries.js';

const deskNotice = (booking) => ({
  kind: 'waitlist.desk',
  title: 'A desk came free, and it is yours',
  body: `${bookingLine(booking)}. Check in by ${timeIn(booking.checkInClosesAt, booking.site.timezone)}, or cancel it for the next in line.`,
  link: `/bookings/${booking.id}`,
});

const placeNotice = ({ date, wantsDesk }, site) => ({
  kind: 'waitlist.place',
  title: `You have a place at ${site.name}`,
  body: `${longDate(date)} is now an office day.${wantsDesk ? " You're still in line for a desk." : ''}`,
  link: `/schedule?date=${date}`,
});

/** The entry's range, less a half day taken since. Nothing, if none of it is left. */
function workedRange({ date, startAt, endAt }, plan, site, now) {
  const halfDay = halfDayOf(plan);
  const desk = { date, startAt, endAt, site, space: { type: 'desk' }, state: 'checked_in' };
  const [touched] = halfDay ? touchedByHalfDay([desk], halfDay, now) : [];
  return touched ? touched.trimmedTo : { startAt, endAt };
}

function hoursWaitedFor(entry, plan, { timezone }) {
  const hours = { start: timeIn(entry.startAt, timezone), end: timeIn(entry.endAt, timezone) };
  return hours.start < hours.end && !halfDayOf(plan) ? hours : {};
}

async function serveEntry(tx, { id, userId, date }, site, pool) {
  const [person] = await lockPeople(tx, [userId]);
  const entry = await findEntry(tx, userId, date);
  if (entry?.id !== id) return {};
  const plan = await readPlan(tx, person, date);
  const origin = entry.origin === 'job' ? 'job' : 'waitlist';
  const range = entry.wantsDesk && workedRange(entry, plan, site, tx.now);
  const free = range ? await pool.freeFor(tx, userId, range) : [];
  const desk = free.length > 0 && (await pool.choose(tx, person, free, range));
  if (!desk && !entry.wantsPlace) return {};

  const tookPlace = plan.siteId !== site.id;
  if (tookPlace) {
    const hours = hoursWaitedFor(entry, plan, site);
    await setDayPlan(tx, person, plan, { status: 'office', siteId: site.id, ...hours, origin });
  }
  const booking =
    desk &&
    (await pool.book(tx, person, desk, range, { origin }).catch((error) => {
      // Someone at their booking limit can still take the place.
      if (!entry.wantsPlace || !(error instanceof Refusal) || isLostRace(error)) throw error;
    }));
  tx.notify(userId, booking ? deskNotice(booking) : placeNotice(entry, site));
  return { tookPlace };
}

const halfDays = sql`(
  select coalesce(json_agg(json_build_object(
    'half', ${timeOff.half}, 'splitAt', to_char(${timeOff.splitAt}, 'HH24:MI')
  )), '[]')
  from ${timeOff}
  where ${timeOff.userId} = ${waitlist.userId} and ${timeOff.startDate} = ${waitlist.date}
    and ${takesDaysOff()}
)`;

const inLine = ({ siteId, date }) =>
  and(eq(waitlist.siteId, siteId), eq(waitlist.date, date), isWaiting());

const dissolveLine = (ctx, line, body) =>
  change(ctx, async (tx) => {
    const ended = await tx.db
      .update(waitlist)
      .set({ state: 'left' })
      .where(inLine(line))
      .returning();
    for (const { userId } of ended) {
      tx.notify(userId, {
        kind: 'waitlist.ended',
        title: 'A waitlist that you were on has closed',
        body,
        link: `/schedule?date=${line.date}`,
      });
    }
  });

async function serveLine(ctx, line) {
  const site = (await listSites(ctx)).find(({ id }) => id === line.siteId);
  if (!site) return dissolveLine(ctx, line, `The site for ${longDate(line.date)} was removed.`);
  const closed = closedRefusal(site, line.date);
  if (closed) return dissolveLine(ctx, line, closed.message);

  const entries = await ctx.db
    .select({
      ...getTableColumns(waitlist),
      hasPlace: sql`${dayPlans.siteId} = ${waitlist.siteId}`,
      timeOff: halfDays,
    })
    .from(waitlist)
    .leftJoin(dayPlans, and(eq(dayPlans.userId, waitlist.userId), eq(dayPlans.date, waitlist.date)))
    .where(inLine(line))
    .orderBy(waitlist.turn);
  const now = ctx.clock.now();
  const ranges = new Map(
    entries.map((entry) => [entry, workedRange(entry, entry, site, now) ?? entry]),
  );
  if (ranges.size === 0) return;
  const pool = createDeskPool(site, line.date, [...ranges.values()]);
  let places = await placesLeftAt(ctx, site, line.date);
  for (const [entry, range] of ranges) {
    if (!entry.hasPlace && places <= 0) continue;
    if (!entry.wantsPlace && (await pool.freeFor(ctx, entry.userId, range)).length === 0) continue;
    const turn = await pool.takeTurn(ctx, (tx) => serveEntry(tx, entry, site, pool));
    if (turn.tookPlace) places -= 1;
    if (turn.refusal?.code === 'site_full') places = 0;
  }
}

/** Gives each free desk and place to the first in line who can take it, in every organisation. */
export async function serveWaitlist(deps) {
  const { db, clock } = deps;
  await db
    .update(waitlist)
    .set({ state: 'missed' })
    .where(and(isWaiting(), lte(waitlist.endAt, clock.now())));
  const lines = await db
    .selectDistinct({ orgId: waitlist.orgId, siteId: waitlist.siteId, date: waitlist.date })
    .from(waitlist)
    .innerJoin(organisations, eq(organisations.id, waitlist.orgId))
    .where(and(isWaiting(), organisations.subscriptionActive))
    .orderBy(waitlist.date);
  await eachContained(deps, lines, serveLine);
}
