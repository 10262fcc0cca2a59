import { isBlock } from '@hereabouts/domain/bookingRules';
import { closureOn } from '@hereabouts/domain/closures';
import { bestSpace, rankSpaces } from '@hereabouts/domain/suggestions';
import { addDays, dateIn } from '@hereabouts/domain/time';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { listPage } from '../db/paging.js';
import { given, prepared } from '../db/prepared.js';
import { bookings } from '../db/schema/bookings.js';
import { favourites, users } from '../db/schema/people.js';
import { spaces } from '../db/schema/workplace.js';
import { readAvailability } from './availability.js';
import { readPlans } from './dayPlans/read.js';
import { listSites } from './sites.js';
import { holdsSpaceInRange } from './spaces.js';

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

/** The caller's best among the `free`. `day` is a range, and their `plannedSiteId` if any. */
export async function suggestSpaces(ctx, { free, present }, day) {
  const ranked = rankSpaces(free, await readTaste(ctx, ctx.caller, day));
  return ranked.map(({ id, score, reasons }) =>
    Object.assign(present(free.find((space) => space.id === id)), { score, reasons }),
  );
}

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
  return areAllTaken(await readAvailability(ctx, { type, siteId, startAt, endAt }));
}

export const areAllTaken = ({ free, taken }) => taken.length > 0 && free.length === 0;

/** Leaves out what the caller could not book: a closed site's spaces, and blocks unless they lead. */
async function worthSuggesting(ctx, sites, free, query) {
  const closedIds = sites
    .filter((site) => closureOn(site, dateIn(query.startAt, site.timezone)))
    .map(({ id }) => id);
  const leads = ctx.caller.role === 'lead';
  const open = free.filter(
    (space) => !closedIds.includes(space.siteId) && (leads || !isBlock(space)),
  );
  return isBlock(query) && !query.capacity ? roomyBlocks(ctx, open) : open;
}

export async function searchSpaces(ctx, query) {
  const { caller } = ctx;
  const roughDate = dateIn(query.startAt, 'UTC');
  const [sites, plans, found] = await Promise.all([
    listSites(ctx),
    readPlans(ctx, caller, addDays(roughDate, -1), addDays(roughDate, 1)),
    readAvailability(ctx, query),
  ]);
  const plannedSite = sites.find(({ id, timezone }) =>
    plans.some((plan) => plan.siteId === id && plan.date === dateIn(query.startAt, timezone)),
  );
  const { free, taken, present } = found;
  const page = listPage([...free, ...taken], query);
  const candidates = { free: await worthSuggesting(ctx, sites, free, query), present };
  return {
    ...page,
    items: page.items.map(present),
    freeCount: free.length,
    soldOut: free.length === 0 ? await isSoldOut(ctx, query) : undefined,
    suggestions: await suggestSpaces(ctx, candidates, { ...query, plannedSiteId: plannedSite?.id }),
  };
}
