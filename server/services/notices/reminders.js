import { personTopic } from '@hereabouts/domain/liveTopics';
import {
  MAX_SCHEDULED,
  REMIND_BEFORE_START_MIN,
  currentReminder,
  remindersFor,
} from '@hereabouts/domain/reminders';
import { DAY, MINUTE, shift } from '@hereabouts/domain/time';
import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';
import { notices, phoneReminders } from '../../db/schema/notices.js';
import { organisations } from '../../db/schema/organisations.js';
import { preferences } from '../../db/schema/people.js';
import { isActiveAt, listHeldBy, presentBooking, selectBookings } from '../bookings/read.js';
import { change } from '../change.js';
import { listVouchedFor } from '../entry/arrivals.js';

const isAmong = (column, ids) => sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** The caller's coming reminders, soonest first, for their phone to schedule. */
export async function listReminders(ctx) {
  if (!ctx.caller.preference.notifyReminders) return { items: [] };
  const now = ctx.clock.now();
  const [held, vouchedFor] = await Promise.all([
    listHeldBy(ctx, ctx.caller.id),
    listVouchedFor(ctx.db, ctx.caller.id, shift(now, DAY)),
  ]);
  // Someone who has already arrived will be checked in without doing anything.
  const items = held
    .filter(({ id }) => !vouchedFor.some((booking) => booking.id === id))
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

const selectSent = (db) =>
  db
    .select({
      id: notices.id,
      userId: notices.userId,
      bookingId: notices.bookingId,
      reminderKey: notices.reminderKey,
    })
    .from(notices)
    .where(isNotNull(notices.reminderKey));

/** Sends the reminders that no phone has scheduled, in every organisation. */
export const sendReminders = (deps) =>
  change(deps, async (tx) => {
    const { db } = tx;
    await db.execute(sql`select pg_advisory_xact_lock(hashtext('hereabouts reminders'))`);
    const current = await listCurrent(tx);
    const sent = await selectSent(db);
    const ownerIds = current.map(({ userId }) => userId);
    const phones = await db
      .select()
      .from(phoneReminders)
      .where(isAmong(phoneReminders.userId, ownerIds));
    const covered = new Set([
      ...sent.map(({ reminderKey }) => reminderKey),
      ...phones.flatMap(({ keys }) => keys),
    ]);
    for (const { userId, key, at: _, ...notice } of current) {
      if (!covered.has(key)) tx.notify(userId, { ...notice, reminderKey: key });
    }
  });

/** Those of these notices that are reminders which the clock or the booking has overtaken. */
export async function findOutdated({ db, clock }, sent) {
  const reminders = sent.filter(({ reminderKey }) => reminderKey);
  if (reminders.length === 0) return [];
  const ids = reminders.map(({ bookingId }) => bookingId);
  const rows = await selectBookings(db).where(isAmong(bookings.id, ids));
  const holding = new Set(
    rows.map((row) => currentReminder(presentBooking(row), clock.now())?.key),
  );
  return reminders.filter(({ reminderKey }) => !holding.has(reminderKey));
}

export const withdrawReminders = (deps) =>
  change(deps, async (tx) => {
    const outdated = await findOutdated(tx, await selectSent(tx.db));
    const ids = outdated.map(({ id }) => id);
    await tx.db.delete(notices).where(isAmong(notices.id, ids));
    for (const { userId } of outdated) tx.stale(personTopic(userId));
  });
