import { isBlock } from '@hereabouts/domain/bookingRules';
import { bestSpace, rankSpaces } from '@hereabouts/domain/suggestions';
import { addDays, dateIn } from '@hereabouts/domain/time';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { listPage } from '../db/paging.js';
import { given, prepared } from '../db/prepared.js';
import { bookings } from '../db/schema/bookings.js';
import { favourites, users } from '../db/schema/people.js';
import { spaces } from '../db/schema/workplace.js';
import { readPlans } from './dayPlans/read.js';
import { listSites, naturally } from './sites.js';
import { holdsSpaceInRange, listAvailability } from './spaces.js';

const favouritesAtDesks = (db) =>
  db
    .select({
      all: sql`json_agg(json_build_object(
        'name', ${users.name}, 'floorId', ${spaces.floorId}, 'zone', ${spaces.zone}
      ) order by ${users.name})`,
    })
    .from(favourites)
    .innerJoin(users, eq(users.id, favourites.colleagueId))
    .innerJoin(bookings, eq(bookings.ownerId, favourites.colleagueId))
    .innerJoin(spaces, eq(spaces.id, bookings.spaceId))
    .where(
      and(eq(favourites.userId, given('userId')), eq(spaces.type, 'desk'), holdsSpaceInRange()),
    );

const selectHabits = prepared('neighbours_and_spaces_used', (db) =>
  db
    .select({
      neighbours: sql`${favouritesAtDesks(db)}`,
      usedIds: sql`json_agg(distinct ${bookings.spaceId})`,
    })
    .from(bookings)
    .where(and(eq(bookings.ownerId, given('userId')), isNotNull(bookings.checkedInAt))),
);

async function readTaste({ db }, person, { startAt, endAt, plannedSiteId }) {
  const [{ neighbours, usedIds }] = await selectHabits(db, { userId: person.id, startAt, endAt });
  return {
    userId: person.id,
    siteId: plannedSiteId ?? person.preference.defaultSiteId,
    features: person.preference.deskFeatures,
    neighbours: neighbours ?? [],
    usedSpaceIds: new Set(usedIds),
  };
}

/** The best of `candidates` for a person. `day` is a range, and their `plannedSiteId` if any. */
export const suggestSpaces = async (ctx, person, candidates, day) =>
  rankSpaces(
    candidates.filter((space) => space.available),
    await readTaste(ctx, person, day),
  );

export const bestSuggestion = async (ctx, person, freeSpaces, day) =>
  bestSpace(freeSpaces, await readTaste(ctx, person, day));

/** The blocks worth suggesting: those that hold the caller's team, or else the most of it. */
async function roomyBlocks({ db, orgId, caller }, blocks) {
  const teamSize = await db.$count(
    users,
    and(eq(users.orgId, orgId), eq(users.teamId, caller.teamId), users.active),
  );
  const largest = Math.max(...blocks.map(({ capacity }) => capacity));
  return blocks.filter(({ capacity }) => capacity >= Math.min(teamSize, largest));
}

/** For a search of one site's desks: whether none is free, on any floor and with any features. */
async function isSoldOut(ctx, { type, siteId, startAt, endAt }) {
  if (type !== 'desk' || !siteId) return undefined;
  const filter = { type, siteIds: [siteId], startAt, endAt };
  const desks = await listAvailability(ctx, ctx.caller.id, filter);
  return areAllTaken(desks);
}

export const areAllTaken = (found) => found.length > 0 && !found.some(({ available }) => available);

export async function searchSpaces(ctx, query) {
  const { caller } = ctx;
  const roughDate = dateIn(query.startAt, 'UTC');
  const [sites, plans] = await Promise.all([
    listSites(ctx),
    readPlans(ctx, caller, addDays(roughDate, -1), addDays(roughDate, 1)),
  ]);
  const plannedSite = sites.find(({ id, timezone }) =>
    plans.some((plan) => plan.siteId === id && plan.date === dateIn(query.startAt, timezone)),
  );
  const siteIds = query.siteId ? [query.siteId] : sites.map(({ id }) => id);
  const found = await listAvailability(ctx, caller.id, { ...query, siteIds });
  found.sort(
    (one, other) =>
      other.available - one.available ||
      naturally(one.floorName, other.floorName) ||
      naturally(one.name, other.name) ||
      naturally(one.id, other.id),
  );
  const free = found.filter((space) => space.available);
  const candidates = isBlock(query) && !query.capacity ? await roomyBlocks(ctx, free) : free;
  return {
    ...listPage(found, query),
    freeCount: free.length,
    soldOut: free.length === 0 ? await isSoldOut(ctx, query) : undefined,
    suggestions: await suggestSpaces(ctx, caller, candidates, {
      ...query,
      plannedSiteId: plannedSite?.id,
    }),
  };
}
