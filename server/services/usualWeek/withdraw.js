import { closureOn } from '@hereabouts/domain/closures';
import { likelySite, rangeToBook } from '@hereabouts/domain/planRules';
import { Refusal } from '@hereabouts/domain/refusal';
import { instantAt } from '@hereabouts/domain/time';
import { hoursRefusal } from '@hereabouts/domain/timeOffRules';
import { isOutOfStep, samePlace, usualOn } from '@hereabouts/domain/usualWeek';
import { endBooking } from '../bookings/end.js';
import { placeBooking } from '../bookings/place.js';
import { listHeldBy } from '../bookings/read.js';
import { readPlans } from '../dayPlans/read.js';
import { forgetFilledDay, setDayPlan } from '../dayPlans/set.js';
import { lockSpaces } from '../locks.js';
import { listSites } from '../sites.js';
import { SERVE_WAITLIST, findEntry, updateEntry } from '../waitlist/entries.js';
import { asUsualWeek } from './marks.js';
import { readProgress, widestWindow } from './read.js';

async function updateWait(tx, week, plan, usual, site) {
  const entry = await findEntry(tx, week.userId, plan.date);
  if (!entry || entry.endAt <= tx.now) return;
  const wantsDesk = entry.wantsDesk && week.autoBook;
  if (site?.id !== entry.siteId || !(wantsDesk || entry.wantsPlace)) {
    return updateEntry(tx, entry, { state: 'left' });
  }
  // Once there is a plan, the entry follows that plan's hours.
  const range = !plan.confirmed && rangeToBook({ ...plan, ...usual }, site, tx.now);
  await updateEntry(tx, entry, { wantsDesk, ...range });
  tx.runSoon(SERVE_WAITLIST);
}

async function changeHours(tx, person, plan, desks, usual, site) {
  if (hoursRefusal({ ...plan, ...usual })) return;
  const changed = await setDayPlan(tx, person, plan, { ...usual, origin: 'job' });
  for (const previous of desks) {
    const request = { ...previous, ...rangeToBook(changed, site, tx.now) };
    await placeBooking(tx, request, { previous, origin: 'job' }).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      // Someone has that desk for part of the new hours, so the day starts its search again.
      return error.code === 'just_taken' && endBooking(tx, previous);
    });
  }
}

/**
 * Brings the days that a usual week filled into step with it, for a locked person. New hours are
 * applied in place, and a day that differs in more becomes unplanned, ready to be filled again.
 * A day stays as it is once it has begun, or holds a booking that the person made or changed.
 */
export async function withdrawOutdatedDays(change, person) {
  const tx = asUsualWeek(change);
  const sites = await listSites(tx);
  if (sites.length === 0) return;
  const window = widestWindow(sites, tx.now);
  const [week] = await readProgress(tx, [person.id], window);
  if (!week) return;
  const held = await listHeldBy(tx, person.id);
  const isUntouched = ({ origin, state }) => origin === 'job' && state === 'booked';
  await lockSpaces(
    tx,
    held.filter(isUntouched).map(({ spaceId }) => spaceId),
  );

  for (const plan of await readPlans(tx, person, window.from, window.to)) {
    const usual = usualOn(week, plan.date);
    const site = sites.find(({ id }) => id === usual?.siteId);
    if (week.waits.some(({ date, origin }) => date === plan.date && origin === 'job')) {
      await updateWait(tx, week, plan, usual, site);
    }
    if (!isOutOfStep(week, plan)) continue;
    const booked = held.filter(({ date }) => date === plan.date);
    const { timezone } = likelySite(sites, { ...week, plan });
    if (instantAt(plan.date, plan.start, timezone) <= tx.now || !booked.every(isUntouched))
      continue;
    if (usual && samePlace(usual, plan)) await changeHours(tx, person, plan, booked, usual, site);
    else if (plan.siteId || !site || !closureOn(site, plan.date)) {
      await forgetFilledDay(tx, person, plan);
    }
  }
}
