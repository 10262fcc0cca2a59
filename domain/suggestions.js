import { lastBookableDate } from './bookingRules.js';
import { closureOn } from './closures.js';
import { hoursAreOver, hoursToBook } from './planRules.js';
import { HOUR, MINUTE, dateIn, instantAt, isWeekend, shift, timeIn } from './time.js';
import { featureLabel, firstName } from './wording.js';

export const SUGGESTION_COUNT = 5;
const POINTS = { site: 3, nearby: 2, feature: 1, used: 1 };

function reasonsFor(space, { siteId, features, neighbours, usedSpaceIds }) {
  const reasons = [];
  const neighbour = neighbours.find(
    ({ floorId, zone }) => floorId === space.floorId && zone === space.zone,
  );
  if (neighbour) reasons.push({ kind: 'nearby', label: `Near ${firstName(neighbour.name)}` });
  for (const feature of space.features) {
    if (features.includes(feature)) reasons.push({ kind: 'feature', label: featureLabel(feature) });
  }
  if (usedSpaceIds.has(space.id)) reasons.push({ kind: 'used', label: 'Used before' });
  if (space.siteId === siteId) reasons.push({ kind: 'site', label: 'Your site' });
  return reasons;
}

// Gives each person their own order among equals, so a whole company is not offered one desk.
function scramble(text, seed = 0) {
  let hash = seed;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return hash;
}

// Random ids differ enough in their last characters, and thousands are hashed for each person.
const HASHED_CHARACTERS = 8;

function scorer(taste) {
  const seed = scramble(taste.userId);
  return (space) => {
    const reasons = reasonsFor(space, taste);
    const score = reasons.reduce((sum, { kind }) => sum + POINTS[kind], 0);
    return { space, reasons, score, tieBreak: scramble(space.id.slice(-HASHED_CHARACTERS), seed) };
  };
}

const bestFirst = (one, other) => other.score - one.score || one.tieBreak - other.tieBreak;

/** `taste` is `{ userId, siteId, features, neighbours, usedSpaceIds }`. Best first. */
export const rankSpaces = (freeSpaces, taste, count = SUGGESTION_COUNT) =>
  freeSpaces
    .map(scorer(taste))
    .sort(bestFirst)
    .slice(0, count)
    .map(({ space, score, reasons }) => ({ ...space, score, reasons }));

/** The space that `rankSpaces` puts first, found without sorting. */
export function bestSpace(freeSpaces, taste) {
  const score = scorer(taste);
  let best = score(freeSpaces[0]);
  for (const space of freeSpaces) {
    const next = score(space);
    if (bestFirst(next, best) < 0) best = next;
  }
  return best.space;
}

/** One hour from the start of the person's day, or from the next half hour once that has passed. */
function nextSlot({ date, start }, { timezone }, now) {
  const minutesPast = Number(timeIn(now, timezone).slice(3)) % 30;
  const nextHalfHour = shift(now, ((30 - minutesPast) % 30) * MINUTE);
  const startAt = Math.min(
    Math.max(instantAt(date, start, timezone), nextHalfHour),
    instantAt(date, '23:30', timezone),
  );
  const endAt = shift(startAt, HOUR);
  return {
    start: timeIn(startAt, timezone),
    end: dateIn(endAt, timezone) === date ? timeIn(endAt, timezone) : '23:59',
  };
}

/** Desks are offered for the working day, and rooms and amenities for an hour. */
export const hoursToOffer = (type, plan, site, now) =>
  (type === 'room' || type === 'amenity' ? nextSlot : hoursToBook)(plan, site, now);

/**
 * The day for which Home offers a desk: the next office day without one, else the next weekday
 * that is still unplanned. Each of `days` is `{ plan, site }`.
 */
export function dayNeedingDesk(days, bookings, now) {
  const open = days.filter(
    ({ plan, site }) =>
      !bookings.some(({ date, space }) => date === plan.date && space.type === 'desk') &&
      !closureOn(site, plan.date) &&
      !hoursAreOver(plan, site.timezone, now) &&
      plan.date <= lastBookableDate(site, now),
  );
  return (
    open.find(({ plan }) => plan.status === 'office') ??
    open.find(({ plan }) => !plan.confirmed && !isWeekend(plan.date))
  );
}
