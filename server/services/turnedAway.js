import { loggable } from '../db/errors.js';
import { turnedAway } from '../db/schema/entry.js';
import { evenIfRolledBack } from '../db/transaction.js';

/** Counts a person whom a full site refused, once for that site and date however often they try. */
export const noteTurnedAway = (tx, { userId, siteId, date }) =>
  evenIfRolledBack(tx.db, (db) =>
    db
      .insert(turnedAway)
      .values({ userId, siteId, date })
      .onConflictDoNothing()
      .catch((error) => tx.logger.error({ error: loggable(error) }, 'refusal not counted')),
  );
