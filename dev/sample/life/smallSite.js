import { DAY, addDays, dateIn, isWeekend, rangeOn, shift } from '@hereabouts/domain/time';
import { and, eq } from 'drizzle-orm';
import { dayPlans } from '../../../server/db/schema/schedule.js';
import { change } from '../../../server/services/change.js';
import { editDayPlan } from '../../../server/services/dayPlans/set.js';
import { recordArrival } from '../../../server/services/entry/arrivals.js';
import { lockPeople } from '../../../server/services/locks.js';
import { actingAs, unlessRefused } from '../acting.js';
import { LARKSPUR } from '../companies.js';
import { chance } from '../stable.js';
import { isTestLogin } from '../usualWeeks.js';
import { BOATHOUSE, LONDON } from '../workplace.js';

const DAYS_AGO = [1, 2, 3, 4, 5, 6];
const MOST_TOO_MANY = 4;

const locals = LARKSPUR.users.filter((one) => one.habits.site === LONDON && !isTestLogin(one));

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
  const hopefuls = locals
    .filter(({ id }) => remote.some(({ userId }) => userId === id))
    .slice(0, BOATHOUSE.capacity + Math.ceil(chance(date, 'crowd') * MOST_TOO_MANY));
  for (const person of hopefuls) await spendTheDay(deps, person, date).catch(unlessRefused);
}

/** On the last few working days, more people wanted the Boathouse than it holds. */
export default async function crowdTheSmallSite(deps) {
  const today = dateIn(deps.clock.now(), BOATHOUSE.timezone);
  const dates = DAYS_AGO.map((days) => addDays(today, -days)).filter((date) => !isWeekend(date));
  for (const date of dates) await crowdOn(deps, date);
}
