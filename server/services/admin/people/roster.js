import { Refusal } from '@hereabouts/domain/refusal';
import { and, eq, isNull, not, or } from 'drizzle-orm';
import { isAmong, waitForTurn } from '../../../db/fragments.js';
import { teams, users } from '../../../db/schema/people.js';
import { change } from '../../change.js';
import { markRosterChanged } from '../../people/cards.js';

export const isActiveAdmin = (orgId) =>
  and(eq(users.orgId, orgId), eq(users.role, 'admin'), users.active);

export const LAST_ADMIN = 'This would leave no admin. Make someone else an admin first.';

export const lastAdmin = (details) => new Refusal('last_admin', LAST_ADMIN, details);

export async function requireAnAdmin({ db, orgId }) {
  if ((await db.$count(users, isActiveAdmin(orgId))) === 0) throw lastAdmin();
}

/** Why an address cannot be given to someone here, if it cannot. */
export function domainProblem({ emailDomains }, email) {
  if (emailDomains.includes(email.split('@')[1])) return null;
  return `${email} can't sign in here. Use an address at ${emailDomains.join(' or ')}.`;
}

/** A team with no lead has its time off approved by the admins. */
const dropUnfitLeads = ({ db, orgId }) =>
  db
    .update(teams)
    .set({ leadId: null })
    .from(users)
    .where(
      and(
        eq(teams.orgId, orgId),
        eq(users.id, teams.leadId),
        or(not(users.active), eq(users.role, 'employee')),
      ),
    );

/** Whoever has just become a lead, or joined a team as one, leads it if nobody else does. */
export async function offerAsLeads(tx, changes) {
  const emails = changes
    .filter(
      ({ before, after }) =>
        after.role === 'lead' && (before?.role !== 'lead' || before.teamId !== after.teamId),
    )
    .map(({ after }) => after.email);
  if (emails.length === 0) return;
  await dropUnfitLeads(tx);
  await tx.db
    .update(teams)
    .set({ leadId: users.id })
    .from(users)
    .where(
      and(
        eq(users.orgId, tx.orgId),
        isAmong(users.email, emails),
        users.active,
        eq(teams.id, users.teamId),
        isNull(teams.leadId),
      ),
    );
}

/**
 * A change to people or teams. They run one at a time in an organisation, ahead of every other
 * lock, so that two admins cannot each remove the other, or make the same team twice.
 */
export const rosterChange = (ctx, work) =>
  change(ctx, async (tx) => {
    await waitForTurn(tx.db, 'roster', tx.orgId);
    const result = await work(tx);
    await dropUnfitLeads(tx);
    await requireAnAdmin(tx);
    await markRosterChanged(tx);
    return result;
  });
