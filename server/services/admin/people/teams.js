import { leaverRefusal } from '@hereabouts/domain/planRules';
import { enforce, fieldRefusal, notFound } from '@hereabouts/domain/refusal';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { teams, users } from '../../../db/schema/people.js';
import { alphabetical, matching, tablePage } from '../../../db/tables.js';
import { lockPeople } from '../../locks.js';
import { rosterChange } from './roster.js';

const leads = alias(users, 'leads');
const size = sql`(select count(*)::int from ${users} where ${users.teamId} = ${teams.id} and ${users.active})`;

const BY_NAME = [alphabetical(teams.name), teams.id];
const SORTS = {
  name: BY_NAME,
  lead: [alphabetical(leads.name), ...BY_NAME],
  size: [size, ...BY_NAME],
};

/** Two names with the same key are the same team. */
export const teamKey = (name) => name.normalize().toLowerCase().replace(/\s+/g, ' ');

export const listTeamNames = ({ db, orgId }) =>
  db.select({ id: teams.id, name: teams.name }).from(teams).where(eq(teams.orgId, orgId));

const selectTeams = ({ db, orgId }, condition) =>
  db
    .select({
      id: teams.id,
      name: teams.name,
      leadId: teams.leadId,
      lead: leads.name,
      size: size.as('size'),
    })
    .from(teams)
    .leftJoin(leads, eq(leads.id, teams.leadId))
    .where(and(eq(teams.orgId, orgId), condition));

export const listTeams = (ctx, { q, ...view }) =>
  tablePage(ctx.db, selectTeams(ctx, matching(q, teams.name, leads.name)), SORTS, view);

export async function getTeam(ctx, id) {
  const [team] = await selectTeams(ctx, eq(teams.id, id));
  if (!team) throw notFound('team');
  return team;
}

async function requireFreeName(tx, name, ownId) {
  const taken = (await listTeamNames(tx)).some(
    (team) => team.id !== ownId && teamKey(team.name) === teamKey(name),
  );
  if (taken) throw fieldRefusal('duplicate', 'name', 'There is already a team with this name.');
}

async function fitToLead(tx, id) {
  const [person] = await lockPeople(tx, [id]);
  enforce(leaverRefusal(person));
  if (person.role !== 'employee') return;
  await tx.db.update(users).set({ role: 'lead' }).where(eq(users.id, id));
  tx.log('person.edited', { personId: id, summary: 'Role changed from employee to lead' });
}

export const addTeam = (ctx, { name, leadId }) =>
  rosterChange(ctx, async (tx) => {
    if (leadId) await fitToLead(tx, leadId);
    await requireFreeName(tx, name);
    const [{ id }] = await tx.db
      .insert(teams)
      .values({ orgId: tx.orgId, name, leadId })
      .returning();
    tx.log('team.added', { targetId: id, personId: leadId, summary: name });
    return getTeam(tx, id);
  });

export const editTeam = (ctx, id, fields) =>
  rosterChange(ctx, async (tx) => {
    const before = await getTeam(tx, id);
    const { name, leadId } = { ...before, ...fields };
    if (name !== before.name) {
      await requireFreeName(tx, name, id);
      tx.log('team.renamed', { targetId: id, summary: `${before.name} is now ${name}` });
    }
    if (leadId !== before.leadId) {
      if (leadId) await fitToLead(tx, leadId);
      tx.log('team.lead_changed', {
        targetId: id,
        personId: leadId,
        summary: `${name} has ${leadId ? 'a new' : 'no'} lead`,
      });
    }
    await tx.db.update(teams).set({ name, leadId }).where(eq(teams.id, id));
    return getTeam(tx, id);
  });

/** Its people stay, without a team. */
export const deleteTeam = (ctx, id) =>
  rosterChange(ctx, async (tx) => {
    const { name } = await getTeam(tx, id);
    const members = await tx.db.select({ id: users.id }).from(users).where(eq(users.teamId, id));
    await lockPeople(
      tx,
      members.map((member) => member.id),
    );
    await tx.db.delete(teams).where(eq(teams.id, id));
    tx.log('team.deleted', { targetId: id, summary: name });
  });
