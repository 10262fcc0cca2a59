import { notFound } from '@hereabouts/domain/refusal';
import { and, eq, isNotNull, not } from 'drizzle-orm';
import { teams, users } from '../../../db/schema/people.js';
import { alphabetical, matching, tablePage } from '../../../db/tables.js';

const { id, name, email, phone, role, teamId, avatarUrl, active } = users;

const signOnLinked = isNotNull(users.authId).as('sign_on_linked');

const BY_NAME = [alphabetical(name), id];
const SORTS = {
  name: BY_NAME,
  email: [email],
  team: [teams.name, ...BY_NAME],
  role: [role, ...BY_NAME],
};

const SHOWN = {
  active,
  admin: and(active, eq(role, 'admin')),
  lead: and(active, eq(role, 'lead')),
  deactivated: not(active),
};

const selectPeople = ({ db, orgId }, ...conditions) =>
  db
    .select({
      id,
      name,
      email,
      phone,
      role,
      teamId,
      team: teams.name,
      avatarUrl,
      active,
      signOnLinked,
    })
    .from(users)
    .leftJoin(teams, eq(teams.id, teamId))
    .where(and(eq(users.orgId, orgId), ...conditions));

export function listPeople(ctx, { q, show, teamId: team, ...view }) {
  const query = selectPeople(ctx, SHOWN[show], team && eq(teamId, team), matching(q, name, email));
  return tablePage(ctx.db, query, SORTS, view);
}

export const listEveryone = (ctx) => selectPeople(ctx).orderBy(...BY_NAME);

export async function getPerson(ctx, personId) {
  const [person] = await selectPeople(ctx, eq(id, personId));
  if (!person) throw notFound('person');
  return person;
}
