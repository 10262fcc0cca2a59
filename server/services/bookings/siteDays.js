import { and, count, eq, inArray } from 'drizzle-orm';
import { dayPlans } from '../../db/schema/schedule.js';

/** Gives each of `days` the `placesLeft` at a site on its date. */
export async function withSiteDays({ db }, site, days) {
  const dates = days.map(({ date }) => date);
  const rows = await db
    .select({ date: dayPlans.date, heads: count() })
    .from(dayPlans)
    .where(and(eq(dayPlans.siteId, site.id), inArray(dayPlans.date, dates)))
    .groupBy(dayPlans.date);
  return days.map((day) => {
    const heads = rows.find(({ date }) => date === day.date)?.heads ?? 0;
    return { ...day, placesLeft: Math.max(site.capacity - heads, 0) };
  });
}
