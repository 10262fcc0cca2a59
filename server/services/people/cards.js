import { and, eq, sql } from 'drizzle-orm';
import { teams, users } from '../../db/schema/people.js';
import { rememberUnder, renewsVersion } from '../remembered.js';
import { colleagueFields } from './visible.js';

/** Whatever changes a name, a photo, a team or who is active calls this in the same change. */
export const markRosterChanged = renewsVersion('rosterVersion');

export const cardFields = { ...colleagueFields, teamName: teams.name };

const knownCards = rememberUnder('rosterVersion', 50, async () => new Map());

/** Who these people are. Only those whom this process has not met are read. */
export async function readCards(ctx, ids) {
  const known = await knownCards(ctx);
  const missing = ids.filter((id) => !known.has(id));
  const found = await ctx.db
    .select({ ...cardFields, searchName: users.searchName, active: users.active })
    .from(users)
    .leftJoin(teams, eq(teams.id, users.teamId))
    .where(and(eq(users.orgId, ctx.orgId), sql`${users.id} = any(${sql.param(missing)})`));
  for (const card of found) known.set(card.id, card);
  return ids.map((id) => known.get(id));
}
