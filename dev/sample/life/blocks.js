import { addDays, dateIn, rangeOn, weekOf } from '@hereabouts/domain/time';
import { createBooking } from '../../../server/services/bookings/requests.js';
import { actingAs, unlessRefused } from '../acting.js';
import { LARKSPUR } from '../companies.js';
import { idFor } from '../stable.js';
import { LONDON } from '../workplace.js';

/** Design sits together on Mondays. Steps run by name, so this is before anyone picks a desk. */
export default async function bookTeamDays(deps) {
  const [lead, ...team] = LARKSPUR.users.filter(({ teamId }) => teamId === idFor('Design'));
  const monday = weekOf(dateIn(deps.clock.now(), LONDON.timezone)).from;
  for (const date of [addDays(monday, 7), addDays(monday, 14)]) {
    await createBooking(actingAs(deps, lead), {
      id: idFor(`Design ${date}`),
      spaceId: idFor('Studio Bench B'),
      attendeeIds: team.map(({ id }) => id),
      ...rangeOn(date, { start: '09:30', end: '17:30' }, LONDON.timezone),
    }).catch(unlessRefused);
  }
}
