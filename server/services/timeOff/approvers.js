// No approver is stored. Each is worked out when asked for, so a pending request follows a change
// of team, lead or role by itself.
import { and, eq, inArray, ne, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { teams, users } from '../../db/schema/people.js';

const leads = alias(users, 'leads');
const admins = alias(users, 'admins');

/** For a query over users: the lead who approves for each, if they have one. */
const leadId = (db) =>
  db
    .select({ id: leads.id })
    .from(teams)
    .innerJoin(leads, eq(leads.id, teams.leadId))
    .where(
      and(
        eq(teams.id, users.teamId),
        ne(leads.id, users.id),
        ne(leads.role, 'employee'),
        leads.active,
      ),
    );

/** `person` is one row, or the users table of an outer query. */
const otherAdmins = (db, person) =>
  db
    .select({ id: admins.id })
    .from(admins)
    .where(
      and(
        eq(admins.orgId, person.orgId),
        eq(admins.role, 'admin'),
        ne(admins.id, person.id),
        admins.active,
      ),
    );

/** For a query over users: those for whom nobody could approve. */
export const answersToNobody = (db) =>
  and(notExists(leadId(db)), notExists(otherAdmins(db, users)));

/** For a query over users: those for whom the caller approves. */
export function answersToCaller({ db, caller }) {
  const standIn = caller.role === 'admin' ? caller.id : null;
  const led = db.select({ id: teams.id }).from(teams).where(eq(teams.leadId, caller.id));
  return and(
    users.active,
    ne(users.id, caller.id),
    // The last line implies this one, which spares a lead from reading the whole company's requests.
    standIn ? undefined : inArray(users.teamId, led),
    eq(sql`coalesce(${leadId(db)}, ${standIn})`, caller.id),
  );
}

/** Who approves for `person`: their `lead`, else every other admin. `ids` may be empty. */
export async function findApprovers({ db }, person) {
  const approvers = alias(users, 'approvers');
  const [lead] = await db
    .select({ id: approvers.id, name: approvers.name })
    .from(users)
    .innerJoin(approvers, eq(approvers.id, leadId(db)))
    .where(eq(users.id, person.id));
  if (lead) return { lead, ids: [lead.id] };
  return { ids: (await otherAdmins(db, person)).map(({ id }) => id) };
}
