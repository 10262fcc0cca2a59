import { addDays, dateIn, datesBetween, rangeOn } from '@hereabouts/domain/time';
import { eq, inArray } from 'drizzle-orm';
import { bookings } from '../../server/db/schema/bookings.js';
import { arrivals, turnedAway } from '../../server/db/schema/entry.js';
import { users } from '../../server/db/schema/people.js';
import { dayPlans } from '../../server/db/schema/schedule.js';
import { inTransaction } from '../../server/db/transaction.js';
import { insertAll } from '../../server/services/change.js';
import { LARKSPUR } from './companies.js';
import { DAYS_LIVED, boathouseHopefuls, desksFor, statusOn, staysAway } from './habits.js';
import { BOATHOUSE } from './workplace.js';

// The longest period of the console's overview.
const DAYS_CHARTED = 90;

const { id: orgId, timezone } = LARKSPUR.organisation;

/** The fields that a plan, a booking and an arrival have in common. */
function visitTo(site, person, date) {
  const { defaultStart: start, defaultEnd: end } = person.preference;
  const range = rangeOn(date, { start, end }, site.timezone);
  return { person, userId: person.id, siteId: site.id, date, start, end, ...range };
}

function visitsOn(date) {
  const planning = (status) => LARKSPUR.users.filter((person) => statusOn(person, date) === status);
  const hopefuls = boathouseHopefuls(planning('remote'), date).map((person) =>
    visitTo(BOATHOUSE, person, date),
  );
  return {
    atDesks: planning('office').map((person) => visitTo(person.habits.site, person, date)),
    atBoathouse: hopefuls.slice(0, BOATHOUSE.capacity),
    refused: hopefuls.slice(BOATHOUSE.capacity),
  };
}

const asPlan = (visit) => ({ ...visit, status: 'office', updatedAt: visit.startAt });

const asBooking = ({ person, ...visit }) => ({
  ...visit,
  orgId,
  ownerId: person.id,
  spaceId: desksFor(person, visit.date)[0].id,
  createdAt: visit.startAt,
  ...(staysAway(person, visit.date)
    ? { state: 'released' }
    : { state: 'completed', checkedInAt: visit.startAt, checkInMethod: 'scan' }),
});

const asArrival = (visit) => ({
  ...visit,
  method: 'geofence',
  arrivedAt: visit.startAt,
  lapsesAt: visit.endAt,
});

/**
 * Gives the charts the office days before the last week, where they are missing. These go straight
 * into the tables, since playing them through the real operations would hold up the start.
 */
export const writeHistory = (deps) =>
  inTransaction(deps.db, async (db) => {
    const today = dateIn(deps.clock.now(), timezone);
    const staff = await db.select().from(users).where(eq(users.orgId, orgId));
    const ids = staff.map(({ id }) => id);
    const plans = await db.select().from(dayPlans).where(inArray(dayPlans.userId, ids));
    const planned = new Set(plans.map(({ userId, date }) => userId + date));
    const dates = datesBetween(addDays(today, -DAYS_CHARTED), addDays(today, -DAYS_LIVED - 1));
    const days = dates.map(visitsOn);
    const isMissing = ({ userId, date }) => ids.includes(userId) && !planned.has(userId + date);
    const all = (kind) => days.flatMap((day) => day[kind]).filter(isMissing);
    await insertAll(db, dayPlans, [...all('atDesks'), ...all('atBoathouse')].map(asPlan));
    await insertAll(db, bookings, all('atDesks').map(asBooking));
    await insertAll(db, arrivals, all('atBoathouse').map(asArrival));
    if (all('refused').length > 0)
      await db.insert(turnedAway).values(all('refused')).onConflictDoNothing();
  });
