import { isOpenTo, justTaken } from '@hereabouts/domain/bookingRules';
import { Refusal } from '@hereabouts/domain/refusal';
import { addDays, instantAt } from '@hereabouts/domain/time';
import { and, eq, notInArray } from 'drizzle-orm';
import { given, prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { floors, spaces } from '../../db/schema/workplace.js';
import { listOccupied } from '../bookings/occupied.js';
import { placeBooking } from '../bookings/place.js';
import { change } from '../change.js';
import { contained } from '../contained.js';
import { lockSpaces } from '../locks.js';
import { holdsSpaceInRange, spaceFields } from '../spaces.js';
import { bestSuggestion } from '../spaceSearch.js';

const RACES_TO_LOSE = 20;

/** The desk has gone since the pool was read. */
export const isLostRace = ({ code }) =>
  ['just_taken', 'out_of_use', 'assigned_desk'].includes(code);

const holdsAtSite = (db, fields) =>
  db
    .select({ spaceId: bookings.spaceId, ...fields })
    .from(bookings)
    .where(and(eq(bookings.siteId, given('siteId')), holdsSpaceInRange()));

const selectDesks = prepared('pool_desks', (db) =>
  db
    .select(spaceFields)
    .from(spaces)
    .innerJoin(floors, eq(floors.id, spaces.floorId))
    .where(
      and(
        eq(spaces.orgId, given('orgId')),
        eq(floors.siteId, given('siteId')),
        eq(spaces.type, 'desk'),
        spaces.active,
        notInArray(spaces.id, holdsAtSite(db)),
      ),
    ),
);

const selectHolds = prepared('pool_holds', (db) =>
  holdsAtSite(db, { startAt: bookings.startAt, endAt: bookings.endAt }),
);

/** A booking that starts before the first end and ends after the last start clashes with them all. */
const commonTo = (ranges) => ({
  startAt: new Date(ranges.reduce((last, { startAt }) => Math.max(last, startAt), 0)),
  endAt: new Date(ranges.reduce((first, { endAt }) => Math.min(first, endAt), Infinity)),
});

// Every desk is looked at for every person, which is much faster on small objects of one shape.
const poolDesk = ({ id, siteId, floorId, zone, features, assignedUserId }) => ({
  id,
  siteId,
  floorId,
  zone,
  features,
  assignedUserId,
  holds: [],
});

async function readDesks(ctx, site, date, ranges) {
  const { db, orgId } = ctx;
  const hopeless = ranges ? commonTo(ranges) : { startAt: null, endAt: null };
  const rows = await selectDesks(db, { orgId, siteId: site.id, ...hopeless });
  if (rows.length === 0) return [];
  const desks = new Map(rows.map((row) => [row.id, poolDesk(row)]));
  const startAt = instantAt(date, '00:00', site.timezone);
  const holds = await selectHolds(db, {
    siteId: site.id,
    startAt,
    endAt: instantAt(addDays(date, ranges ? 2 : 1), '00:00', site.timezone),
  });
  for (const { spaceId, startAt, endAt } of holds) {
    desks.get(spaceId)?.holds.push({ from: +startAt, to: +endAt });
  }
  for (const { id, until } of await listOccupied(ctx, startAt)) {
    desks.get(id)?.holds.push({ from: 0, to: +until });
  }
  return [...desks.values()];
}

/**
 * The desks of one site on one date, read once and then shared out among many people. It is only a
 * guide: `placeBooking` decides. Given the `ranges` that are wanted, it skips desks that suit none.
 */
export function createDeskPool(site, date, ranges) {
  let desks;

  const all = async (ctx) => (desks ??= await readDesks(ctx, site, date, ranges));

  async function tryTurn(ctx, work) {
    for (let lost = 0; ; lost += 1) {
      try {
        return await change(ctx, work);
      } catch (error) {
        if (!(error instanceof Refusal) || error.status >= 500) throw error;
        if (!isLostRace(error) || lost === RACES_TO_LOSE) return { refusal: error };
        desks = undefined;
      }
    }
  }

  return {
    hasAnyFor: async (ctx, userId) => (await all(ctx)).some((desk) => isOpenTo(desk, userId)),

    /** Someone whose own desk is free is offered no other. */
    async freeFor(ctx, userId, { startAt, endAt }) {
      const [from, to] = [Math.max(startAt, ctx.clock.now()), +endAt];
      const clashes = (hold) => hold.to > from && hold.from < to;
      const [own, shared] = [[], []];
      for (const desk of await all(ctx)) {
        if (!isOpenTo(desk, userId) || desk.holds.some(clashes)) continue;
        (desk.assignedUserId ? own : shared).push(desk);
      }
      return own.length > 0 ? own : shared;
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
      // Asked last, so that a report which has only just freed this desk is seen.
      const occupied = await listOccupied(tx, booking.startAt);
      if (occupied.some(({ id }) => id === desk.id)) throw justTaken();
      tx.afterCommit(() => desk.holds.push({ from: +booking.startAt, to: +booking.endAt }));
      return booking;
    },

    /** One person's turn, as a change of its own. A rule that refuses it only passes them over. */
    takeTurn: (ctx, work) => contained(ctx, () => tryTurn(ctx, work)),
  };
}
