import { isOpenTo } from '@hereabouts/domain/bookingRules';
import { Refusal } from '@hereabouts/domain/refusal';
import { requireUnoccupied } from '../bookings/occupied.js';
import { placeBooking } from '../bookings/place.js';
import { change } from '../change.js';
import { contained } from '../contained.js';
import { lockSpaces } from '../locks.js';
import { bestSuggestion } from '../spaceSearch.js';
import { readDeskDay } from './deskDay.js';

const RACES_TO_LOSE = 20;

/** The desk has gone since the pool was read. */
export const isLostRace = ({ code }) =>
  ['just_taken', 'out_of_use', 'assigned_desk'].includes(code);

/**
 * The desks of one site on one date, read once and then shared out among many people. It is only a
 * guide: `placeBooking` decides. Given the `ranges` that are wanted, it skips desks that suit none.
 */
export function createDeskPool(site, date, ranges) {
  let day;

  const read = async (ctx) => (day ??= await readDeskDay(ctx, site, date, ranges));

  async function tryTurn(ctx, work) {
    for (let lost = 0; ; lost += 1) {
      try {
        return await change(ctx, work);
      } catch (error) {
        if (!(error instanceof Refusal) || error.status >= 500) throw error;
        if (!isLostRace(error) || lost === RACES_TO_LOSE) return { refusal: error };
        day = undefined;
      }
    }
  }

  return {
    hasAnyFor: async (ctx, userId) =>
      (await read(ctx)).desks.some((desk) => isOpenTo(desk, userId)),

    /** Someone whose own desk is free is offered no other. */
    async freeFor(ctx, userId, { startAt, endAt }) {
      const free = (await read(ctx)).freeBetween(Math.max(startAt, ctx.clock.now()), +endAt);
      const own = free.assigned.filter((desk) => isOpenTo(desk, userId));
      return own.length > 0 ? own : free.shared;
    },

    /** Locks the best of `free`. Do this before taking a place, to keep the order of locks. */
    async choose(tx, person, free, range) {
      const desk = await bestSuggestion(tx, person, free, { ...range, plannedSiteId: site.id });
      await lockSpaces(tx, [desk.id]);
      return desk;
    },

    async book(tx, person, desk, range, options) {
      const request = { ownerId: person.id, spaceId: desk.id, source: 'suggested', ...range };
      const booking = await placeBooking({ ...tx, quiet: true }, request, options);
      await requireUnoccupied(tx, booking);
      tx.afterCommit(() => day.hold(desk, { from: +booking.startAt, to: +booking.endAt }));
      return booking;
    },

    /** One person's turn, as a change of its own. A rule that refuses it only passes them over. */
    takeTurn: (ctx, work) => contained(ctx, () => tryTurn(ctx, work)),
  };
}
