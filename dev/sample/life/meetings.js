import { addDays, dateIn, datesBetween, isWeekend, rangeOn } from '@hereabouts/domain/time';
import { and, eq } from 'drizzle-orm';
import { dayPlans } from '../../../server/db/schema/schedule.js';
import { createBooking } from '../../../server/services/bookings/requests.js';
import { actingAs, unlessRefused } from '../acting.js';
import { LARKSPUR } from '../companies.js';
import { isTestLogin } from '../logins.js';
import { chance, idFor } from '../stable.js';

const DAYS_AHEAD = 4;
const SLOTS = [
  { start: '09:00', end: '10:00' },
  { start: '11:00', end: '12:30' },
  { start: '14:00', end: '15:00' },
];

async function fillRooms(deps, site, date) {
  const plans = await deps.db
    .select()
    .from(dayPlans)
    .where(and(eq(dayPlans.siteId, site.id), eq(dayPlans.date, date)));
  const peopleIn = LARKSPUR.users.filter(({ id }) => plans.some(({ userId }) => userId === id));
  const floorIds = LARKSPUR.floors.filter(({ siteId }) => siteId === site.id).map(({ id }) => id);
  const rooms = LARKSPUR.spaces.filter(
    ({ type, floorId }) => type === 'room' && floorIds.includes(floorId),
  );

  for (const room of rooms) {
    for (const slot of SLOTS) {
      const id = idFor(`${room.name} ${date} ${slot.start}`);
      const people = peopleIn
        .toSorted((one, other) => chance(id, one.id) - chance(id, other.id))
        .slice(0, room.capacity / 2 + 1);
      const host = people.find((person) => !isTestLogin(person));
      if (!host || chance(id) > 0.35) continue;
      await createBooking(actingAs(deps, host), {
        id,
        spaceId: room.id,
        attendeeIds: people.map((person) => person.id),
        ...rangeOn(date, slot, site.timezone),
      }).catch(unlessRefused);
    }
  }
}

/** People who are in over the next few days meet in some of the rooms. */
export default async function holdMeetings(deps) {
  for (const site of LARKSPUR.sites) {
    const today = dateIn(deps.clock.now(), site.timezone);
    for (const date of datesBetween(today, addDays(today, DAYS_AHEAD))) {
      if (!isWeekend(date)) await fillRooms(deps, site, date);
    }
  }
}
