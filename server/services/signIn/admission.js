import { Refusal, forbidden } from '@hereabouts/domain/refusal';
import { capitalise } from '@hereabouts/domain/wording';
import { and, arrayContains, eq } from 'drizzle-orm';
import { organisations } from '../../db/schema/organisations.js';
import { users } from '../../db/schema/people.js';
import { sites } from '../../db/schema/workplace.js';

const blocked = (code, cause) =>
  new Refusal(code, `${cause} Please contact your workplace team.`, { status: 403 });

export const subscriptionInactive = () =>
  blocked('subscription_inactive', "Your company's subscription isn't active.");

/** The organisation of an address and its person, if any. Throws what holds for a whole company. */
export async function findApplicant({ db }, { email, console: forConsole }) {
  const [found] = await db
    .select({ organisation: organisations, user: users })
    .from(organisations)
    .leftJoin(users, and(eq(users.orgId, organisations.id), eq(users.email, email)))
    .where(arrayContains(organisations.emailDomains, [email.split('@')[1]]));
  if (!found) {
    throw new Refusal('no_organisation', "Your company hasn't set this up yet", { status: 404 });
  }
  if (!found.organisation.subscriptionActive) throw subscriptionInactive();
  if (!forConsole && (await db.$count(sites, eq(sites.orgId, found.organisation.id))) === 0) {
    throw blocked('no_sites', "Your company hasn't added an office yet.");
  }
  return { ...found, email, forConsole };
}

/** Why this one person may not sign in. Tell only someone who has shown the address is theirs. */
export function personalRefusal({ organisation, user, email, forConsole }) {
  if (user && !user.active) return blocked('deactivated', 'Your account has been deactivated.');
  if (forConsole && user?.role !== 'admin')
    return forbidden('The console is for workplace admins.');
  if (user) return null;
  if (organisation.invitedOnly) return blocked('not_invited', "You haven't been invited yet.");
  // One mailbox has endless tagged addresses, and each would get its own booking limit.
  if (email.includes('+')) return forbidden('Sign in with your address without the + tag.');
  return null;
}

/** The applicant's person, who becomes an employee if the address is new. */
export async function enrol({ db }, { organisation, user, email }) {
  if (user) return user;
  const name = email.split('@')[0].split(/[._]+/).map(capitalise).join(' ').trim() || email;
  const [created] = await db
    .insert(users)
    .values({ orgId: organisation.id, email, name, needsName: true })
    .onConflictDoUpdate({ target: [users.orgId, users.email], set: { email } })
    .returning();
  return created;
}
