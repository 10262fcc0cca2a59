import { enforce } from '@hereabouts/domain/refusal';
import { name } from '@hereabouts/domain/schemas/common';
import { eq } from 'drizzle-orm';
import { organisations } from '../../db/schema/organisations.js';
import { users } from '../../db/schema/people.js';
import { presentUser } from '../account.js';
import { enrol, personalRefusal, requireOpenCompany } from './admission.js';
import { redeemAttempt } from './signOn/attempts.js';
import { authIdOf, recognise } from './signOn/identity.js';
import { issueToken } from './tokens.js';

export async function finishSignOn(ctx, request) {
  const { signOn, claims, forConsole } = await redeemAttempt(ctx, request);
  const [organisation] = await ctx.db
    .select()
    .from(organisations)
    .where(eq(organisations.id, signOn.orgId));
  await requireOpenCompany(ctx, organisation, forConsole);
  const applicant = { organisation, forConsole, ...(await recognise(ctx, organisation, claims)) };
  enforce(personalRefusal(applicant));
  const user = await enrol(ctx, applicant, name.safeParse(claims.name).data);
  await ctx.db
    .update(users)
    .set({ authId: authIdOf(claims) })
    .where(eq(users.id, user.id));
  return { token: await issueToken(ctx, user.id), user: presentUser(user) };
}
