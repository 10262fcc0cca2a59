import { personTopic } from '@hereabouts/domain/liveTopics';
import {
  MAX_SCHEDULED,
  REMIND_BEFORE_START_MIN,
  currentReminder,
  remindersFor,
} from '@hereabouts/domain/reminders';
import { MINUTE, shift } from '@hereabouts/domain/time';
import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';
import { notices, phoneReminders } from '../../db/schema/notices.js';
import { organisations } from '../../db/schema/organisations.js';
import { preferences } from '../../db/schema/people.js';
import { isActiveAt, listHeldBy, presentBooking, selectBookings } from '../bookings/read.js';
import { change } from '../change.js';

const isAmong = (column, ids) => sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** The caller's coming reminders, soonest first, for their phone to schedule. */
export async function listReminders(ctx) {
  if (!ctx.caller.preference.notifyReminders) return { items: [] };
  const now = ctx.clock.now();
  const items = (await listHeldBy(ctx, ctx.caller.id))
    .filter((booking) => now < booking.checkInClosesAt)
    .flatMap(remindersFor)
    .sort((one, other) => one.at - other.at);
  return { items: items.slice(0, MAX_SCHEDULED) };
}

async function listCurrent({ db, now }) {
  const rows = await selectBookings(db)
    .innerJoin(organisations, eq(organisations.id, bookings.orgId))
    .leftJoin(preferences, eq(preferences.userId, bookings.ownerId))
    .where(
      and(
        isActiveAt(now),
        eq(bookings.state, 'booked'),
        lte(bookings.startAt, shift(now, REMIND_BEFORE_START_MIN * MINUTE)),
        organisations.subscriptionActive,
        sql`${preferences.notifyReminders} is not false`,
      ),
    );
  return rows.map(presentBooking).flatMap((booking) => {
    const reminder = currentReminder(booking, now);
    return reminder ? { ...reminder, userId: booking.ownerId } : [];
  });
}

/** Sends the reminders that no phone has scheduled, and takes back those that no longer hold. */
export const sendReminders = (deps) =>
  change(deps, async (tx) => {
    const { db } = tx;
    await db.execute(sql`select pg_advisory_xact_lock(hashtext('hereabouts reminders'))`);
    const current = await listCurrent(tx);
    const sent = await db
      .select({ id: notices.id, userId: notices.userId, key: notices.reminderKey })
      .from(notices)
      .where(isNotNull(notices.reminderKey));
    const phones = await db
      .select({ keys: phoneReminders.keys })
      .from(phoneReminders)
      .where(
        isAmong(
          phoneReminders.userId,
          current.map(({ userId }) => userId),
        ),
      );

    const holding = new Set(current.map(({ key }) => key));
    const outdated = sent.filter(({ key }) => !holding.has(key));
    await db.delete(notices).where(
      isAmong(
        notices.id,
        outdated.map(({ id }) => id),
      ),
    );
    for (const { userId } of outdated) tx.stale(personTopic(userId));

    const covered = new Set([...sent.map(({ key }) => key), ...phones.flatMap(({ keys }) => keys)]);
    for (const { userId, key, at: _, ...notice } of current) {
      if (!covered.has(key)) tx.notify(userId, { ...notice, reminderKey: key });
    }
  });

export async function reminderStillHolds({ db, clock }, { bookingId, reminderKey }) {
  const [row] = await selectBookings(db).where(eq(bookings.id, bookingId));
  return Boolean(row) && currentReminder(presentBooking(row), clock.now())?.key === reminderKey;
}
