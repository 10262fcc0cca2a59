import { and, eq, exists, isNotNull, isNull, ne } from 'drizzle-orm';
import { bookings } from '../../db/schema/bookings.js';
import { gateKeys } from '../../db/schema/entry.js';
import { organisations } from '../../db/schema/organisations.js';
import { users } from '../../db/schema/people.js';
import { floors, sites, spaces } from '../../db/schema/workplace.js';
import { isSiteOf } from '../sites.js';

/** Each step is read from the data, so it is done however it was done. */
export async function readChecklist({ db, orgId, caller }) {
  const any = (table, ...conditions) =>
    exists(
      db
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.orgId, orgId), ...conditions)),
    );
  const anyAtASite = (table, ...conditions) =>
    exists(
      db
        .select({ id: table.id })
        .from(table)
        .innerJoin(sites, eq(sites.id, table.siteId))
        .where(and(isSiteOf(orgId), ...conditions)),
    );
  const [done] = await db
    .select({
      site: any(sites, isSiteOf(orgId)),
      floorPlan: anyAtASite(floors, isNotNull(floors.mapImageUrl), isNull(floors.deletedAt)),
      desks: any(spaces, eq(spaces.type, 'desk'), spaces.active),
      people: any(users, ne(users.id, caller.id), users.active),
      gateKey: any(gateKeys),
      booking: anyAtASite(bookings),
    })
    .from(organisations)
    .where(eq(organisations.id, orgId));
  return { hidden: caller.organisation.checklistHidden, done };
}
