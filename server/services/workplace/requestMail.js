// A request's row is its own outbox: `mailDueAt` is stored with it and cleared only once the mail
// server has taken the mail. So a crash can repeat a mail, but nothing can lose one.
import { Refusal } from '@hereabouts/domain/refusal';
import { answersOf } from '@hereabouts/domain/serviceAnswers';
import { MINUTE, shift } from '@hereabouts/domain/time';
import { dateAndTime } from '@hereabouts/domain/wording';
import { and, eq, lte } from 'drizzle-orm';
import { organisations } from '../../db/schema/organisations.js';
import { users } from '../../db/schema/people.js';
import { serviceRequests, services } from '../../db/schema/services.js';

const RETRY_AFTER = 5 * MINUTE;
const MAILS_PER_RUN = 500;
const FAILURES_PER_RUN = 20;

const NEWS = { open: 'New request', cancelled: 'Cancelled', done: 'Already done' };

function compose({ request, service, person, timezone }) {
  const headline = `${NEWS[request.state]}: ${service.name} for ${person.name}`;
  return {
    to: service.mailTo,
    subject: headline,
    text: [
      headline,
      ...answersOf(request).map(({ label, answer }) => `${label}\n${answer}`),
      `Asked by ${person.email} on ${dateAndTime(request.createdAt, timezone)} (${timezone}).`,
    ].join('\n\n'),
  };
}

/** Sends a request's mail if it is due. Gives false when the mail server would not take it. */
export async function mailRequest({ db, clock, mail }, id) {
  const now = clock.now();
  const isThis = eq(serviceRequests.id, id);
  // Putting the next try off is also what keeps other processes from sending it meanwhile.
  const claimed = await db
    .update(serviceRequests)
    .set({ mailDueAt: shift(now, RETRY_AFTER) })
    .where(and(isThis, lte(serviceRequests.mailDueAt, now)));
  if (claimed.rowCount === 0) return true;

  const [found] = await db
    .select({
      request: serviceRequests,
      service: services,
      person: users,
      timezone: organisations.timezone,
    })
    .from(serviceRequests)
    .innerJoin(services, eq(services.id, serviceRequests.serviceId))
    .innerJoin(users, eq(users.id, serviceRequests.userId))
    .innerJoin(organisations, eq(organisations.id, serviceRequests.orgId))
    .where(isThis);
  try {
    if (found.service.mailTo) await mail.send(compose(found));
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
  // One that was cancelled while this mail was on its way has been given a new time, which stays.
  await db
    .update(serviceRequests)
    .set({ mailDueAt: null })
    .where(and(isThis, eq(serviceRequests.mailDueAt, shift(now, RETRY_AFTER))));
  return true;
}

/** Sends what could not be sent at the time, in every organisation. */
export async function mailWaitingRequests(deps) {
  const waiting = await deps.db
    .select({ id: serviceRequests.id })
    .from(serviceRequests)
    .where(lte(serviceRequests.mailDueAt, deps.clock.now()))
    .orderBy(serviceRequests.mailDueAt)
    .limit(MAILS_PER_RUN);
  let failures = 0;
  for (const { id } of waiting) {
    if (!(await mailRequest(deps, id))) failures += 1;
    if (failures === FAILURES_PER_RUN) return;
  }
}
