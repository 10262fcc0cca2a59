import { and, eq, isNotNull } from 'drizzle-orm';
import { users } from '../../db/schema/people.js';
import { serviceRequests, services } from '../../db/schema/services.js';
import { alphabetical, matching, tablePage } from '../../db/tables.js';
import { colleagueFields } from '../people/visible.js';
import { closeRequest, selectRequests } from './requests.js';

const IN_ORDER_SENT = [serviceRequests.createdAt, serviceRequests.id];
const SORTS = {
  sent: IN_ORDER_SENT,
  person: [alphabetical(users.name), ...IN_ORDER_SENT],
  service: [services.name, ...IN_ORDER_SENT],
};

export function listQueue({ db, orgId }, { q, state, serviceId, ...view }) {
  const matches = selectRequests(db, {
    person: { ...colleagueFields, email: users.email },
    mailWaiting: isNotNull(serviceRequests.mailDueAt).as('mail_waiting'),
  })
    .innerJoin(users, eq(users.id, serviceRequests.userId))
    .where(
      and(
        eq(serviceRequests.orgId, orgId),
        state && eq(serviceRequests.state, state),
        serviceId && eq(services.id, serviceId),
        matching(q, users.name, services.name),
      ),
    );
  return tablePage(db, matches, SORTS, view);
}

const NEWS = { done: 'Your request is done', cancelled: 'Your request was cancelled' };

/** An admin closes a request, with a `reply` if they like, and its sender is told. */
export const answerRequest = (ctx, id, { state, reply }) =>
  closeRequest(ctx, id, {
    outcome: { state, reply },
    onClosed(tx, { userId, service }) {
      tx.log(`request.${state}`, { personId: userId, targetId: id, summary: service.name });
      if (userId === tx.caller.id) return;
      tx.notify(userId, {
        kind: `request.${state}`,
        title: NEWS[state],
        body: `${service.name}. By ${tx.caller.name}. ${reply ?? ''}`.trim(),
        link: '/requests',
      });
    },
  });
