import { randomUUID } from 'node:crypto';
import { isBlock } from '@hereabouts/domain/bookingRules';
import { arrayOverlaps, eq } from 'drizzle-orm';
import { waitForTurn } from '../../server/db/fragments.js';
import { organisations } from '../../server/db/schema/organisations.js';
import { favourites, preferences, teams, users } from '../../server/db/schema/people.js';
import { resources, services } from '../../server/db/schema/services.js';
import { bookingPolicies, floors, sites, spaces } from '../../server/db/schema/workplace.js';
import { inTransaction } from '../../server/db/transaction.js';
import { insertAll } from '../../server/services/change.js';

/** An address must lead to one organisation, so whichever held these domains loses them. */
async function takeDomains(db, domains) {
  if (domains.length === 0) return;
  await waitForTurn(db, 'e-mail domains');
  const holders = await db
    .select()
    .from(organisations)
    .where(arrayOverlaps(organisations.emailDomains, domains));
  for (const { id, emailDomains } of holders) {
    await db
      .update(organisations)
      .set({ emailDomains: emailDomains.filter((domain) => !domains.includes(domain)) })
      .where(eq(organisations.id, id));
  }
}

/** Loads a whole company. A user may also carry a `preference` and `favouriteIds`. */
export function loadOrganisation(database, company) {
  return inTransaction(database, async (db) => {
    await takeDomains(db, company.organisation.emailDomains ?? []);
    const [organisation] = await db
      .insert(organisations)
      .values({ name: 'Company', ...company.organisation })
      .returning();
    const rowsOf = (kind, defaults) =>
      (company[kind] ?? []).map((row) => ({
        id: randomUUID(),
        ...defaults,
        ...row,
        orgId: organisation.id,
      }));

    const siteRows = rowsOf('sites', { name: 'Office' });
    await insertAll(
      db,
      sites,
      siteRows.map((site) => ({ ...site, timezone: site.timezone ?? organisation.timezone })),
    );
    await insertAll(
      db,
      bookingPolicies,
      siteRows.map(({ id, policy }) => ({ ...policy, siteId: id })),
    );
    const floorRows = rowsOf('floors', { name: 'Ground floor', siteId: siteRows[0]?.id });
    await insertAll(db, floors, floorRows);

    // Teams and their leads point at each other.
    const teamRows = rowsOf('teams', { name: 'Team' });
    const userRows = rowsOf('users', { name: 'Colleague' }).map((user) => ({
      ...user,
      email: user.email.toLowerCase(),
    }));
    await insertAll(
      db,
      teams,
      teamRows.map((team) => ({ ...team, leadId: null })),
    );
    await insertAll(db, users, userRows);
    for (const { id, leadId } of teamRows.filter((team) => team.leadId)) {
      await db.update(teams).set({ leadId }).where(eq(teams.id, id));
    }
    await insertAll(
      db,
      preferences,
      userRows.flatMap(({ id, preference }) => (preference ? { ...preference, userId: id } : [])),
    );
    await insertAll(
      db,
      favourites,
      userRows.flatMap(({ id, favouriteIds = [] }) =>
        favouriteIds.map((colleagueId) => ({ userId: id, colleagueId })),
      ),
    );

    const spaceRows = rowsOf('spaces', { name: 'Space', floorId: floorRows[0]?.id });
    await insertAll(
      db,
      spaces,
      spaceRows.toSorted((one, other) => isBlock(other) - isBlock(one)),
    );
    await insertAll(db, services, rowsOf('services', { name: 'Service' }));
    await insertAll(db, resources, rowsOf('resources', { title: 'Resource' }));
    return organisation;
  });
}
