import { justTaken } from '@hereabouts/domain/bookingRules';
import { Refusal } from '@hereabouts/domain/refusal';
import { deskIsTaken, deskToMove, rangeToMove, walkInRange } from '@hereabouts/domain/scanRules';
import { dateIn } from '@hereabouts/domain/time';
import { and, eq, gt, min } from 'drizzle-orm';
import { bookings, holdsSpace } from '../../db/schema/bookings.js';
import { checkIn } from '../bookings/checkIn.js';
import { releaseMissed } from '../bookings/end.js';
import { withdrawReport } from '../bookings/occupied.js';
import { placeBooking } from '../bookings/place.js';
import { listHeldBy, lockBooking } from '../bookings/read.js';
import { change } from '../change.js';
import { readPlan } from '../dayPlans/read.js';
import { lockPeople, lockSpaces } from '../locks.js';
import { findLabelled } from './labels.js';

const WORTH_AN_OFFER = ['not_booked', 'wrong_space', 'too_early', 'too_late', 'booking_over'];

async function nextHoldOn({ db, orgId, now }, desk) {
  const [{ startAt }] = await db
    .select({ startAt: min(bookings.startAt) })
    .from(bookings)
    .where(
      and(
        eq(bookings.orgId, orgId),
        eq(bookings.spaceId, desk.id),
        holdsSpace(),
        gt(bookings.endAt, now),
      ),
    );
  return startAt;
}

async function bookAfresh(tx, person, desk, options) {
  const plan = await readPlan(tx, person, dateIn(tx.now, desk.site.timezone));
  const range = walkInRange(desk.site, plan, await nextHoldOn(tx, desk), tx.now);
  if (!range) throw justTaken();
  return placeBooking(tx, { ownerId: person.id, spaceId: desk.id, ...range }, options);
}

async function claim(tx, scanned, options) {
  const [person] = await lockPeople(tx, [tx.caller.id]);
  const held = await listHeldBy(tx, person.id);
  const moving = deskToMove(scanned, held, tx.now);
  const previous = moving && (await lockBooking(tx, moving.id));
  const [desk] = await lockSpaces(tx, [scanned.id]);
  await releaseMissed(tx, held);
  // From here on the booking says whether the desk is in use.
  await withdrawReport(tx, desk.id);
  if (!previous) {
    return { booking: await checkIn(tx, await bookAfresh(tx, person, desk, options), 'scan') };
  }
  const request = { ...previous, spaceId: desk.id, ...rangeToMove(previous, desk.site, tx.now) };
  const inPlace = previous.spaceId === desk.id && +previous.startAt === +request.startAt;
  const placed = inPlace ? previous : await placeBooking(tx, request, { ...options, previous });
  return { booking: await checkIn(tx, placed, 'scan'), previous };
}

/** Books a scanned desk, or moves today's desk booking there, and checks in. Safe to repeat. */
export async function claimDesk(ctx, { qrCode, cancelBookings }) {
  const scanned = await findLabelled(ctx, qrCode);
  if (scanned.type !== 'desk')
    throw new Refusal('desks_only', 'Only a desk can be booked by its code.');
  return (await change(ctx, (tx) => claim(tx, scanned, { cancelBookings }))).booking;
}

/** Makes the claim and rolls it back, so that an offer has passed every rule that the claim must. */
async function rehearseClaim(ctx, scanned) {
  const rollback = new Error('Only a rehearsal');
  let offer;
  try {
    await change(ctx, async (tx) => {
      const { booking, previous } = await claim(tx, scanned, { cancelBookings: true });
      const { space, site, startAt, endAt } = booking;
      offer = { space, site, startAt, endAt, movesFrom: previous?.space ?? null };
      throw rollback;
    });
  } catch (error) {
    if (error === rollback) return { offer };
    if (!(error instanceof Refusal)) throw error;
    const { code, message } = error.code === 'just_taken' ? deskIsTaken(scanned) : error;
    return { obstacle: { code, message, siteId: scanned.siteId } };
  }
}

/** To a scan of a desk that is refused, adds the `offer` to claim that desk, or the `obstacle`. */
export async function orOfferDesk(ctx, qrCode, checkingIn) {
  try {
    return await checkingIn;
  } catch (error) {
    if (qrCode === undefined || !WORTH_AN_OFFER.includes(error.code)) throw error;
    const scanned = await findLabelled(ctx, qrCode);
    if (scanned.type === 'desk') Object.assign(error.details, await rehearseClaim(ctx, scanned));
    throw error;
  }
}
