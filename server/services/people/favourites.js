import { Refusal, notFound } from '@hereabouts/domain/refusal';
import { MAX_FAVOURITES } from '@hereabouts/domain/schemas/people';
import { and, count, eq, ne } from 'drizzle-orm';
import { favourites, users } from '../../db/schema/people.js';
import { change } from '../change.js';
import { lockPeople } from '../locks.js';
import { isColleague } from './directory.js';

async function requireColleague(ctx, id) {
  const found = await ctx.db.$count(users, and(isColleague(ctx), eq(users.id, id)));
  if (!found) throw notFound('person');
}

export function addFavourite(ctx, colleagueId) {
  const userId = ctx.caller.id;
  if (colleagueId === userId)
    throw new Refusal('own_favourite', "You can't be your own favourite.");
  return change(ctx, async (tx) => {
    await lockPeople(tx, [userId]);
    await requireColleague(tx, colleagueId);
    const [{ others }] = await tx.db
      .select({ others: count() })
      .from(favourites)
      .innerJoin(users, eq(users.id, favourites.colleagueId))
      .where(and(eq(favourites.userId, userId), ne(users.id, colleagueId), users.active));
    if (others >= MAX_FAVOURITES) {
      throw new Refusal(
        'favourite_limit',
        `You can have ${MAX_FAVOURITES} favourites. Remove one to add another.`,
      );
    }
    await tx.db.insert(favourites).values({ userId, colleagueId }).onConflictDoNothing();
  });
}

export async function removeFavourite(ctx, colleagueId) {
  await requireColleague(ctx, colleagueId);
  await ctx.db
    .delete(favourites)
    .where(and(eq(favourites.userId, ctx.caller.id), eq(favourites.colleagueId, colleagueId)));
}
