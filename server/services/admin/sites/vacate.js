import { Refusal } from '@hereabouts/domain/refusal';
import { counted, listed, shortDate } from '@hereabouts/domain/wording';
import { and, eq } from 'drizzle-orm';
import { bookings } from '../../../db/schema/bookings.js';
import { dayPlans } from '../../../db/schema/schedule.js';
import { allFinished } from '../../../db/transaction.js';
import { endBookings } from '../../bookings/end.js';
import { isActiveAt, presentBooking, selectBookings } from '../../bookings/read.js';
import { setDayPlan } from '../../dayPlans/set.js';
import { lockPeople, lockSite, lockSpaces } from '../../locks.js';

const MAX_LISTED_BOOKINGS = 50;

export async function listActive({ db, orgId, now }, condition) {
  const held = await selectBookings(db)
    .where(and(eq(bookings.orgId, orgId), isActiveAt(now), condition))
    .orderBy(bookings.startAt, bookings.id);
  return held.map(presentBooking);
}

async function findLosses(tx, { bookingsWhere, isLost = () => true, plansWhere }) {
  const lost = (await listActive(tx, bookingsWhere)).filter(isLost);
  const plans = plansWhere
    ? await tx.db.select().from(dayPlans).where(plansWhere).orderBy(dayPlans.date)
    : [];
  const ownerIds = [...lost.map(({ ownerId }) => ownerId), ...plans.map(({ userId }) => userId)];
  return { lost, plans, ownerIds: [...new Set(ownerIds)] };
}

function requireAgreement({ lost, plans, ownerIds }, agreed, askFirst) {
  if (!askFirst && (agreed || ownerIds.length === 0)) return;
  const people = new Set([...ownerIds, ...lost.flatMap(({ attendeeIds }) => attendeeIds)]).size;
  throw new Refusal(
    'confirm_cancellation',
    `This affects ${counted(people, 'person', 'people')}.`,
    {
      status: 409,
      bookings: lost.slice(0, MAX_LISTED_BOOKINGS),
      affected: { people, bookings: lost.length, officeDays: plans.length },
    },
  );
}

async function makeRemote(tx, plan) {
  const [person] = await lockPeople(tx, [plan.userId]);
  // An office day is never wholly time off, and this one has no bookings left to look for.
  const day = { ...plan, timeOff: [], confirmed: false };
  await setDayPlan(tx, person, day, { status: 'remote', origin: plan.origin });
}

function tellOfRemoteDays(tx, plans, reason) {
  const datesOf = new Map();
  for (const { userId, date } of plans) {
    datesOf.set(userId, [...(datesOf.get(userId) ?? []), shortDate(date)]);
  }
  for (const [userId, dates] of datesOf) {
    if (userId === tx.caller.id) continue;
    tx.notify(userId, {
      kind: 'plan.changed',
      title: `Your office ${dates.length === 1 ? 'day is' : 'days are'} now remote`,
      body: `${listed(dates)}. ${reason}`,
      link: '/schedule',
    });
  }
}

/**
 * Clears the way for a change, once the admin has been told how many people it affects. It ends
 * the active bookings under `bookingsWhere` that are `isLost`, makes the office days under
 * `plansWhere` remote, and tells their people the `reason`. It leaves `personIds`, `spaceIds` and
 * `siteId` locked, so that nothing new slips in before the change commits.
 */
export async function vacate(
  tx,
  { personIds = [], spaceIds = [], siteId, reason, cancelBookings, askFirst, ...scope },
) {
  // People are locked first, so they have to be looked for twice.
  const likely = await findLosses(tx, scope);
  requireAgreement(likely, cancelBookings, askFirst);
  await lockPeople(tx, [...likely.ownerIds, ...personIds]);
  await lockSpaces(tx, spaceIds);
  if (siteId) await lockSite(tx, siteId);
  const certain = await findLosses(tx, scope);
  requireAgreement(certain, cancelBookings);
  await lockPeople(tx, certain.ownerIds);

  await endBookings(tx, certain.lost, { reason });
  // Together, so that they travel as one statement.
  await allFinished(certain.plans.map((plan) => makeRemote(tx, plan)));
  tellOfRemoteDays(tx, certain.plans, reason);
}
