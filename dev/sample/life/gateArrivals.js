import { MINUTE, dateIn, shift } from '@hereabouts/domain/time';
import { and, eq, lte, notExists } from 'drizzle-orm';
import { bookings } from '../../../server/db/schema/bookings.js';
import { arrivals } from '../../../server/db/schema/entry.js';
import { change } from '../../../server/services/change.js';
import { recordArrival } from '../../../server/services/entry/arrivals.js';
import { lockPeople } from '../../../server/services/locks.js';
import { listSites } from '../../../server/services/sites.js';
import { LARKSPUR } from '../companies.js';
import { isTestLogin } from '../logins.js';
import { chance } from '../stable.js';

const cameByGate = (id, date) =>
  chance(id, date, 'gate') < 0.8 &&
  LARKSPUR.users.some((user) => user.id === id && !isTestLogin(user));

/** Most of those who have checked in today showed their pass a few minutes before. */
export default async function passTheGate(deps) {
  const ctx = { ...deps, orgId: LARKSPUR.organisation.id };
  const now = deps.clock.now();
  for (const site of await listSites(ctx)) {
    const date = dateIn(now, site.timezone);
    const theirArrival = and(eq(arrivals.userId, bookings.ownerId), eq(arrivals.date, date));
    const unseen = await deps.db
      .selectDistinctOn([bookings.ownerId])
      .from(bookings)
      .where(
        and(
          eq(bookings.siteId, site.id),
          eq(bookings.date, date),
          lte(bookings.checkedInAt, now),
          notExists(deps.db.select().from(arrivals).where(theirArrival)),
        ),
      )
      .orderBy(bookings.ownerId, bookings.checkedInAt);
    for (const { ownerId, checkedInAt } of unseen.filter((row) => cameByGate(row.ownerId, date))) {
      const then = shift(checkedInAt, -(2 + 20 * chance(ownerId, date, 'early')) * MINUTE);
      await change({ ...ctx, clock: { now: () => then } }, async (tx) =>
        recordArrival(tx, ...(await lockPeople(tx, [ownerId])), site, 'gate'),
      );
    }
  }
}
