import { HOUR, addDays, dateIn, shift } from '@hereabouts/domain/time';
import { eq } from 'drizzle-orm';
import { serviceRequests } from '../../../server/db/schema/services.js';
import { answerRequest } from '../../../server/services/workplace/queue.js';
import { createRequest } from '../../../server/services/workplace/requests.js';
import { actingAs, personCalled, unlessRefused } from '../acting.js';
import { LARKSPUR } from '../companies.js';
import { idFor } from '../stable.js';

const requestsAround = (today) => [
  {
    by: 'Maya Okafor',
    service: 'IT help',
    hoursAgo: 73,
    payload: {
      about: 'Screen or dock',
      details: 'The dock at N-08 drops the second screen.',
      blocking: false,
    },
    reply: 'We have swapped the dock. Tell us if it happens again.',
  },
  {
    by: 'Maya Okafor',
    service: 'Parking',
    hoursAgo: 20,
    payload: { date: addDays(today, 7), plate: 'LD72 KXM', charger: true },
  },
  {
    by: 'Jonas Lind',
    service: 'Catering',
    hoursAgo: 23,
    payload: {
      date: addDays(today, 7),
      menu: 'Lunch',
      people: 8,
      room: 'Harbour',
      diets: 'Two vegetarians, and no nuts.',
    },
  },
  {
    by: 'Priya Rao',
    service: 'Report a fault',
    hoursAgo: 1,
    payload: { where: 'Floor 3 kitchen', details: 'The hot tap keeps dripping.' },
  },
];

async function play(deps, { by, service, hoursAgo, payload, reply }) {
  const asker = actingAs(deps, personCalled(by), shift(deps.clock.now(), -hoursAgo * HOUR));
  const { id } = await createRequest(asker, { serviceId: idFor('service', service), payload });
  if (reply)
    await answerRequest(actingAs(deps, personCalled('Amara Eze')), id, { state: 'done', reply });
}

/** Starts the request queue off, once. */
export default async function sendFirstRequests(deps) {
  const { id, timezone } = LARKSPUR.organisation;
  if (await deps.db.$count(serviceRequests, eq(serviceRequests.orgId, id))) return;
  for (const request of requestsAround(dateIn(deps.clock.now(), timezone))) {
    await play(deps, request).catch(unlessRefused);
  }
}
