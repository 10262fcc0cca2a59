import { fieldRefusal } from '@hereabouts/domain/refusal';
import { capitalise, listed } from '@hereabouts/domain/wording';
import { and, eq, ne } from 'drizzle-orm';
import { users } from '../../../db/schema/people.js';
import { signInTokens } from '../../../db/schema/signIn.js';
import { lockPeople } from '../../locks.js';
import { getPerson } from './list.js';
import { domainProblem, offerAsLeads, rosterChange } from './roster.js';
import { getTeam } from './teams.js';

async function requireUsableAddress({ db, orgId, caller }, email) {
  const [holder] = await db
    .select()
    .from(users)
    .where(and(eq(users.orgId, orgId), eq(users.email, email)));
  const problem = holder
    ? `${holder.name}${holder.active ? '' : ', who is deactivated,'} already has this address.`
    : domainProblem(caller.organisation, email);
  if (problem) throw fieldRefusal('unusable_address', 'email', problem);
}

// An admin who does this to themselves keeps the sign-in that they are using.
const endSignIns = ({ db, caller }, id) =>
  db
    .delete(signInTokens)
    .where(and(eq(signInTokens.userId, id), ne(signInTokens.tokenHash, caller.tokenHash)));

export const addPerson = (ctx, fields) =>
  rosterChange(ctx, async (tx) => {
    if (fields.teamId) await getTeam(tx, fields.teamId);
    await requireUsableAddress(tx, fields.email);
    const [after] = await tx.db
      .insert(users)
      .values({ ...fields, orgId: tx.orgId })
      .returning();
    await offerAsLeads(tx, [{ after }]);
    tx.log('person.added', { personId: after.id, summary: `Added as ${after.role}` });
    return getPerson(tx, after.id);
  });

export const editPerson = (ctx, id, fields) =>
  rosterChange(ctx, async (tx) => {
    const [before] = await lockPeople(tx, [id]);
    const changed = Object.keys(fields).filter((field) => fields[field] !== before[field]);
    if (changed.length === 0) return getPerson(tx, id);

    const team = fields.teamId && (await getTeam(tx, fields.teamId));
    const set = { ...fields, ...(changed.includes('name') && { needsName: false }) };
    if (changed.includes('email')) {
      await requireUsableAddress(tx, fields.email);
      // Whoever signed in with the old address has not shown that the new one is theirs.
      set.authId = null;
      await endSignIns(tx, id);
    }
    const [after] = await tx.db.update(users).set(set).where(eq(users.id, id)).returning();
    await offerAsLeads(tx, [{ before, after }]);

    const words = {
      name: 'name changed',
      email: 'address changed',
      phone: 'phone number changed',
      role: `role changed from ${before.role} to ${after.role}`,
      teamId: team ? `moved to ${team.name}` : 'taken out of their team',
    };
    tx.log('person.edited', {
      personId: id,
      summary: capitalise(listed(changed.map((field) => words[field]))),
    });
    return getPerson(tx, id);
  });

/** Their next single sign-on links them afresh, by address. */
export const unlinkSignOn = (ctx, id) =>
  rosterChange(ctx, async (tx) => {
    const [person] = await lockPeople(tx, [id]);
    if (person.authId) {
      await tx.db.update(users).set({ authId: null }).where(eq(users.id, id));
      // The link may have been to somebody else's account.
      await endSignIns(tx, id);
      tx.log('person.unlinked', { personId: id, summary: 'Single sign-on unlinked' });
    }
    return getPerson(tx, id);
  });
