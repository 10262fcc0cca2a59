// What a changed plan or booking means for the waitlist and for its owner's usual week.
import { rangeToBook } from '@hereabouts/domain/planRules';
import { overlaps } from '@hereabouts/domain/time';
import { sameHours, samePlace } from '@hereabouts/domain/usualWeek';
import { findSite } from '../sites.js';
import { declineDay, revisitUsualWeeks } from '../usualWeek/marks.js';
import { SERVE_WAITLIST, findEntry, updateEntry } from './entries.js';

async function changeToEntry(tx, entry, before, after) {
  if (after.siteId !== entry.siteId) {
    const choseOtherwise = !before.confirmed || !samePlace(before, after) || after.beforeTimeOff;
    return after.origin === 'person' && choseOtherwise ? { state: 'left' } : null;
  }
  if (!entry.wantsDesk) return { state: 'served' };
  if (!samePlace(before, after)) return { wantsPlace: false };
  if (sameHours(before, after)) return null;
  tx.runSoon(SERVE_WAITLIST);
  return rangeToBook(after, await findSite(tx, entry.siteId), tx.now);
}

export async function followPlan(tx, before, after) {
  if (before.siteId && before.siteId !== after.siteId) tx.runSoon(SERVE_WAITLIST);
  if (before.beforeTimeOff && !after.beforeTimeOff) await revisitUsualWeeks(tx, after.userId);
  const entry = await findEntry(tx, after.userId, after.date);
  const fields = entry && (await changeToEntry(tx, entry, before, after));
  if (fields) await updateEntry(tx, entry, fields);
}

export async function followPlacedDesk(tx, desk, previous) {
  if (previous) tx.runSoon(SERVE_WAITLIST);
  if (previous && previous.date !== desk.date) await declineDay(tx, desk.ownerId, previous.date);
  const entry = await findEntry(tx, desk.ownerId, desk.date);
  if (entry && overlaps(entry, desk)) await updateEntry(tx, entry, { state: 'served' });
}

export async function followEndedDesks(tx, desks) {
  if (desks.length > 0) tx.runSoon(SERVE_WAITLIST);
  const othersIds = [];
  for (const { ownerId, date } of desks) {
    if (tx.caller?.id === ownerId) await declineDay(tx, ownerId, date);
    else if (tx.caller) othersIds.push(ownerId);
  }
  if (othersIds.length > 0) await revisitUsualWeeks(tx, othersIds);
}
