import { and, eq } from 'drizzle-orm';
import { isAmong } from '../../db/fragments.js';
import { declinedDays, usualWeeks } from '../../db/schema/usualWeek.js';

export const FILL_USUAL_WEEKS = 'fill-usual-weeks';

/** A usual week works for its owner without being them, and tells them nothing of routine work. */
export const asUsualWeek = (ctx) => ({ ...ctx, caller: undefined, quiet: true });

export const declineDay = ({ db }, userId, date, { wholeDay = false } = {}) =>
  db
    .insert(declinedDays)
    .values({ userId, date, wholeDay })
    .onConflictDoUpdate({ target: [declinedDays.userId, declinedDays.date], set: { wholeDay } });

/**
 * Has usual weeks looked at before midnight. `whose` is one person's id or a list of them, and
 * without it they are the whole organisation's.
 */
export async function revisitUsualWeeks(tx, whose) {
  const named = whose && isAmong(usualWeeks.userId, [whose].flat());
  const { rowCount } = await tx.db
    .update(usualWeeks)
    .set({ dueAt: tx.now })
    .where(and(eq(usualWeeks.orgId, tx.orgId), named));
  if (rowCount > 0) tx.runSoon(FILL_USUAL_WEEKS);
}
