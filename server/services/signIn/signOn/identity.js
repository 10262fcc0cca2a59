import { email as emailSchema } from '@hereabouts/domain/schemas/common';
import { and, eq } from 'drizzle-orm';
import { users } from '../../../db/schema/people.js';
import { blocked } from '../admission.js';

export const authIdOf = ({ iss, sub }) => `${iss} ${sub}`;

function addressIn(claims, organisation) {
  const { data: email } = emailSchema.safeParse(claims.email || claims.preferred_username);
  if (!organisation.emailDomains.includes(email?.split('@')[1])) {
    throw blocked('sso_foreign_address', `That account has no ${organisation.name} address.`);
  }
  // Entra never sends this claim, so only a plain "no" counts. Some send it as a string.
  if (claims.email && String(claims.email_verified) === 'false') {
    throw blocked('sso_unverified', "That account's address hasn't been verified.");
  }
  return email;
}

/** Who a provider's claims stand for. An address counts only until the person has been linked. */
export async function recognise({ db }, organisation, claims) {
  const findUser = async (match) =>
    (
      await db
        .select()
        .from(users)
        .where(and(eq(users.orgId, organisation.id), match))
    )[0];

  const linked = await findUser(eq(users.authId, authIdOf(claims)));
  if (linked) return { user: linked, email: linked.email };
  const email = addressIn(claims, organisation);
  const user = await findUser(eq(users.email, email));
  // Some providers let people change their own address, even to a colleague's.
  if (user?.authId?.startsWith(authIdOf({ iss: claims.iss, sub: '' }))) {
    throw blocked('sso_already_linked', 'That address is linked to another company account.');
  }
  return { user, email };
}
