import { Refusal, forbidden } from '@hereabouts/domain/refusal';
import { capitalise } from '@hereabouts/domain/wording';
import { and, arrayContains, eq } from 'drizzle-orm';
import { organisations } from '../../db/schema/organisations.js';
import { users } from '../../db/schema/people.js';
import { signOnSettings } from '../../db/schema/signIn.js';
import { sites } from '../../db/schema/workplace.js';
import { isSiteOf } from '../sites.js';

export const blocked = (code, cause) =>
  new Refusal(code, `${cause} Please contact your workplace team.`, { status: 403 });

export const subscriptionInactive = () =>
  blocked('subscription_inactive', "Your company's subscription isn't active.");

/** Throws what holds for a whole company. */
export async function requireOpenCompany({ db }, organisation, forConsole) {
  if (!organisation.subscriptionActive) throw subscriptionInactive();
  if (!forConsole && (await db.$count(sites, isSiteOf(organisation.id))) === 0) {
    throw blocked('no_sites', "Your company hasn't added an office yet.");
  }
}

/** The organisation of an address, with its person and its single sign-on, where it has them. */
export async function findApplicant(ctx, { email, console: forConsole }) {
  const [found] = await ctx.db
    .select({ organisation: organisations, user: users, signOn: signOnSettings })
    .from(organisations)
    .leftJoin(users, and(eq(users.orgId, organisations.id), eq(users.email, email)))
    .leftJoin(
      signOnSettings,
      and(eq(signOnSettings.orgId, organisations.id), signOnSettings.enabled),
    )
    .where(arrayContains(organisations.emailDomains, [email.split('@')[1]]));
  if (!found) {
    throw new Refusal('no_organisation', "Your company hasn't set this up yet", { status: 404 });
  }
  await requireOpenCompany(ctx, found.organisation, forConsole);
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

const guessName = (email) =>
  email.split('@')[0].split(/[._]+/).map(capitalise).join(' ').trim() || email;

/** The applicant's person, who becomes an employee if the address is new. */
export async function enrol({ db }, { organisation, user, email }, name = guessName(email)) {
  if (user) return user;
  const [created] = await db
    .insert(users)
    .values({ orgId: organisation.id, email, name, needsName: true })
    .onConflictDoUpdate({ target: [users.orgId, users.email], set: { email } })
    .returning();
  return created;
}
