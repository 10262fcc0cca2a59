// Every change takes its locks in one order, so that none can deadlock: people, then spaces,
// each by id, then site days by date (`lockSiteDay`). A change to several people or spaces locks
// them all first.
import { DEFAULT_PREFERENCE } from '@hereabouts/domain/model';
import { notFound } from '@hereabouts/domain/refusal';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { packed } from '../db/packed.js';
import { given, isOneOfFew, prepared } from '../db/prepared.js';
import { preferences, users } from '../db/schema/people.js';
import { bookingPolicies, floors, sites, spaces } from '../db/schema/workplace.js';
import { isSiteOf, siteFields } from './sites.js';
import { spaceFields } from './spaces.js';

const lockPersonRows = prepared('lock_people', (db) =>
  db
    .select({ row: packed({ ...getTableColumns(users), preference: preferences }) })
    .from(users)
    .leftJoin(preferences, eq(preferences.userId, users.id))
    .where(and(isOneOfFew(users.id, 'ids'), eq(users.orgId, given('orgId'))))
    .orderBy(users.id)
    .for('no key update', { of: users }),
);

const isAskedSpace = and(isOneOfFew(spaces.id, 'ids'), eq(spaces.orgId, given('orgId')));

const lockSpaceRows = prepared('lock_spaces', (db) =>
  db
    .select({ id: spaces.id })
    .from(spaces)
    .where(isAskedSpace)
    .orderBy(spaces.id)
    .for('no key update'),
);

const selectSpaceRows = prepared('spaces_with_sites', (db) =>
  db
    .select({ row: packed({ ...spaceFields, active: spaces.active, site: siteFields }) })
    .from(spaces)
    .innerJoin(floors, eq(floors.id, spaces.floorId))
    .innerJoin(sites, eq(sites.id, floors.siteId))
    .innerJoin(bookingPolicies, eq(bookingPolicies.siteId, sites.id))
    .where(isAskedSpace),
);

// A statement that has waited for a lock still sees the tables that it joins as they were before.
const lockAndReadSpaces = async (db, values) =>
  (await Promise.all([lockSpaceRows(db, values), selectSpaceRows(db, values)]))[1];

const locker =
  (kind, noun, lockRows, shape = (row) => row) =>
  async (tx, ids) => {
    const held = tx.locked[kind];
    const missing = ids.filter((id) => !held.has(id));
    if (missing.length > 0) {
      for (const { row } of await lockRows(tx.db, { ids: missing, orgId: tx.orgId })) {
        held.set(row.id, shape(row));
      }
    }
    if (!ids.every((id) => held.has(id))) throw notFound(noun);
    return ids.map((id) => held.get(id));
  };

/** Guards each person's plans and bookings. Gives them back in the order asked for. */
export const lockPeople = locker('people', 'person', lockPersonRows, (person) => ({
  ...person,
  preference: person.preference ?? DEFAULT_PREFERENCE,
}));

/** Plain inserts that race on an exclusion constraint can deadlock, so racers queue here. */
export const lockSpaces = locker('spaces', 'space', lockAndReadSpaces);

/** Every day of a site at once: waits for the changes under way there, and holds up new ones. */
export const lockSite = ({ db, orgId }, id) =>
  db
    .select({ id: sites.id })
    .from(sites)
    .where(and(eq(sites.id, id), isSiteOf(orgId)))
    .for('update');
