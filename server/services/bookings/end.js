import { isActive, isBlock } from '@hereabouts/domain/bookingRules';
import { earlyEnding, overRefusal, phaseOf } from '@hereabouts/domain/bookingStates';
import { Refusal, enforce } from '@hereabouts/domain/refusal';
import { counted } from '@hereabouts/domain/wording';
import { sql } from 'drizzle-orm';
import { given, prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { change } from '../change.js';
import { followEndedDesks } from '../waitlist/follow.js';
import { announce } from './announce.js';
import { followDesks } from './followDesks.js';
import { lockHeldDesks, lockOwnBooking } from './read.js';

/** Nothing is cancelled as a side effect until the person has seen the list and agreed. */
export function requireConsent(affected, agreed, askFirst) {
  if (!askFirst && (affected.length === 0 || agreed)) return;
  throw new Refusal(
    'confirm_cancellation',
    `This will cancel ${counted(affected.length, 'booking')}.`,
    {
      status: 409,
      bookings: affected,
    },
  );
}

// The release job takes no lock on people, so it may have ended any of these a moment ago.
const storeEndings = prepared('end_bookings', (db) =>
  db
    .update(bookings)
    .set({ state: sql`ending.state`, endAt: sql`coalesce(ending."endAt", ${bookings.endAt})` })
    .from(
      sql`json_to_recordset(${given('endings')}) as ending(id uuid, was booking_state, state booking_state, "endAt" timestamptz)`,
    )
    .where(sql`${bookings.id} = ending.id and ${bookings.state} = ending.was`)
    .returning({ id: bookings.id }),
);

/** Ends just these rows, for code that looks after the rest of their team blocks itself. */
export async function endAlone(tx, list, { reason, ending } = {}) {
  if (list.length === 0) return [];
  const endingOf = (booking) => ending ?? earlyEnding(booking, tx.now);
  const endings = list.map((each) => ({ id: each.id, was: each.state, ...endingOf(each) }));
  const rows = await storeEndings(tx.db, { endings: JSON.stringify(endings) });
  const endedIds = new Set(rows.map(({ id }) => id));
  const ended = list.filter(({ id }) => endedIds.has(id));
  for (const booking of ended) announce(tx, endingOf(booking).state, booking, { reason });
  await followEndedDesks(
    tx,
    ended.filter(({ space }) => space.type === 'desk'),
  );
  return list.map((booking) => ({ ...booking, ...endingOf(booking) }));
}

/**
 * Ends active bookings, whose owners are locked, and frees their spaces. `options` are `reason` and
 * `ending`. A team block takes its desks with it. That locks their rows and not their people, so
 * it is safe after spaces have been locked.
 */
export async function endBookings(tx, list, options = {}) {
  const blocks = list.filter(({ space }) => isBlock(space));
  const others = list.filter(({ space }) => !isBlock(space));
  const desks = [];
  for (const { id } of blocks) desks.push(...(await lockHeldDesks(tx, id)));
  // Blocks first, so that a lead is told about the block and not about their own desk in it.
  const ended = await endAlone(tx, [...blocks, ...others], options);
  const stillHeld = desks.filter((desk) => isActive(desk, tx.now));
  await endAlone(tx, stillHeld, { reason: options.reason });
  for (const state of new Set(ended.map((booking) => booking.state))) {
    const alike = ended.filter((booking) => booking.state === state);
    await followDesks(tx, alike, state);
  }
  return ended;
}

export const endBooking = async (tx, booking, options) =>
  (await endBookings(tx, [booking], options))[0];

/** What a locked person has missed would count as theirs until the release job came round. */
export const releaseMissed = (tx, held) =>
  endBookings(
    tx,
    held.filter((booking) => phaseOf(booking, tx.now) === 'missed'),
    { ending: { state: 'released' } },
  );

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
