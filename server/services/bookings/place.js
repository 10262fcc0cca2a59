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
import { Refusal, enforce, notFound } from '@hereabouts/domain/refusal';
import { dateIn } from '@hereabouts/domain/time';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { given, givenFields, prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { users } from '../../db/schema/people.js';
import { planOfficeDay } from '../dayPlans/forBooking.js';
import { lockPeople, lockSpaces } from '../locks.js';
import { holdsSpaceInRange } from '../spaces.js';
import { followPlacedDesk } from '../waitlist/follow.js';
import { announce } from './announce.js';
import { listHeldBy, presentBooking } from './read.js';

const PLACEMENT = ['siteId', 'spaceId', 'attendeeIds', 'date', 'startAt', 'endAt', 'origin'];
const IDENTITY = ['id', 'orgId', 'ownerId', 'source', 'blockBookingId', 'requestHash', 'createdAt'];

const selectClash = prepared('booking_clash', (db) =>
  db
    .select({ id: bookings.id })
    .from(bookings)
    .where(
      and(
        eq(bookings.spaceId, given('spaceId')),
        ne(bookings.id, given('id')),
        holdsSpaceInRange(),
      ),
    ),
);

const insertBooking = prepared('insert_booking', (db) =>
  db
    .insert(bookings)
    .values(givenFields(...IDENTITY, ...PLACEMENT))
    .returning(),
);

const updateBooking = prepared('update_booking', (db) =>
  db
    .update(bookings)
    .set(givenFields(...PLACEMENT))
    .where(eq(bookings.id, given('id')))
    .returning(),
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
  const [owner] = await lockPeople(tx, [request.ownerId]);
  const [{ site, ...space }] = await lockSpaces(tx, [request.spaceId]);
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

  if (!owner.active) throw new Refusal('deactivated', `${owner.name} is no longer active.`);
  if (previous) enforce(editRefusal(previous, booking, tx.now));
  enforce(rangeRefusal(request, site, tx.now, previous));
  enforce(spaceRefusal(space, booking));
  await requireColleagues(
    tx,
    booking.attendeeIds.filter((id) => !previous?.attendeeIds.includes(id)),
  );
  if ((await selectClash(tx.db, booking)).length > 0) throw justTaken();
  // A lead can hold a block for the team and stay away: it is their own desk that sets their plan.
  if (!isBlock(space)) await planOfficeDay(tx, owner, booking, options);
  // Read after the plan has moved, which may have cancelled a desk at another site.
  const held = await listHeldBy(tx, owner.id);
  enforce(
    holdingsRefusal(
      booking,
      held.filter(({ id }) => id !== booking.id),
    ),
  );

  const [row] = await (previous ? updateBooking : insertBooking)(tx.db, booking);
  const placed = presentBooking({ ...row, space, site, graceMin: site.policy.checkInGraceMin });
  announce(tx, previous ? 'edited' : 'created', placed, { previous });
  if (space.type === 'desk') await followPlacedDesk(tx, placed, previous);
  return placed;
}
