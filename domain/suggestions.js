import { lastBookableDate } from './bookingRules.js';
import { closureOn } from './closures.js';
import { hoursAreOver, hoursToBook } from './planRules.js';
import { HOUR, MINUTE, dateIn, instantAt, isWeekend, shift, timeIn } from './time.js';
import { featureLabel, firstName } from './wording.js';

const SUGGESTION_COUNT = 5;
const POINTS = { site: 3, nearby: 2, feature: 1, used: 1 };

const LABELS = {
  nearby: (neighbour) => `Near ${firstName(neighbour.name)}`,
  feature: featureLabel,
  used: () => 'Used before',
  site: () => 'Your site',
};

/** Thousands are scored for each few that are shown, so the wording comes later. */
function reasonsFor(space, { siteId, features, neighbours, usedSpaceIds }) {
  const reasons = [];
  const neighbour = neighbours.find(
    ({ floorId, zone }) => zone === space.zone && floorId === space.floorId,
  );
  if (neighbour) reasons.push({ kind: 'nearby', about: neighbour });
  for (const feature of space.features) {
    if (features.includes(feature)) reasons.push({ kind: 'feature', about: feature });
  }
  if (usedSpaceIds.has(space.id)) reasons.push({ kind: 'used' });
  if (space.siteId === siteId) reasons.push({ kind: 'site' });
  return reasons;
}

const worded = ({ kind, about }) => ({ kind, label: LABELS[kind](about) });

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

function bestFew(freeSpaces, taste, count) {
  const score = scorer(taste);
  let best = [];
  for (const space of freeSpaces) {
    const next = score(space);
    if (best.length < count || bestFirst(next, best[count - 1]) < 0) {
      best = [...best, next].sort(bestFirst).slice(0, count);
    }
  }
  return best;
}

/** `taste` is `{ userId, siteId, features, neighbours, usedSpaceIds }`. Best first. */
export const rankSpaces = (freeSpaces, taste, count = SUGGESTION_COUNT) =>
  bestFew(freeSpaces, taste, count).map(({ space, score, reasons }) => ({
    ...space,
    score,
    reasons: reasons.map(worded),
  }));

export const bestSpace = (freeSpaces, taste) => bestFew(freeSpaces, taste, 1)[0].space;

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
  const needsDesk = ({ plan, site }) =>
    !bookings.some(({ date, space }) => date === plan.date && space.type === 'desk') &&
    !closureOn(site, plan.date) &&
    !hoursAreOver(plan, site.timezone, now) &&
    plan.date <= lastBookableDate(site, now);
  return (
    days.filter(({ plan }) => plan.status === 'office').find(needsDesk) ??
    days.filter(({ plan }) => !plan.confirmed && !isWeekend(plan.date)).find(needsDesk)
  );
}
