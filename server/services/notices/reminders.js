import { personTopic } from '@hereabouts/domain/liveTopics';
import {
  MAX_SCHEDULED,
  REMIND_BEFORE_START_MIN,
  currentReminder,
  remindersFor,
} from '@hereabouts/domain/reminders';
import { DAY, MINUTE, shift } from '@hereabouts/domain/time';
import { and, eq, gt, isNotNull, lte, sql } from 'drizzle-orm';
import { isAmong, waitForTurn } from '../../db/fragments.js';
import { bookings } from '../../db/schema/bookings.js';
import { notices, phoneReminders } from '../../db/schema/notices.js';
import { organisations } from '../../db/schema/organisations.js';
import { preferences } from '../../db/schema/people.js';
import { signInTokens } from '../../db/schema/signIn.js';
import { isActiveAt, listHeldBy, presentBooking, selectBookings } from '../bookings/read.js';
import { change } from '../change.js';
import { listVouchedFor } from '../entry/arrivals.js';

// A phone cannot say that the app was removed, so only silence tells. This outlasts a weekend.
const PHONE_TRUSTED_FOR = 3 * DAY;

/** The caller's coming reminders, soonest first, for their phone to schedule. */
export async function listReminders(ctx) {
  if (!ctx.caller.preference.notifyReminders) return { items: [], nextCursor: null };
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
  return { items: items.slice(0, MAX_SCHEDULED), nextCursor: null };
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

async function listKeysOnPhones({ db, now }, userIds) {
  const phones = await db
    .select({ keys: phoneReminders.keys })
    .from(phoneReminders)
    .innerJoin(signInTokens, eq(signInTokens.tokenHash, phoneReminders.tokenHash))
    .where(
      and(
        isAmong(phoneReminders.userId, userIds),
        gt(signInTokens.lastUsedAt, shift(now, -PHONE_TRUSTED_FOR)),
      ),
    );
  return phones.flatMap(({ keys }) => keys);
}

/** Sends the reminders that no phone has scheduled, in every organisation. */
export const sendReminders = (deps) =>
  change(deps, async (tx) => {
    await waitForTurn(tx.db, 'hereabouts reminders');
    const current = await listCurrent(tx);
    const sent = await selectSent(tx.db);
    const ownerIds = current.map(({ userId }) => userId);
    const covered = new Set([
      ...sent.map(({ reminderKey }) => reminderKey),
      ...(await listKeysOnPhones(tx, ownerIds)),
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
