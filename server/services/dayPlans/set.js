import { randomUUID } from 'node:crypto';
import { planTopics } from '@hereabouts/domain/liveTopics';
import {
  dayOff,
  displacedBookings,
  isOnLeave,
  isOutdatedEdit,
  leaverRefusal,
  siteFull,
  takesNewPlace,
} from '@hereabouts/domain/planRules';
import { enforce } from '@hereabouts/domain/refusal';
import { hoursRefusal } from '@hereabouts/domain/timeOffRules';
import { capitalise, shortDate } from '@hereabouts/domain/wording';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { batchedWrite } from '../../db/batched.js';
import { pick } from '../../db/prepared.js';
import { dayPlans } from '../../db/schema/schedule.js';
import { endBooking, requireConsent } from '../bookings/end.js';
import { listHeldBy } from '../bookings/read.js';
import { change } from '../change.js';
import { lockPeople } from '../locks.js';
import { noteTurnedAway } from '../turnedAway.js';
import { revisitUsualWeeks } from '../usualWeek/marks.js';
import { followPlan } from '../waitlist/follow.js';
import { giveUpPlace, lockSiteDay } from './places.js';
import { readPlan } from './read.js';

const PLAN_FIELDS = Object.keys(getTableColumns(dayPlans));

const storePlan = batchedWrite('store_plan', dayPlans, (insert) => {
  const excluded = alias(dayPlans, 'excluded');
  const changing = PLAN_FIELDS.filter((field) => !['id', 'userId', 'date'].includes(field));
  return insert.onConflictDoUpdate({
    target: [dayPlans.userId, dayPlans.date],
    set: Object.fromEntries(changing.map((field) => [field, sql`${excluded[field]}`])),
  });
});

async function findDisplaced(tx, person, plan, next, movingBookingId) {
  // Every booking confirms its day, so an unplanned day has none to displace.
  if (!plan.confirmed || (next.status === plan.status && next.siteId === plan.siteId)) return [];
  const held = await listHeldBy(tx, person.id);
  return displacedBookings(held, next).filter(({ id }) => id !== movingBookingId);
}

/**
 * The day-plan operation: the only code that writes a plan. `plan` is the day as it stands, read
 * with `person` locked, and `fields` are what changes. It refuses before it writes anything.
 * A job passes `origin`.
 */
export async function setDayPlan(
  tx,
  person,
  plan,
  fields,
  { cancelBookings, movingBookingId } = {},
) {
  const next = { beforeTimeOff: null, ...plan, updatedAt: tx.now, origin: 'person', ...fields };
  if (next.status !== 'office') next.siteId = null;

  if (isOnLeave(plan) && next.status !== 'off') throw dayOff(plan.date);
  const needsPlace = takesNewPlace(plan, next);
  if (needsPlace) enforce(leaverRefusal(person));
  const [siteDay, displaced] = await Promise.all([
    needsPlace && lockSiteDay(tx, next),
    findDisplaced(tx, person, plan, next, movingBookingId),
  ]);
  // Nothing is awaited from this check until the place is taken, since others may share the change.
  if (needsPlace && siteDay.placesLeft <= 0) {
    noteTurnedAway(tx, { userId: person.id, siteId: next.siteId, date: next.date });
    throw siteFull();
  }
  requireConsent(displaced, cancelBookings);
  if (needsPlace) siteDay.placesLeft -= 1;
  if (plan.siteId && plan.siteId !== next.siteId) await giveUpPlace(tx, plan);
  for (const booking of displaced) await endBooking(tx, booking);

  const stored = pick({ id: randomUUID(), ...next, userId: person.id }, PLAN_FIELDS);
  await storePlan(tx.db, stored);
  tx.log('plan.set', {
    personId: person.id,
    targetId: stored.id,
    summary: `${capitalise(stored.status)} on ${shortDate(stored.date)}`,
  });
  tx.stale(...planTopics(person.id, plan, stored));
  const saved = { ...stored, confirmed: true, timeOff: plan.timeOff };
  await followPlan(tx, plan, saved);
  return saved;
}

async function deletePlan(tx, plan) {
  await tx.db.delete(dayPlans).where(and(eq(dayPlans.id, plan.id), isNull(dayPlans.siteId)));
  tx.stale(...planTopics(plan.userId, plan));
}

/** Makes a day that is off, and so holds no place and no booking, unplanned again. */
export async function forgetDayOff(tx, plan) {
  await deletePlan(tx, plan);
  await revisitUsualWeeks(tx, plan.userId);
}

/** Makes a day that a usual week filled unplanned again, giving up its place and its desk. */
export async function forgetFilledDay(tx, person, plan) {
  const remote = { status: 'remote', origin: 'job' };
  if (plan.siteId) await setDayPlan(tx, person, plan, remote, { cancelBookings: true });
  await deletePlan(tx, plan);
}

export function editDayPlan(ctx, { date, updatedAt, cancelBookings, note, ...fields }) {
  return change(ctx, async (tx) => {
    const [person] = await lockPeople(tx, [ctx.caller.id]);
    const plan = await readPlan(tx, person, date);
    const editedAt = updatedAt < tx.now ? updatedAt : tx.now;
    if (isOutdatedEdit(editedAt, plan)) return plan;
    const edit = { ...fields, note: note || null, updatedAt: editedAt };
    enforce(hoursRefusal({ ...plan, ...edit }));
    return setDayPlan(tx, person, plan, edit, { cancelBookings });
  });
}
