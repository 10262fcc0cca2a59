import { checkInRefusal } from '@hereabouts/domain/bookingStates';
import { Refusal, enforce } from '@hereabouts/domain/refusal';
import { spaceTitle } from '@hereabouts/domain/wording';
import { and, eq } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';
import { spaces } from '../../db/schema/workplace.js';
import { change } from '../change.js';
import { announce } from './announce.js';
import { lockBooking, takesPart } from './read.js';

async function requireOwnLabel({ db, orgId }, booking, qrCode) {
  const [scanned] = await db
    .select({ id: spaces.id, type: spaces.type, name: spaces.name })
    .from(spaces)
    .where(and(eq(spaces.orgId, orgId), eq(spaces.qrCode, qrCode)));
  if (!scanned) throw new Refusal('unknown_code', "That isn't the code of a desk or room here.");
  if (scanned.id !== booking.spaceId) {
    throw new Refusal(
      'wrong_space',
      `This is ${spaceTitle(scanned)}. You booked ${spaceTitle(booking.space)}.`,
    );
  }
}

/** Checks in a locked booking. Doing it twice changes nothing. */
export async function checkIn(tx, booking, method) {
  enforce(checkInRefusal(booking, tx.now));
  if (booking.state === 'checked_in') return booking;
  const fields = { state: 'checked_in', checkedInAt: tx.now, checkInMethod: method };
  await tx.db.update(bookings).set(fields).where(eq(bookings.id, booking.id));
  announce(tx, 'checked_in', booking, { audience: [booking.ownerId] });
  return { ...booking, ...fields };
}

export function checkInAsCaller(ctx, id, { qrCode }) {
  return change(ctx, async (tx) => {
    const booking = await lockBooking(tx, id);
    const scanned = qrCode !== undefined;
    if (scanned) await requireOwnLabel(tx, booking, qrCode);
    const ownMethod = scanned ? 'scan' : 'manual';
    return checkIn(tx, booking, takesPart(booking, ctx.caller.id) ? ownMethod : 'admin');
  });
}
