import { addDays, dateIn, weekOf } from '@hereabouts/domain/time';
import { and, eq } from 'drizzle-orm';
import { timeOff } from '../../../server/db/schema/schedule.js';
import { decideTimeOff, requestTimeOff } from '../../../server/services/timeOff/requests.js';
import { actingAs, personCalled, unlessRefused } from '../acting.js';
import { LARKSPUR } from '../companies.js';

// `days` are the first and the last, counted from this week's Monday.
const REQUESTS = [
  { name: 'Maya Okafor', days: [-12, -11], type: 'sick' },
  { name: 'Maya Okafor', days: [11, 11], half: 'afternoon', approvedBy: 'Jonas Lind' },
  { name: 'Maya Okafor', days: [28, 32] },
  { name: 'Jonas Lind', days: [35, 39] },
  { name: 'Felix Brandt', days: [3, 4], approvedBy: 'Jonas Lind' },
  { name: 'Priya Rao', days: [10, 11], approvedBy: 'Jonas Lind' },
  { name: 'Niamh Doyle', days: [31, 32], type: 'other' },
  { name: 'Wen Chao', days: [0, 0], type: 'sick' },
  { name: 'Ingrid Solberg', days: [21, 25] },
  { name: 'Mei Tan', days: [14, 16], approvedBy: 'Arjun Nair' },
];

async function askOnce(deps, monday, { name, days, type = 'vacation', half, approvedBy }) {
  const person = personCalled(name);
  const [startDate, endDate] = days.map((offset) => addDays(monday, offset));
  const asked = and(eq(timeOff.userId, person.id), eq(timeOff.startDate, startDate));
  if (await deps.db.$count(timeOff, asked)) return;
  const fields = { startDate, endDate, type, half, halfDay: Boolean(half), cancelBookings: true };
  const { id } = await requestTimeOff(actingAs(deps, person), fields);
  if (approvedBy)
    await decideTimeOff(actingAs(deps, personCalled(approvedBy)), id, { state: 'approved' });
}

/** Gives the test logins time off of their own, and the lead and the admin some to approve. */
export default async function takeTimeOff(deps) {
  const { from } = weekOf(dateIn(deps.clock.now(), LARKSPUR.organisation.timezone));
  for (const request of REQUESTS) await askOnce(deps, from, request).catch(unlessRefused);
}
