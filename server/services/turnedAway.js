import { loggable } from '../db/errors.js';
import { turnedAway } from '../db/schema/entry.js';
import { evenIfRolledBack } from '../db/transaction.js';

/** Counts a person whom a full site refused, once for that site and date however often they try. */
export function noteTurnedAway(tx, { userId, siteId, date }) {
  // They are about to try again by themselves, and may yet get the place.
  if (tx.isShared) return;
  evenIfRolledBack(tx.db, (db) =>
    db
      .insert(turnedAway)
      .values({ userId, siteId, date })
      .onConflictDoNothing()
      .catch((error) => tx.logger.error({ error: loggable(error) }, 'refusal not counted')),
  );
}
