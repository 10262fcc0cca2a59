import { DAY, shift } from '@hereabouts/domain/time';
import { and, inArray, isNull, lt } from 'drizzle-orm';
import { notices } from '../../../server/db/schema/notices.js';
import { LARKSPUR } from '../companies.js';

/** The other steps fill the inboxes. People have read whatever is more than a day old. */
export default function readOldNotices({ db, clock }) {
  const theirs = inArray(
    notices.userId,
    LARKSPUR.users.map(({ id }) => id),
  );
  return db
    .update(notices)
    .set({ readAt: clock.now() })
    .where(and(theirs, isNull(notices.readAt), lt(notices.createdAt, shift(clock.now(), -DAY))));
}
