import { isBlock } from '@hereabouts/domain/bookingRules';
import { overRefusal } from '@hereabouts/domain/bookingStates';
import { Refusal, enforce } from '@hereabouts/domain/refusal';
import { deskTakenRefusal, lateRefusal, laterStart, noOtherDesk } from '@hereabouts/domain/rescues';
import { change } from '../change.js';
import { dropAttendee } from './attendance.js';
import { searchAround } from './freeSpaces.js';
import { reportOccupied, requireUnoccupied } from './occupied.js';
import { placeBooking } from './place.js';
import { lockBooking, lockOwnBooking } from './read.js';

const RACES_TO_LOSE = 5;

const edit = (tx, previous, fields) => placeBooking(tx, { ...previous, ...fields }, { previous });

/** Starts a booking half an hour later, unless it has already moved from `startAt`. */
export const runLate = (ctx, id, { startAt }) =>
  change(ctx, async (tx) => {
    const booking = await lockOwnBooking(tx, id);
    enforce(overRefusal(booking, tx.now));
    if (+booking.startAt !== +startAt) return booking;
    enforce(lateRefusal(booking));
    return edit(tx, booking, { startAt: laterStart(booking) });
  });

async function moveToNearest(tx, id, { spaceId }) {
  const booking = await lockOwnBooking(tx, id);
  enforce(deskTakenRefusal(booking, tx.now));
  if (booking.spaceId !== spaceId) return { booking };
  await reportOccupied(tx, booking);
  const { find } = await searchAround(tx, booking, [booking]);
  const desk = await find(booking);
  // Not thrown, because the report must stand: at a full site, the waitlist gets this desk next.
  if (!desk) return { refusal: noOtherDesk(booking) };
  const moved = await edit(tx, booking, { spaceId: desk.id });
  await requireUnoccupied(tx, moved);
  return { booking: moved };
}

/** Moves a booking to the nearest free desk like it, unless it has already left `spaceId`. */
export async function leaveTakenDesk(ctx, id, request, racesLeft = RACES_TO_LOSE) {
  try {
    const { booking, refusal } = await change(ctx, (tx) => moveToNearest(tx, id, request));
    enforce(refusal);
    return booking;
  } catch (error) {
    // The person picked no desk, so they cannot be told to pick another.
    if (error.code !== 'just_taken' || racesLeft === 0) throw error;
    return leaveTakenDesk(ctx, id, request, racesLeft - 1);
  }
}

/** Takes the caller off a room or an amenity that someone else booked. */
export const declineAttendance = (ctx, id) =>
  change(ctx, async (tx) => {
    const { caller } = tx;
    const booking = await lockBooking(tx, id);
    if (isBlock(booking.space)) {
      throw new Refusal('own_desk_only', 'To leave a team block, give up your desk in it.');
    }
    if (!booking.attendeeIds.includes(caller.id)) {
      throw new Refusal('not_attendee', "You aren't an attendee of this booking.");
    }
    enforce(overRefusal(booking, tx.now));
    await dropAttendee(tx, booking, caller);
  });
