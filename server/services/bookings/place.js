import { randomUUID } from 'node:crypto';
import {
  effectiveStart,
  holdingsRefusal,
  isBlock,
  justTaken,
  rangeRefusal,
  spaceRefusal,
} from '@hereabouts/domain/bookingRules';
import { editRefusal } from '@hereabouts/domain/bookingStates';
import { leaverRefusal } from '@hereabouts/domain/planRules';
import { enforce, notFound } from '@hereabouts/domain/refusal';
import { dateIn } from '@hereabouts/domain/time';
import { and, eq, inArray, ne, or } from 'drizzle-orm';
import { asked, batchedRead, batchedWrite } from '../../db/batched.js';
import { given, givenFields, pick, prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { users } from '../../db/schema/people.js';
import { spaces } from '../../db/schema/workplace.js';
import { withoutWaiting } from '../../db/transaction.js';
import { planOfficeDay } from '../dayPlans/forBooking.js';
import { readPlan } from '../dayPlans/read.js';
import { lockPeople, lockSpaces } from '../locks.js';
import { holdsSpaceInRange } from '../spaces.js';
import { findEntry } from '../waitlist/entries.js';
import { followPlacedDesk } from '../waitlist/follow.js';
import { announce } from './announce.js';
import { isActiveAt, presentBooking } from './read.js';

const PLACEMENT = ['siteId', 'spaceId', 'attendeeIds', 'date', 'startAt', 'endAt', 'origin'];
const UNUSED = { state: 'booked', checkedInAt: null, checkInMethod: null };

const isOnTheSpace = and(eq(bookings.spaceId, asked('spaceId')), holdsSpaceInRange(asked));
const isTheOwners = and(eq(bookings.ownerId, asked('ownerId')), isActiveAt(asked('now')));

const selectRivals = batchedRead('booking_rivals', {
  types: {
    id: 'uuid',
    ownerId: 'uuid',
    spaceId: 'uuid',
    startAt: 'timestamptz',
    endAt: 'timestamptz',
    now: 'timestamptz',
  },
  fields: {
    clashes: isOnTheSpace,
    ...pick(bookings, ['siteId', 'date', 'startAt', 'endAt', 'blockBookingId']),
    space: { type: spaces.type },
  },
  from: (select) =>
    select
      .from(bookings)
      .innerJoin(spaces, eq(spaces.id, bookings.spaceId))
      .where(and(ne(bookings.id, asked('id')), or(isOnTheSpace, isTheOwners))),
});

/** What could stand in a booking's way: whatever `clashes` with it, and all that its owner holds. */
const listRivals = ({ db, now }, { id, ownerId, spaceId, startAt, endAt }) =>
  selectRivals(db, { id, ownerId, spaceId, startAt, endAt, now });

const insertBooking = batchedWrite('insert_booking', bookings);

const updateBooking = prepared('update_booking', (db) =>
  db
    .update(bookings)
    .set(givenFields(...PLACEMENT))
    .where(eq(bookings.id, given('id'))),
);

async function requireColleagues({ db, orgId }, ids) {
  if (ids.length === 0) return;
  const found = await db.$count(
    users,
    and(eq(users.orgId, orgId), users.active, inArray(users.id, ids)),
  );
  if (found < ids.length) throw notFound('person');
}

/**
 * The booking operation: the only code that makes or moves a booking, under every booking rule.
 * `request` is `{ ownerId, spaceId, startAt, endAt, id?, attendeeIds?, source?, blockBookingId? }`.
 * `options` are `previous` (the locked booking, for an edit), `cancelBookings`, `origin`, and
 * `plan`, the owner's day if this change has just read it.
 * For a team block, call `placeBlock`, which calls this for the block and for each desk.
 */
export async function placeBooking(tx, request, options = {}) {
  const { previous } = options;
  const [[owner], [space]] = await Promise.all([
    lockPeople(tx, [request.ownerId]),
    lockSpaces(tx, [request.spaceId]),
  ]);
  const { site } = space;
  const startAt = effectiveStart(request.startAt, tx.now, previous);
  const booking = {
    id: request.id ?? randomUUID(),
    orgId: tx.orgId,
    ownerId: owner.id,
    attendeeIds: (request.attendeeIds ?? []).filter((id) => id !== owner.id),
    source: request.source ?? 'manual',
    origin: options.origin ?? 'person',
    blockBookingId: request.blockBookingId ?? null,
    requestHash: request.requestHash ?? null,
    createdAt: tx.now,
    spaceId: space.id,
    siteId: site.id,
    date: dateIn(startAt, site.timezone),
    startAt,
    endAt: request.endAt,
    space,
    site,
  };

  enforce(leaverRefusal(owner));
  if (previous) enforce(editRefusal(previous, booking, tx.now));
  enforce(rangeRefusal(request, site, tx.now, previous));
  enforce(spaceRefusal(space, booking));
  await requireColleagues(
    tx,
    booking.attendeeIds.filter((id) => !previous?.attendeeIds.includes(id)),
  );
  const [rivals, plan] = await Promise.all([
    listRivals(tx, booking),
    options.plan?.date === booking.date ? options.plan : readPlan(tx, owner, booking.date),
    // The change remembers this for later, when it would cost a round trip of its own.
    findEntry(tx, owner.id, booking.date),
  ]);
  if (rivals.some(({ clashes }) => clashes)) throw justTaken();
  // A lead can hold a block for the team and stay away: it is their own desk that sets their plan.
  if (!isBlock(space)) await planOfficeDay(tx, owner, plan, booking, options);
  // Moving the plan here may have cancelled what they held that day at another site.
  const moved = rivals.some(({ date, siteId }) => date === booking.date && siteId !== site.id);
  enforce(holdingsRefusal(booking, moved ? await listRivals(tx, booking) : rivals));

  const row = previous ? { ...previous, ...pick(booking, PLACEMENT) } : { ...booking, ...UNUSED };
  if (previous) withoutWaiting(tx.db, updateBooking(tx.db, row));
  else await insertBooking(tx.db, row);
  const placed = presentBooking({ ...row, space, site, graceMin: site.policy.checkInGraceMin });
  announce(tx, previous ? 'edited' : 'created', placed, { previous });
  if (space.type === 'desk') await followPlacedDesk(tx, placed, previous);
  return placed;
}
