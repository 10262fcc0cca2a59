import { hash } from 'node:crypto';
import { and, desc, eq } from 'drizzle-orm';
import { idText } from '../../db/packed.js';
import { listPage } from '../../db/paging.js';
import { given, prepared } from '../../db/prepared.js';
import { favourites } from '../../db/schema/people.js';
import { dayPlans } from '../../db/schema/schedule.js';
import { rememberUnder } from '../remembered.js';
import { findSite, listSites } from '../sites.js';
import { readCards } from './cards.js';
import { plannedDay, usedDesks } from './visible.js';

// Thousands can be in at once, so they come as a few lists and not as a row each.
const selectSiteDay = prepared('site_day_by_zone', (db) => {
  const desks = usedDesks(db);
  const isThere = ({ siteId, date }) => and(eq(siteId, given('siteId')), eq(date, given('date')));
  const seats = db
    .selectDistinctOn([dayPlans.userId], { userId: dayPlans.userId, zone: desks.zone })
    .from(dayPlans)
    .leftJoin(desks, and(eq(desks.ownerId, dayPlans.userId), isThere(desks)))
    .where(isThere(dayPlans))
    .orderBy(dayPlans.userId, desc(desks.startAt))
    .as('seats');
  return db
    .select({ zone: seats.zone, userIds: idText(seats.userId) })
    .from(seats)
    .groupBy(seats.zone);
});

const selectFavourites = prepared('favourite_ids', (db) =>
  db
    .select({ id: favourites.colleagueId })
    .from(favourites)
    .where(eq(favourites.userId, given('userId'))),
);

async function readGroups({ db }, sites, date) {
  const readSite = async ({ id: siteId }) =>
    (await selectSiteDay(db, { siteId, date })).map((group) => ({ date, siteId, ...group }));
  return (await Promise.all(sites.map(readSite))).flat();
}

function byName(one, other) {
  if (one.searchName === other.searchName) return one.id < other.id ? -1 : 1;
  return one.searchName < other.searchName ? -1 : 1;
}

const digestOf = (groups) => hash('sha256', groups.flatMap(Object.values).join('\0'));

// The groups are read for every call, but named and sorted again only when they have changed.
const listByName = rememberUnder('rosterVersion', 50, async (ctx, _digest, groups) => {
  const daysById = new Map();
  for (const group of groups) {
    const days = [plannedDay({ ...group, status: 'office' })];
    for (const id of group.userIds.split(' ')) daysById.set(id, days);
  }
  return (await readCards(ctx, [...daysById.keys()]))
    .filter((card) => card?.active)
    .sort(byName)
    .map(({ id, name, avatarUrl, teamName }) => {
      return { id, name, avatarUrl, teamName, favourite: false, days: daysById.get(id) };
    });
});

/** A page of those in an office on `date`, each with that day. `among`, a set of ids, narrows it. */
export async function pageOfThoseIn(ctx, { date, siteId, ...paging }, among) {
  const sites = siteId ? [await findSite(ctx, siteId)] : await listSites(ctx);
  const [starred, groups] = await Promise.all([
    selectFavourites(ctx.db, { userId: ctx.caller.id }),
    readGroups(ctx, sites, date),
  ]);
  const everyone = await listByName(ctx, digestOf(groups), groups);
  const page = listPage(among ? everyone.filter(({ id }) => among.has(id)) : everyone, paging);
  const starredIds = new Set(starred.map(({ id }) => id));
  const withStar = (person) =>
    starredIds.has(person.id) ? { ...person, favourite: true } : person;
  return { ...page, items: page.items.map(withStar) };
}
