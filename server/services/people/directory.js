import { notFound } from '@hereabouts/domain/refusal';
import { addDays, datesBetween, weekOf } from '@hereabouts/domain/time';
import { and, count, eq, exists, inArray, isNotNull, ne, or } from 'drizzle-orm';
import { queryPage } from '../../db/paging.js';
import { favourites, teams, users } from '../../db/schema/people.js';
import { dayPlans } from '../../db/schema/schedule.js';
import { holdsWords } from '../../db/wordSearch.js';
import { readComingDays } from '../dayPlans/read.js';
import { findSite, listSites } from '../sites.js';
import { cardFields } from './cards.js';
import { withDays } from './visible.js';
import { pageOfThoseIn } from './whoIsIn.js';

export const isColleague = ({ orgId }) => and(eq(users.orgId, orgId), users.active);

const isFavourite = isNotNull(favourites.userId);

/** The caller's team is the one that they are in, with any that they lead. */
async function isInTeam({ db, caller }) {
  const own = await db
    .select({ id: teams.id })
    .from(teams)
    .where(or(eq(teams.id, caller.teamId), eq(teams.leadId, caller.id)));
  return inArray(
    users.teamId,
    own.map(({ id }) => id),
  );
}

const selectPeople = (ctx, ...conditions) =>
  ctx.db
    .select({ ...cardFields, favourite: isFavourite })
    .from(users)
    .leftJoin(teams, eq(teams.id, users.teamId))
    .leftJoin(
      favourites,
      and(eq(favourites.userId, ctx.caller.id), eq(favourites.colleagueId, users.id)),
    )
    .where(and(isColleague(ctx), ...conditions.filter(Boolean)))
    .orderBy(users.searchName, users.id);

export const listColleagues = (ctx, ids) => selectPeople(ctx, inArray(users.id, ids));

/** The rest of the caller's team, up to as many as one booking can name. */
export const listTeammates = async (ctx) =>
  selectPeople(ctx, await isInTeam(ctx), ne(users.id, ctx.caller.id)).limit(500);

/** Seven dates, which are the caller's own week unless `from` starts them elsewhere. */
async function weekDates(ctx, from) {
  const first = from ?? weekOf((await readComingDays(ctx)).today).from;
  return datesBetween(first, addDays(first, 6));
}

async function isInAnOffice(ctx, { date, siteId }) {
  const sites = siteId ? [await findSite(ctx, siteId)] : await listSites(ctx);
  const isAtOne = inArray(
    dayPlans.siteId,
    sites.map(({ id }) => id),
  );
  const isTheirs = and(eq(dayPlans.userId, users.id), eq(dayPlans.date, date));
  return exists(ctx.db.select().from(dayPlans).where(and(isTheirs, isAtOne)));
}

/** With `date`, it lists who is in an office, and gives that day alone unless `from` asks for a week. */
export async function searchPeople(ctx, { q, scope, from, ...query }) {
  const condition = and(
    q ? holdsWords(users.name, q) : undefined,
    scope === 'favourites' ? isFavourite : undefined,
    scope === 'team' ? await isInTeam(ctx) : undefined,
  );
  const isWholeSite = query.date && query.siteId && !condition;
  const page = isWholeSite
    ? await pageOfThoseIn(ctx, query)
    : await queryPage(
        selectPeople(ctx, condition, query.date && (await isInAnOffice(ctx, query))),
        query,
      );
  if (isWholeSite && !from) return page;
  const dates = query.date && !from ? [query.date] : await weekDates(ctx, from);
  return { ...page, items: await withDays(ctx, page.items, dates) };
}

export async function getColleague(ctx, id, { from }) {
  const found = await selectPeople(ctx, eq(users.id, id));
  if (found.length === 0) throw notFound('person');
  return (await withDays(ctx, found, await weekDates(ctx, from)))[0];
}

export async function countTeamHeads(ctx, { from }) {
  const isMember = and(isColleague(ctx), await isInTeam(ctx));
  const dates = await weekDates(ctx, from);
  const [size, rows] = await Promise.all([
    ctx.db.$count(users, isMember),
    ctx.db
      .select({ date: dayPlans.date, status: dayPlans.status, heads: count() })
      .from(dayPlans)
      .innerJoin(users, eq(users.id, dayPlans.userId))
      .where(and(isMember, inArray(dayPlans.date, dates)))
      .groupBy(dayPlans.date, dayPlans.status),
  ]);
  const days = dates.map((date) => {
    const [office, remote, off] = ['office', 'remote', 'off'].map(
      (status) => rows.find((row) => row.date === date && row.status === status)?.heads ?? 0,
    );
    return { date, office, remote, off, unplanned: size - office - remote - off };
  });
  return { size, days };
}
