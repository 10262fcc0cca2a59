import { rangeRefusal, secondDesk } from '@hereabouts/domain/bookingRules';
import { closedRefusal } from '@hereabouts/domain/closures';
import { dayOff, displacedBookings, isOnLeave } from '@hereabouts/domain/planRules';
import { Refusal, enforce, notFound } from '@hereabouts/domain/refusal';
import { dateIn, overlaps } from '@hereabouts/domain/time';
import { halfDayRefusal } from '@hereabouts/domain/timeOffRules';
import { and, eq } from 'drizzle-orm';
import { listPage } from '../../db/paging.js';
import { waitlist } from '../../db/schema/usualWeek.js';
import { listHeldBy } from '../bookings/read.js';
import { change } from '../change.js';
import { readPlan } from '../dayPlans/read.js';
import { placesLeftAt } from '../dayPlans/places.js';
import { lockPeople } from '../locks.js';
import { findSite } from '../sites.js';
import { declineDay } from '../usualWeek/marks.js';
import { hasDeskFor } from './deskDay.js';
import { SERVE_WAITLIST, enterLine, listWaiting, updateEntry } from './entries.js';

export const listOwnEntries = async (ctx, paging) => listPage(await listWaiting(ctx), paging);

// Nobody is there to agree when their turn comes, so being served may cancel nothing.
function heldRefusal(held, wanted) {
  const [elsewhere] = displacedBookings(held, { ...wanted, status: 'office' });
  if (elsewhere) {
    return new Refusal(
      'booked_elsewhere',
      `You have a booking at ${elsewhere.site.name} that day. Cancel it to wait for another site.`,
    );
  }
  const hasDesk = held.some((other) => other.space.type === 'desk' && overlaps(other, wanted));
  return hasDesk ? secondDesk() : null;
}

/** Unless it says which, a request is for a place alone only at a full site that needs no booking. */
export const joinWaitlist = (ctx, { siteId, startAt, endAt, wantsDesk: asked }) =>
  change(ctx, async (tx) => {
    const [person] = await lockPeople(tx, [tx.caller.id]);
    const site = await findSite(tx, siteId);
    const date = dateIn(Math.max(startAt, tx.now), site.timezone);
    const wanted = { userId: person.id, siteId, date, startAt, endAt };
    const plan = await readPlan(tx, person, date);
    const wantsPlace = plan.siteId !== siteId && (await placesLeftAt(tx, site, date)) <= 0;

    // Days can be planned further ahead than desks can be booked.
    const unbookable = rangeRefusal(wanted, site, tx.now);
    if (!wantsPlace || unbookable?.code !== 'beyond_window') enforce(unbookable);
    enforce(closedRefusal(site, date));
    if (isOnLeave(plan)) throw dayOff(date);
    enforce(halfDayRefusal({ ...wanted, site, space: { type: 'desk' } }, plan, tx.now));
    enforce(heldRefusal(await listHeldBy(tx, person.id), wanted));

    const hasDesks = !unbookable && (await hasDeskFor(tx, siteId, person.id));
    const wantsDesk = hasDesks && (!wantsPlace || (asked ?? site.requiresBooking));
    if (!wantsPlace && !wantsDesk) {
      throw new Refusal(
        'nothing_to_wait_for',
        `${site.name} has room for you, and no desks to wait for.`,
      );
    }
    await enterLine(tx, { ...wanted, wantsPlace, wantsDesk, origin: 'person' });
    // Something may have come free while they were deciding.
    tx.runSoon(SERVE_WAITLIST);
    return (await listWaiting(tx)).find((entry) => entry.date === date);
  });

export const leaveWaitlist = (ctx, id) =>
  change(ctx, async (tx) => {
    const [person] = await lockPeople(tx, [tx.caller.id]);
    const [entry] = await tx.db
      .select()
      .from(waitlist)
      .where(and(eq(waitlist.id, id), eq(waitlist.userId, person.id)));
    if (!entry) throw notFound('waitlist entry');
    if (entry.state === 'served') {
      throw new Refusal(
        'already_served',
        "Your turn has just come. If you won't be in, change that day in your schedule.",
      );
    }
    if (entry.state !== 'waiting') return;
    await updateEntry(tx, entry, { state: 'left' });
    await declineDay(tx, person.id, entry.date, { wholeDay: entry.wantsPlace });
  });
