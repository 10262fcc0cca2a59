import { Refusal } from '@hereabouts/domain/refusal';
import { and, arrayContains, arrayOverlaps, eq, inArray, not, sql } from 'drizzle-orm';
import { waitForTurn } from '../db/fragments.js';
import { organisations } from '../db/schema/organisations.js';
import { users } from '../db/schema/people.js';
import { signOnSettings } from '../db/schema/signIn.js';
import { domainProblem, isActiveAdmin } from './admin/people/roster.js';
import { change } from './change.js';
import { markRosterChanged } from './people/cards.js';

const isAtOneOf = (domains) => inArray(sql`split_part(${users.email}, '@', 2)`, domains);

/** An address must lead to one organisation. The lock keeps two commands from taking one domain. */
async function claimDomains({ db }, domains, ownId) {
  await waitForTurn(db, 'e-mail domains');
  const holders = await db
    .select()
    .from(organisations)
    .where(arrayOverlaps(organisations.emailDomains, domains));
  const other = holders.find(({ id }) => id !== ownId);
  if (!other) return;
  const taken = domains.find((domain) => other.emailDomains.includes(domain));
  throw new Refusal('domain_taken', `${taken} already belongs to ${other.name}.`);
}

async function putAdmin({ db }, organisation, { email, name }) {
  const problem = domainProblem(organisation, email);
  if (problem) throw new Refusal('unusable_address', problem);
  const [admin] = await db
    .insert(users)
    .values({ orgId: organisation.id, email, name, role: 'admin' })
    .onConflictDoUpdate({
      target: [users.orgId, users.email],
      set: { role: 'admin', active: true },
    })
    .returning();
  await markRosterChanged({ db, orgId: organisation.id });
  return admin;
}

/** A change to the organisation that has `domain`. `work` gives its entry in the activity log. */
const operatorChange = (action, work) => (deps, domain, input) =>
  change(deps, async (tx) => {
    const [organisation] = await tx.db
      .select()
      .from(organisations)
      .where(arrayContains(organisations.emailDomains, [domain]));
    if (!organisation) throw new Refusal('not_found', `No organisation has the domain ${domain}.`);
    const entry = await work(tx, organisation, input);
    tx.log(`operator.${action}`, { orgId: organisation.id, ...entry });
    return `${organisation.name}: ${entry.summary}.`;
  });

const update = ({ db }, { id }, fields) =>
  db.update(organisations).set(fields).where(eq(organisations.id, id));

export const createOrganisation = (deps, { admin, ...fields }) =>
  change(deps, async (tx) => {
    await claimDomains(tx, fields.emailDomains);
    const [organisation] = await tx.db.insert(organisations).values(fields).returning();
    const { id } = await putAdmin(tx, organisation, admin);
    tx.log('operator.set_up', {
      orgId: organisation.id,
      personId: id,
      summary: 'Organisation created with its first admin',
    });
  });

export const setDomains = operatorChange('set_domains', async (tx, organisation, emailDomains) => {
  await claimDomains(tx, emailDomains, organisation.id);
  if (
    (await tx.db.$count(users, and(isActiveAdmin(organisation.id), isAtOneOf(emailDomains)))) === 0
  ) {
    throw new Refusal('last_admin', "No admin could sign in. Keep an admin's domain in the list.");
  }
  await update(tx, organisation, { emailDomains });
  const stranded = await tx.db.$count(
    users,
    and(eq(users.orgId, organisation.id), users.active, not(isAtOneOf(emailDomains))),
  );
  const warning =
    stranded > 0 ? `. People at other domains, who can't sign in again: ${stranded}` : '';
  return { summary: `Domains are now ${emailDomains.join(', ')}${warning}` };
});

export const setSubscription = operatorChange(
  'set_subscription',
  async (tx, organisation, subscriptionActive) => {
    await update(tx, organisation, { subscriptionActive });
    return { summary: `Subscription switched ${subscriptionActive ? 'on' : 'off'}` };
  },
);

export const switchOffSignOn = operatorChange(
  'switched_off_sign_on',
  async ({ db }, organisation) => {
    const { rowCount } = await db
      .update(signOnSettings)
      // It is broken, so it must pass another trial before it is switched on again.
      .set({ enabled: false, provenAt: null })
      .where(and(eq(signOnSettings.orgId, organisation.id), signOnSettings.enabled));
    if (rowCount === 0)
      throw new Refusal('wrong_state', `${organisation.name} already signs in by code.`);
    return { summary: 'Single sign-on is off, and people sign in by code' };
  },
);

export const appointAdmin = operatorChange('added_admin', async (tx, organisation, person) => ({
  personId: (await putAdmin(tx, organisation, person)).id,
  summary: 'An admin was appointed',
}));

export const listOrganisations = ({ db }) =>
  db
    .select({
      name: organisations.name,
      emailDomains: organisations.emailDomains,
      subscriptionActive: organisations.subscriptionActive,
      people: db.$count(users, and(eq(users.orgId, organisations.id), users.active)),
    })
    .from(organisations)
    .orderBy(organisations.name);
