import { hoursToBook } from '@hereabouts/domain/planRules';
import { DAY, MINUTE, addDays, dateIn, rangeOn, shift } from '@hereabouts/domain/time';
import { usualOn } from '@hereabouts/domain/usualWeek';
import { and, eq, lte } from 'drizzle-orm';
import { bookings } from '../../../server/db/schema/bookings.js';
import { usualWeeks } from '../../../server/db/schema/usualWeek.js';
import { checkInAsCaller } from '../../../server/services/bookings/checkIn.js';
import { createBooking } from '../../../server/services/bookings/requests.js';
import { settleBookings } from '../../../server/services/bookings/settle.js';
import { readPlans } from '../../../server/services/dayPlans/read.js';
import { editDayPlan } from '../../../server/services/dayPlans/set.js';
import { fillUsualWeeks } from '../../../server/services/usualWeek/fill.js';
import { saveUsualWeek } from '../../../server/services/usualWeek/save.js';
import { actingAs, unlessRefused } from '../acting.js';
import { LARKSPUR } from '../companies.js';
import { DAYS_LIVED, desksFor, statusOn, staysAway } from '../habits.js';
import { TEST_LOGINS, isTestLogin } from '../logins.js';
import { USUAL_WEEKS } from '../usualWeeks.js';

const DAYS_AHEAD = 9;

async function liveDay(deps, person, plan, today) {
  const { site } = person.habits;
  const now = deps.clock.now();
  // Whenever the app is opened, the first test login has a desk that is waiting for a check-in.
  const showcase = person.email === TEST_LOGINS[0].email && plan.date === today;
  const status = showcase ? 'office' : statusOn(person, plan.date);
  if (!status) return;

  const range = rangeOn(plan.date, showcase ? hoursToBook(plan, site, now) : plan, site.timezone);
  const when = showcase ? now : new Date(Math.min(shift(range.startAt, -DAY), now));
  const ctx = actingAs(deps, person, when);
  const { date, start, end } = plan;
  await editDayPlan(ctx, { date, start, end, status, siteId: site.id, updatedAt: when });
  const leftToTry = isTestLogin(person) && date >= today && !showcase;
  if (status !== 'office' || leftToTry) return;
  // Someone's usual week may have taken the first choice.
  for (const { id } of desksFor(person, date).slice(0, showcase ? Infinity : 1)) {
    if (await createBooking(ctx, { spaceId: id, ...range }).catch(unlessRefused)) return;
  }
}

async function turnUp(deps, person, today) {
  const started = await deps.db
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.ownerId, person.id),
        eq(bookings.state, 'booked'),
        lte(bookings.startAt, deps.clock.now()),
      ),
    );
  for (const { id, date, startAt } of started) {
    if (staysAway(person, date) || (isTestLogin(person) && date === today)) continue;
    await checkInAsCaller(actingAs(deps, person, shift(startAt, -4 * MINUTE)), id, {}).catch(
      unlessRefused,
    );
  }
}

async function keepUsualWeeks(deps) {
  for (const [person, week] of USUAL_WEEKS) {
    const isSet = await deps.db.$count(usualWeeks, eq(usualWeeks.userId, person.id));
    if (!isSet) await saveUsualWeek(actingAs(deps, person), week).catch(unlessRefused);
  }
  await fillUsualWeeks(deps);
}

/** Fills in the days around today that nobody has planned yet, through the real operations. */
export default async function liveAroundToday(deps) {
  // One at a time: bookings that arrive together share a transaction, and with it one clock.
  for (const person of LARKSPUR.users) {
    const today = dateIn(deps.clock.now(), person.habits.site.timezone);
    const plans = await readPlans(
      deps,
      person,
      addDays(today, -DAYS_LIVED),
      addDays(today, DAYS_AHEAD),
    );
    const week = USUAL_WEEKS.get(person);
    for (const plan of plans.filter(({ confirmed }) => !confirmed)) {
      if (plan.date > today && week && usualOn(week, plan.date)) continue;
      await liveDay(deps, person, plan, today).catch(unlessRefused);
    }
    await turnUp(deps, person, today);
  }
  await settleBookings(deps);
  await keepUsualWeeks(deps);
}
