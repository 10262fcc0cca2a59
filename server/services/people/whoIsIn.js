import { and, desc, eq, sql } from 'drizzle-orm';
import { idText } from '../../db/packed.js';
import { listPage } from '../../db/paging.js';
import { given, prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { favourites } from '../../db/schema/people.js';
import { dayPlans } from '../../db/schema/schedule.js';
import { rememberUnder } from '../remembered.js';
import { findSite } from '../sites.js';
import { readCards } from './cards.js';
import { isUsed, plannedDay, usedDesks } from './visible.js';

const isThere = ({ siteId, date }) => and(eq(siteId, given('siteId')), eq(date, given('date')));

// Thousands can be in at once, so they come as a list for each zone and not as a row each.
function peopleByZone(db) {
  const desks = usedDesks(db);
  const seats = db
    .selectDistinctOn([dayPlans.userId], { userId: dayPlans.userId, zone: desks.zone })
    .from(dayPlans)
    .leftJoin(desks, and(eq(desks.ownerId, dayPlans.userId), isThere(desks)))
    .where(isThere(dayPlans))
    .orderBy(dayPlans.userId, desc(desks.startAt))
    .as('seats');
  return db
    .select({
      list: sql`json_build_object('zone', ${seats.zone}, 'userIds', ${idText(seats.userId)})`,
    })
    .from(seats)
    .groupBy(seats.zone);
}

/** Changes whenever that does, the layout aside, and takes a fifth of the time. */
const fingerprintOfDay = sql`concat(
  (select bit_xor(uuid_hash_extended(${dayPlans.userId}, 0)) from ${dayPlans} where ${isThere(dayPlans)}),
  ' ',
  (select bit_xor(uuid_hash_extended(${bookings.id},
    uuid_hash_extended(${bookings.spaceId}, date_part('epoch', ${bookings.startAt})::bigint)
  )) from ${bookings} where ${isThere(bookings)} and ${isUsed})
)`;

// One statement, so that both are of one moment. The offset keeps it from being worked out twice.
const selectUnlessKnown = prepared('site_day_by_zone', (db) =>
  db
    .select({
      fingerprint: sql`fingerprint`,
      zones: sql`case when fingerprint <> ${given('known')} then to_json(array${peopleByZone(db)}) end`,
    })
    .from(sql`(select ${fingerprintOfDay} as fingerprint offset 0) as latest`),
);

const selectFavourites = prepared('favourite_ids', (db) =>
  db
    .select({ id: favourites.colleagueId })
    .from(favourites)
    .where(eq(favourites.userId, given('userId'))),
);

function byName(one, other) {
  if (one.searchName === other.searchName) return one.id < other.id ? -1 : 1;
  return one.searchName < other.searchName ? -1 : 1;
}

async function listByName(ctx, siteDay, zones) {
  const daysById = new Map();
  for (const { zone, userIds } of zones) {
    const days = [plannedDay({ ...siteDay, zone, status: 'office' })];
    for (const id of userIds.split(' ')) daysById.set(id, days);
  }
  return (await readCards(ctx, [...daysById.keys()]))
    .filter((card) => card?.active)
    .sort(byName)
    .map(({ id, name, avatarUrl, teamName }) =>
      Object.freeze({ id, name, avatarUrl, teamName, favourite: false, days: daysById.get(id) }),
    );
}

const lastListed = rememberUnder('rosterVersion', 20, async () => ({ fingerprint: '' }));

/** The database is asked on every call, but a list is made again only when it has changed. */
async function listThoseIn(ctx, { siteId, date }) {
  const last = await lastListed(ctx, siteId + date + ctx.caller.organisation.layoutVersion);
  const { fingerprint: known, people } = last;
  const [{ fingerprint, zones }] = await selectUnlessKnown(ctx.db, { siteId, date, known });
  if (fingerprint === known) return people;
  const latest = await listByName(ctx, { siteId, date }, zones);
  return Object.assign(last, { fingerprint, people: latest }).people;
}

/** A page of all those at one site on one date, each with that day. */
export async function pageOfThoseIn(ctx, { date, siteId, ...paging }) {
  await findSite(ctx, siteId);
  const [starred, everyone] = await Promise.all([
    selectFavourites(ctx.db, { userId: ctx.caller.id }),
    listThoseIn(ctx, { siteId, date }),
  ]);
  const page = listPage(everyone, paging);
  const starredIds = new Set(starred.map(({ id }) => id));
  const withStar = (person) =>
    starredIds.has(person.id) ? { ...person, favourite: true } : person;
  return { ...page, items: page.items.map(withStar) };
}
