import { Refusal, enforce, forbidden, notFound } from '@hereabouts/domain/refusal';
import {
  isStanding,
  middleOfHours,
  nowRemoteNote,
  overlapRefusal,
  timeOffDates,
} from '@hereabouts/domain/timeOffRules';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { users } from '../../db/schema/people.js';
import { timeOff } from '../../db/schema/schedule.js';
import { change } from '../change.js';
import { readPlans } from '../dayPlans/read.js';
import { lockPeople } from '../locks.js';
import { answersToNobody, findApprovers } from './approvers.js';
import { giveDaysBack, takeDaysOff } from './days.js';

// Admins read the log, and a notice can show on a locked phone, so neither holds the leave type.
const record = (tx, event, request) =>
  tx.log(`time_off.${event}`, {
    orgId: request.orgId,
    personId: request.userId,
    targetId: request.id,
    summary: `Time off, ${timeOffDates(request)}`,
  });

/** A pending request concerns whoever may decide it. Any other concerns the lead and its decider. */
function tellApprovers(tx, request, { lead, ids }, notice) {
  const pending = request.state === 'pending';
  const audience = pending ? ids : [lead?.id, request.decidedById].filter(Boolean);
  const link = pending ? '/approvals' : `/people/${request.userId}`;
  for (const userId of new Set(audience)) {
    tx.notify(userId, { ...notice, body: `${timeOffDates(request)}.`, link });
  }
}

function tellRequester(tx, request) {
  const sentences = [
    `${timeOffDates(request)}.`,
    tx.caller && `By ${tx.caller.name}.`,
    nowRemoteNote(request),
  ];
  tx.notify(request.userId, {
    kind: `time_off.${request.state}`,
    title: `Your time off was ${request.state}`,
    body: sentences.filter(Boolean).join(' '),
    link: '/time-off',
  });
}

export function requestTimeOff(ctx, { cancelBookings, ...fields }) {
  return change(ctx, async (tx) => {
    const [person] = await lockPeople(tx, [ctx.caller.id]);
    const plans = await readPlans(tx, person, fields.startDate, fields.endDate);
    enforce(overlapRefusal(fields, plans));
    const approvers = await findApprovers(tx, person);
    const waits =
      fields.type !== 'sick' &&
      ctx.caller.organisation.timeOffNeedsApproval &&
      approvers.ids.length > 0;
    const [request] = await tx.db
      .insert(timeOff)
      .values({
        ...fields,
        orgId: tx.orgId,
        userId: person.id,
        splitAt: fields.halfDay ? middleOfHours(plans[0]) : null,
        state: waits ? 'pending' : 'approved',
        createdAt: tx.now,
      })
      .returning();
    await takeDaysOff(tx, person, request, cancelBookings);
    record(tx, 'requested', request);
    const notice = waits
      ? { kind: 'time_off.requested', title: `${person.name} asked for time off` }
      : { kind: 'time_off.recorded', title: `${person.name} is taking time off` };
    tellApprovers(tx, request, approvers, notice);
    return request;
  });
}

/** A request is guarded by its person's lock, so it is read again once that is held. */
async function lockRequest(tx, id) {
  const read = () =>
    tx.db
      .select()
      .from(timeOff)
      .where(and(eq(timeOff.id, id), eq(timeOff.orgId, tx.orgId)));
  const [found] = await read();
  if (!found) throw notFound('request');
  const [person] = await lockPeople(tx, [found.userId]);
  const [request] = await read();
  return { person, request };
}

async function conclude(tx, { person, request }, fields) {
  const [concluded] = await tx.db
    .update(timeOff)
    .set(fields)
    .where(eq(timeOff.id, request.id))
    .returning();
  record(tx, concluded.state, concluded);
  const nowRemote = isStanding(concluded) ? [] : await giveDaysBack(tx, person, concluded);
  return { ...concluded, nowRemote };
}

const alreadyConcluded = ({ state }) =>
  new Refusal('wrong_state', `This request has already been ${state}.`);

export function cancelTimeOff(ctx, id) {
  return change(ctx, async (tx) => {
    const locked = await lockRequest(tx, id);
    const { person, request } = locked;
    if (person.id !== ctx.caller.id) throw notFound('request');
    if (request.state === 'cancelled') return request;
    if (!isStanding(request)) throw alreadyConcluded(request);
    tellApprovers(tx, request, await findApprovers(tx, person), {
      kind: 'time_off.cancelled',
      title: `${person.name} cancelled their time off`,
    });
    return conclude(tx, locked, { state: 'cancelled' });
  });
}

/** `state` is "approved" or "rejected". */
export function decideTimeOff(ctx, id, { state, reason }) {
  const { caller } = ctx;
  return change(ctx, async (tx) => {
    const locked = await lockRequest(tx, id);
    const { person, request } = locked;
    if (person.id === caller.id) throw forbidden("You can't decide on your own time off.");
    if (!(await findApprovers(tx, person)).ids.includes(caller.id)) throw notFound('request');
    if (request.state === state) return request;
    if (request.state !== 'pending') throw alreadyConcluded(request);

    const decided = await conclude(tx, locked, {
      state,
      decidedById: caller.id,
      rejectionReason: reason || null,
    });
    tellRequester(tx, decided);
    return decided;
  });
}

/** Approves, in every organisation, the requests whose last possible approver has since gone. */
export function approveStranded(deps) {
  return change(deps, async (tx) => {
    const approved = await tx.db
      .update(timeOff)
      .set({ state: 'approved' })
      .from(users)
      .where(
        and(
          eq(timeOff.state, 'pending'),
          eq(users.id, timeOff.userId),
          users.active,
          answersToNobody(tx.db),
        ),
      )
      .returning(getTableColumns(timeOff));
    for (const request of approved) {
      record(tx, 'approved', request);
      tellRequester(tx, request);
    }
  });
}
