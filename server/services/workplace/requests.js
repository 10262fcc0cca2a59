import { isDeepStrictEqual } from 'node:util';
import { Refusal, notFound } from '@hereabouts/domain/refusal';
import { answersOf, answersTo, questionsFor } from '@hereabouts/domain/serviceAnswers';
import { HOUR, shift } from '@hereabouts/domain/time';
import { and, desc, eq, getTableColumns, gt } from 'drizzle-orm';
import * as z from 'zod';
import { checkInput } from '../../checkInput.js';
import { queryPage } from '../../db/paging.js';
import { serviceRequests, services } from '../../db/schema/services.js';
import { change } from '../change.js';
import { lockPeople } from '../locks.js';
import { findService } from './catalogue.js';
import { mailRequest } from './requestMail.js';

// Each one is a mail to somebody.
const MAX_PER_HOUR = 30;

const { mailDueAt: _, ...ownColumns } = getTableColumns(serviceRequests);

export const selectRequests = (db, moreFields) =>
  db
    .select({
      ...ownColumns,
      service: { name: services.name, topic: services.topic },
      ...moreFields,
    })
    .from(serviceRequests)
    .innerJoin(services, eq(services.id, serviceRequests.serviceId));

const isOwn = ({ caller }) => eq(serviceRequests.userId, caller.id);

async function lockRequest(tx, id, whose) {
  const [request] = await selectRequests(tx.db)
    .where(and(eq(serviceRequests.id, id), eq(serviceRequests.orgId, tx.orgId), whose))
    .for('no key update', { of: serviceRequests });
  return request;
}

/** Open ones first, then the newest. */
export const listOwnRequests = (ctx, paging) =>
  queryPage(
    selectRequests(ctx.db)
      .where(isOwn(ctx))
      .orderBy(
        desc(eq(serviceRequests.state, 'open')),
        desc(serviceRequests.createdAt),
        serviceRequests.id,
      ),
    paging,
  );

async function requireCalmPace(tx) {
  const recent = and(isOwn(tx), gt(serviceRequests.createdAt, shift(tx.now, -HOUR)));
  if ((await tx.db.$count(serviceRequests, recent)) < MAX_PER_HOUR) return;
  throw new Refusal(
    'too_often',
    `You can send ${MAX_PER_HOUR} requests an hour. Try again later.`,
    { status: 429 },
  );
}

/** Sending the same `id` and answers again gives the same request, so a retry orders nothing twice. */
export async function createRequest(ctx, { id, serviceId, payload: sent }) {
  const request = await change(ctx, async (tx) => {
    const [person] = await lockPeople(tx, [ctx.caller.id]);
    const service = await findService(tx, serviceId);
    if (service.kind === 'link')
      throw new Refusal('not_a_form', "This service opens a link, and doesn't take requests.");
    const fields = questionsFor(service, sent);
    const { payload } = checkInput(z.object({ payload: answersTo(fields) }), { payload: sent });

    const earlier = id && (await lockRequest(tx, id, isOwn(tx)));
    if (earlier) {
      const same = isDeepStrictEqual(answersOf(earlier), answersOf({ fields, payload }));
      if (same && earlier.serviceId === serviceId) return earlier;
      throw new Refusal(
        'id_in_use',
        'This was already sent with your earlier answers. You can cancel it in My requests.',
      );
    }

    await requireCalmPace(tx);
    const [made] = await tx.db
      .insert(serviceRequests)
      .values({
        id,
        orgId: tx.orgId,
        serviceId,
        userId: person.id,
        fields,
        payload,
        createdAt: tx.now,
        mailDueAt: tx.now,
      })
      .returning({ id: serviceRequests.id });
    return lockRequest(tx, made.id);
  });
  await mailRequest(ctx, request.id);
  return request;
}

const CLOSED = {
  done: 'This request has already been dealt with.',
  cancelled: 'This request was cancelled.',
};

/** Gives an open request its `outcome`. Closing it the same way again changes nothing. */
export async function closeRequest(ctx, id, { outcome, whose, onClosed }) {
  const closed = await change(ctx, async (tx) => {
    const request = await lockRequest(tx, id, whose);
    if (!request) throw notFound('request');
    if (request.state === outcome.state) return request;
    if (request.state !== 'open') throw new Refusal('request_closed', CLOSED[request.state]);
    // Whoever was mailed the request has to hear that it is off.
    const mail = outcome.state === 'cancelled' && { mailDueAt: tx.now };
    await tx.db
      .update(serviceRequests)
      .set({ ...outcome, ...mail })
      .where(eq(serviceRequests.id, id));
    onClosed?.(tx, request);
    return { ...request, ...outcome };
  });
  await mailRequest(ctx, id);
  return closed;
}

export const cancelOwnRequest = (ctx, id) =>
  closeRequest(ctx, id, { outcome: { state: 'cancelled' }, whose: isOwn(ctx) });
