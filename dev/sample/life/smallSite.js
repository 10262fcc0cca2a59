import { DAY, addDays, dateIn, datesBetween, rangeOn, shift } from '@hereabouts/domain/time';
import { and, eq } from 'drizzle-orm';
import { dayPlans } from '../../../server/db/schema/schedule.js';
import { change } from '../../../server/services/change.js';
import { editDayPlan } from '../../../server/services/dayPlans/set.js';
import { recordArrival } from '../../../server/services/entry/arrivals.js';
import { lockPeople } from '../../../server/services/locks.js';
import { actingAs, unlessRefused } from '../acting.js';
import { LARKSPUR } from '../companies.js';
import { DAYS_LIVED, boathouseHopefuls } from '../habits.js';
import { BOATHOUSE } from '../workplace.js';

async function spendTheDay(deps, person, date) {
  const plan = { date, start: '09:00', end: '17:00', status: 'office', siteId: BOATHOUSE.id };
  const { startAt, endAt } = rangeOn(date, plan, BOATHOUSE.timezone);
  const updatedAt = shift(endAt, -DAY);
  await editDayPlan(actingAs(deps, person, updatedAt), { ...plan, updatedAt });
  await change(actingAs(deps, person, startAt), async (tx) =>
    recordArrival(tx, ...(await lockPeople(tx, [person.id])), BOATHOUSE, 'geofence'),
  );
}

async function crowdOn(deps, date) {
  const onTheDay = (condition) => and(eq(dayPlans.date, date), condition);
  if (await deps.db.$count(dayPlans, onTheDay(eq(dayPlans.siteId, BOATHOUSE.id)))) return;
  const remote = await deps.db
    .select()
    .from(dayPlans)
    .where(onTheDay(eq(dayPlans.status, 'remote')));
  const atHome = LARKSPUR.users.filter(({ id }) => remote.some(({ userId }) => userId === id));
  for (const person of boathouseHopefuls(atHome, date))
    await spendTheDay(deps, person, date).catch(unlessRefused);
}

/** On the last few working days, more people wanted the Boathouse than it holds. */
export default async function crowdTheSmallSite(deps) {
  const today = dateIn(deps.clock.now(), BOATHOUSE.timezone);
  for (const date of datesBetween(addDays(today, -DAYS_LIVED), addDays(today, -1)))
    await crowdOn(deps, date);
}
