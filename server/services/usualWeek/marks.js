import { and, eq } from 'drizzle-orm';
import { declinedDays, usualWeeks } from '../../db/schema/usualWeek.js';

export const FILL_USUAL_WEEKS = 'fill-usual-weeks';

/** A usual week works for its owner without being them, and tells them nothing of routine work. */
export const asUsualWeek = (ctx) => ({ ...ctx, caller: undefined, quiet: true });

export const declineDay = ({ db }, userId, date, { wholeDay = false } = {}) =>
  db
    .insert(declinedDays)
    .values({ userId, date, wholeDay })
    .onConflictDoUpdate({ target: [declinedDays.userId, declinedDays.date], set: { wholeDay } });

/** Has one person's usual week, or else the whole organisation's, looked at before midnight. */
export async function revisitUsualWeeks(tx, userId) {
  const { rowCount } = await tx.db
    .update(usualWeeks)
    .set({ dueAt: tx.now })
    .where(and(eq(usualWeeks.orgId, tx.orgId), userId && eq(usualWeeks.userId, userId)));
  if (rowCount > 0) tx.runSoon(FILL_USUAL_WEEKS);
}
