import { dateIn } from '@hereabouts/domain/time';
import { dateAndTime, listed } from '@hereabouts/domain/wording';
import { and, count, eq, gte, isNull } from 'drizzle-orm';
import { listPage } from '../../../db/paging.js';
import { bookings } from '../../../db/schema/bookings.js';
import { gateKeys } from '../../../db/schema/entry.js';
import { preferences } from '../../../db/schema/people.js';
import { dayPlans } from '../../../db/schema/schedule.js';
import { bookingPolicies, floors, sites, spaces } from '../../../db/schema/workplace.js';
import { describeSites, findSite, listSites } from '../../sites.js';
import { removeFloors, spaceIdsOn } from './floors.js';
import { shortenGrace } from './grace.js';
import { layoutChange, requireFreeName } from './layoutChange.js';
import { vacate } from './vacate.js';

const FIELD_WORDS = {
  name: (name) => `name ${name}`,
  timezone: (zone) => `time zone ${zone}`,
  lat: () => 'location',
  lng: () => 'location',
  geofenceRadiusM: (metres) => `arrival radius ${metres} m`,
  capacity: (people) => `capacity ${people}`,
  requiresBooking: (needed) => `booking ${needed ? 'needed' : 'optional'}`,
  entryMode: (mode) => `entry passes ${mode === 'qr' ? 'on' : 'off'}`,
  gateInstructions: () => 'gate instructions',
  maxDaysAhead: (days) => `booking window ${days} days`,
  maxHours: (hours) => `longest booking ${hours} h`,
  checkInGraceMin: (minutes) => `check-in grace ${minutes} min`,
  maxActiveBookingsPerUser: (limit) => `bookings per person ${limit}`,
};

/** As the app gets them, and each floor also has `counts` of its bookable spaces by type. */
export async function listSitesInFull(ctx, paging) {
  const [described, tallies] = await Promise.all([
    describeSites(ctx),
    ctx.db
      .select({ floorId: spaces.floorId, type: spaces.type, total: count() })
      .from(spaces)
      .where(and(eq(spaces.orgId, ctx.orgId), spaces.active))
      .groupBy(spaces.floorId, spaces.type),
  ]);
  const counts = {};
  for (const { floorId, type, total } of tallies)
    counts[floorId] = { ...counts[floorId], [type]: total };
  const withCounts = (floor) => ({ ...floor, counts: counts[floor.id] ?? {} });
  return listPage(
    described.map((site) => ({ ...site, floors: site.floors.map(withCounts) })),
    paging,
  );
}

export const addSite = (ctx, { policy, ...fields }) =>
  layoutChange(ctx, async (tx) => {
    requireFreeName(fields, await listSites(tx), 'site');
    const [{ id }] = await tx.db
      .insert(sites)
      .values({ timezone: tx.caller.organisation.timezone, ...fields, orgId: tx.orgId })
      .returning();
    await tx.db.insert(bookingPolicies).values({ ...policy, siteId: id });
    tx.log('site.added', { targetId: id, summary: fields.name });
    return findSite(tx, id);
  });

/** A booking is an instant, so in another zone it would stand at hours that nobody asked for. */
async function leaveTimezone(tx, site, timezone, cancelBookings) {
  const shifts = (instant) =>
    dateAndTime(instant, site.timezone) !== dateAndTime(instant, timezone);
  await vacate(tx, {
    bookingsWhere: eq(bookings.siteId, site.id),
    isLost: ({ startAt, endAt }) => shifts(startAt) || shifts(endAt),
    spaceIds: await spaceIdsOn(tx, eq(floors.siteId, site.id)),
    reason: `The time zone of ${site.name} has changed. Please book again.`,
    cancelBookings,
  });
}

/** A lower capacity or a tighter policy holds for what is planned from now on. */
export const editSite = (ctx, id, { policy, cancelBookings, ...fields }) =>
  layoutChange(ctx, async (tx) => {
    const site = await findSite(tx, id);
    const before = { ...site, ...site.policy };
    const changed = Object.entries({ ...fields, ...policy }).filter(
      ([field, value]) => value !== before[field],
    );
    if (changed.length === 0) return site;
    const { name, timezone } = { ...site, ...fields };
    if (name !== site.name) requireFreeName({ id, name }, await listSites(tx), 'site');
    if (timezone !== site.timezone) await leaveTimezone(tx, site, timezone, cancelBookings);
    if (policy?.checkInGraceMin < before.checkInGraceMin) {
      await shortenGrace(tx, site, policy.checkInGraceMin, cancelBookings);
    }

    await tx.db
      .update(sites)
      .set({ ...fields, name })
      .where(eq(sites.id, id));
    await tx.db
      .update(bookingPolicies)
      .set({ ...site.policy, ...policy })
      .where(eq(bookingPolicies.siteId, id));
    const words = new Set(changed.map(([field, value]) => FIELD_WORDS[field](value)));
    tx.log('site.edited', { targetId: id, summary: `${site.name}: ${listed([...words])}` });
    return findSite(tx, id);
  });

export const deleteSite = (ctx, id, consent) =>
  layoutChange(ctx, async (tx) => {
    const site = await findSite(tx, id);
    await removeFloors(tx, and(eq(floors.siteId, id), isNull(floors.deletedAt)), {
      siteId: id,
      plansWhere: and(eq(dayPlans.siteId, id), gte(dayPlans.date, dateIn(tx.now, site.timezone))),
      reason: `${site.name} has closed.`,
      ...consent,
    });
    await tx.db.update(sites).set({ deletedAt: tx.now }).where(eq(sites.id, id));
    await tx.db.delete(gateKeys).where(eq(gateKeys.siteId, id));
    await tx.db
      .update(preferences)
      .set({ defaultSiteId: null })
      .where(eq(preferences.defaultSiteId, id));
    tx.log('site.deleted', { targetId: id, summary: site.name });
  });
