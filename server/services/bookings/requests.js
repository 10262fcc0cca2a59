import { hash } from 'node:crypto';
import { isBlock } from '@hereabouts/domain/bookingRules';
import { phaseOf } from '@hereabouts/domain/bookingStates';
import { Refusal } from '@hereabouts/domain/refusal';
import { eq } from 'drizzle-orm';
import { refusalForQuery } from '../../db/errors.js';
import { given, prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { change } from '../change.js';
import { lockPeople } from '../locks.js';
import { sharedChange } from '../sharedChange.js';
import { findBlockDeskIds } from '../spaces.js';
import { checkInAsCaller } from './checkIn.js';
import { findOwnDesk } from './detail.js';
import { releaseMissed } from './end.js';
import { placeBooking } from './place.js';
import { placeBlock } from './placeBlock.js';
import { getBooking, listHeldBy, lockOwnBooking } from './read.js';

const selectRequestHash = prepared('booking_request_hash', (db) =>
  db
    .select({ requestHash: bookings.requestHash })
    .from(bookings)
    .where(eq(bookings.id, given('id'))),
);

const hashRequest = ({ ownerId, spaceId, startAt, endAt, attendeeIds = [] }) =>
  hash(
    'sha256',
    JSON.stringify([ownerId, spaceId, startAt, endAt, attendeeIds.toSorted()]),
    'base64url',
  );

/** A retry waits on its owner's lock for its first attempt, and is then refused because of it. */
async function answerRetry(ctx, request, error) {
  const isRefused = (refusalForQuery(error) ?? error).status < 500;
  const [earlier] = request.id && isRefused ? await selectRequestHash(ctx.db, request) : [];
  if (!earlier) throw error;
  if (earlier.requestHash === request.requestHash) return getBooking(ctx, request.id);
  throw new Refusal('id_in_use', 'That request was already used for another booking.');
}

async function placeNew(ctx, request, cancelBookings) {
  const deskIds = await findBlockDeskIds(ctx, request.spaceId);
  const { ownerId: personId, spaceId, attendeeIds = [] } = request;
  const place = (tx) =>
    (deskIds ? placeBlock : placeBooking)(tx, request, { deskIds, cancelBookings });
  const mayReachOthers = deskIds || attendeeIds.length > 0 || cancelBookings;
  return mayReachOthers
    ? change(ctx, (tx) => lockPeople(tx, [personId, ...attendeeIds]).then(() => place(tx)))
    : sharedChange(ctx, { personId, spaceId }, place);
}

const SOMETHING_IN_THE_WAY = ['just_taken', 'second_desk', 'booking_limit'];

/** Someone who is too late to check in is told to book again, so what they missed must give way. */
async function clearTheWay(ctx, error) {
  const { id } = ctx.caller;
  const held = SOMETHING_IN_THE_WAY.includes(error.code) ? await listHeldBy(ctx, id) : [];
  if (!held.some((booking) => phaseOf(booking, ctx.clock.now()) === 'missed')) throw error;
  await change(ctx, async (tx) => {
    await lockPeople(tx, [id]);
    await releaseMissed(tx, await listHeldBy(tx, id));
  });
}

export function createBooking(ctx, { cancelBookings, ...fields }) {
  const request = { ...fields, ownerId: ctx.caller.id };
  request.requestHash = hashRequest(request);
  const attempt = () =>
    placeNew(ctx, request, cancelBookings).catch((error) => answerRetry(ctx, request, error));
  return attempt().catch((error) => clearTheWay(ctx, error).then(attempt));
}

export function editBooking(ctx, id, { cancelBookings, ...fields }) {
  return change(ctx, async (tx) => {
    const previous = await lockOwnBooking(tx, id, fields.attendeeIds);
    if (previous.blockBookingId) {
      throw new Refusal(
        'part_of_block',
        'This desk is part of a team block, which its lead changes as a whole.',
      );
    }
    const request = { ...previous, ...fields };
    if (!isBlock(previous.space)) return placeBooking(tx, request, { previous, cancelBookings });
    const deskIds = (await findBlockDeskIds(tx, request.spaceId)) ?? [];
    return placeBlock(tx, request, { deskIds, previous, cancelBookings });
  });
}

/** Checking in to a team block checks in to the caller's own desk in it. */
export async function checkInToBooking(ctx, id, request) {
  const desk = await findOwnDesk(ctx, id);
  return checkInAsCaller(ctx, desk?.id ?? id, request);
}
