import { MINUTE } from '@hereabouts/domain/time';
import { eq, inArray, isNull } from 'drizzle-orm';
import { relay } from '../../db/relay.js';
import { deviceTokens, notices } from '../../db/schema/notices.js';
import { preferences } from '../../db/schema/people.js';
import { deviceRoom } from '../../live/rooms.js';
import { change } from '../change.js';

const BATCH = 500;
// An older one is no news any more, and is left to the inbox.
const FRESH_FOR = 5 * MINUTE;

// Keeps a message within what the relay carries.
const shorten = (words) => [...words].slice(0, 300).join('');

// The relay sends on commit, so a notice is marked as pushed exactly when it was.
async function pushBatch({ db, now }) {
  const waiting = await db
    .select({ id: notices.id })
    .from(notices)
    .where(isNull(notices.pushedAt))
    .orderBy(notices.sequence)
    .limit(BATCH)
    .for('no key update', { skipLocked: true });
  if (waiting.length === 0) return 0;
  const inBatch = inArray(
    notices.id,
    waiting.map(({ id }) => id),
  );
  await db.update(notices).set({ pushedAt: now }).where(inBatch);

  const deliveries = await db
    .select({ notice: notices, device: deviceTokens, wantsChanges: preferences.notifyChanges })
    .from(notices)
    .innerJoin(deviceTokens, eq(deviceTokens.userId, notices.userId))
    .leftJoin(preferences, eq(preferences.userId, notices.userId))
    .where(inBatch)
    .orderBy(notices.sequence);
  const messages = deliveries
    .filter(({ notice, wantsChanges }) => notice.reminderKey || wantsChanges !== false)
    .filter(({ notice }) => now - notice.createdAt < FRESH_FOR)
    .map(({ notice: { id, kind, title, body, link, bookingId, lateFrom }, device }) => ({
      type: 'push',
      room: deviceRoom(device),
      notice: { id, kind, title: shorten(title), body: shorten(body), link, bookingId, lateFrom },
    }));
  await relay(db, messages);
  return waiting.length;
}

/** Sends new notices to each device token of their people, in every organisation. */
export async function pushNotices(deps) {
  while ((await change(deps, pushBatch)) === BATCH);
}
