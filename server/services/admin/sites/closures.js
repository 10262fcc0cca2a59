import { fieldRefusal, notFound } from '@hereabouts/domain/refusal';
import { MAX_CLOSURES } from '@hereabouts/domain/schemas/sites';
import { addDays, dateIn } from '@hereabouts/domain/time';
import { dateSpan } from '@hereabouts/domain/wording';
import { and, between, eq } from 'drizzle-orm';
import { bookings } from '../../../db/schema/bookings.js';
import { dayPlans } from '../../../db/schema/schedule.js';
import { sites } from '../../../db/schema/workplace.js';
import { findSite } from '../../sites.js';
import { layoutChange } from './layoutChange.js';
import { vacate } from './vacate.js';

// The list goes to every phone. Older closures live on in the activity log.
const DAYS_KEPT = 60;

function store(tx, site, closures, action, { startDate, endDate, reason }) {
  tx.log(action, {
    targetId: site.id,
    summary: `${site.name}, ${dateSpan(startDate, endDate)}: ${reason}`,
  });
  const inOrder = closures.toSorted((one, other) => one.startDate.localeCompare(other.startDate));
  return tx.db.update(sites).set({ closures: inOrder }).where(eq(sites.id, site.id));
}

function closureProblem({ startDate, endDate }, others, today) {
  if (startDate < today) return 'That day has already passed.';
  const clash = others.find((other) => other.startDate <= endDate && startDate <= other.endDate);
  if (clash) return `The site is already closed on ${dateSpan(clash.startDate, clash.endDate)}.`;
  return others.length >= MAX_CLOSURES && `A site can have ${MAX_CLOSURES} closures at a time.`;
}

export const closeSite = (ctx, id, { cancelBookings, ...closure }) =>
  layoutChange(ctx, async (tx) => {
    const site = await findSite(tx, id);
    const today = dateIn(tx.now, site.timezone);
    const others = site.closures.filter(({ endDate }) => endDate >= addDays(today, -DAYS_KEPT));
    const problem = closureProblem(closure, others, today);
    if (problem) throw fieldRefusal('bad_closure', 'startDate', problem);

    const covers = (table) =>
      and(eq(table.siteId, id), between(table.date, closure.startDate, closure.endDate));
    await vacate(tx, {
      siteId: id,
      bookingsWhere: covers(bookings),
      plansWhere: covers(dayPlans),
      reason: `${site.name} is closed (${closure.reason}).`,
      cancelBookings,
    });
    await store(tx, site, [...others, closure], 'site.closed', closure);
    return closure;
  });

/** The plans and bookings that the closure ended do not come back. */
export const reopenSite = (ctx, { id, startDate }) =>
  layoutChange(ctx, async (tx) => {
    const site = await findSite(tx, id);
    const closure = site.closures.find((each) => each.startDate === startDate);
    if (!closure) throw notFound('closed day');
    await store(
      tx,
      site,
      site.closures.filter((other) => other !== closure),
      'site.reopened',
      closure,
    );
  });
