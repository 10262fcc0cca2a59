import { hash } from 'node:crypto';
import { Refusal, forbidden } from '@hereabouts/domain/refusal';
import { eq } from 'drizzle-orm';
import { given, prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { change } from '../change.js';
import { lockPeople, lockSpaces } from '../locks.js';
import { placeBooking } from './place.js';
import { getBooking, lockOwnBooking } from './read.js';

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

export function createBooking(ctx, { cancelBookings, ...fields }) {
  const request = { ...fields, ownerId: ctx.caller.id };
  const requestHash = hashRequest(request);
  return change(ctx, async (tx) => {
    // The lock makes a retry wait for its first attempt, so it finds that booking.
    await lockPeople(tx, [request.ownerId]);
    const [earlier] = request.id ? await selectRequestHash(tx.db, request) : [];
    if (earlier?.requestHash === requestHash) return getBooking(tx, request.id);
    if (earlier)
      throw new Refusal('id_in_use', 'That request was already used for another booking.');

    const [space] = await lockSpaces(tx, [request.spaceId]);
    if (space.type === 'team_block' && ctx.caller.role !== 'lead') {
      throw forbidden('Only team leads can book a team block.');
    }
    return placeBooking(tx, { ...request, requestHash }, { cancelBookings });
  });
}

export function editBooking(ctx, id, { cancelBookings, ...fields }) {
  return change(ctx, async (tx) => {
    const previous = await lockOwnBooking(tx, id);
    return placeBooking(tx, { ...previous, ...fields }, { previous, cancelBookings });
  });
}
