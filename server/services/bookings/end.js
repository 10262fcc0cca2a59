import { isActive, isBlock } from '@hereabouts/domain/bookingRules';
import { earlyEnding, overRefusal } from '@hereabouts/domain/bookingStates';
import { Refusal, enforce } from '@hereabouts/domain/refusal';
import { counted } from '@hereabouts/domain/wording';
import { and, eq } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';
import { change } from '../change.js';
import { followEndedDesk } from '../waitlist/follow.js';
import { announce } from './announce.js';
import { followDesks } from './followDesks.js';
import { lockHeldDesks, lockOwnBooking } from './read.js';

/** Nothing is cancelled as a side effect until the person has seen the list and agreed. */
export function requireConsent(affected, agreed) {
  if (affected.length === 0 || agreed) return;
  throw new Refusal(
    'confirm_cancellation',
    `This will cancel ${counted(affected.length, 'booking')}.`,
    {
      status: 409,
      bookings: affected,
    },
  );
}

/** Ends one row, for code that looks after the rest of its team block itself. */
export async function endAlone(
  tx,
  booking,
  { reason, ending = earlyEnding(booking, tx.now) } = {},
) {
  // The release job takes no lock on people, so it may have ended this one a moment ago.
  const { rowCount } = await tx.db
    .update(bookings)
    .set(ending)
    .where(and(eq(bookings.id, booking.id), eq(bookings.state, booking.state)));
  if (rowCount > 0) {
    announce(tx, ending.state, booking, { reason });
    if (booking.space.type === 'desk') await followEndedDesk(tx, booking);
  }
  return { ...booking, ...ending };
}

/**
 * Ends an active booking, whose owner is locked, and frees its space. `options` are `reason` and
 * `ending`. A team block takes its desks with it. That locks their rows and not their people, so
 * it is safe after spaces have been locked.
 */
export async function endBooking(tx, booking, options = {}) {
  const desks = isBlock(booking.space) ? await lockHeldDesks(tx, booking.id) : [];
  const ended = await endAlone(tx, booking, options);
  for (const desk of desks.filter((held) => isActive(held, tx.now))) {
    await endAlone(tx, desk, { reason: options.reason });
  }
  await followDesks(tx, [ended], ended.state);
  return ended;
}

const ownEnding = (state, otherwise) => (ctx, id) =>
  change(ctx, async (tx) => {
    const booking = await lockOwnBooking(tx, id);
    if (booking.state === state) return booking;
    enforce(overRefusal(booking, tx.now));
    if (earlyEnding(booking, tx.now).state !== state) throw new Refusal('wrong_state', otherwise);
    return endBooking(tx, booking);
  });

export const cancelOwnBooking = ownEnding(
  'cancelled',
  "You've checked in. Leave early to free the space.",
);

export const leaveEarly = ownEnding(
  'completed',
  "You haven't checked in. Cancel the booking instead.",
);
