import { rankedBy } from './ranking.js';

export const featuresLacking = (space, wanted) =>
  wanted.features.filter((feature) => !space.features.includes(feature));

// Floors have only names. One without a number, such as "Ground", counts as level 0.
const levelOf = ({ floorName }) => Number(floorName.match(/\d+/)?.[0] ?? 0);

function remoteness(space, wanted) {
  const sameFloor = space.floorId === wanted.floorId;
  return [
    featuresLacking(space, wanted).length,
    sameFloor ? 0 : 1 + Math.abs(levelOf(space) - levelOf(wanted)),
    space.zone === wanted.zone ? 0 : 1,
    sameFloor ? Math.hypot(space.x - wanted.x, space.y - wanted.y) : 0,
    space.name,
  ];
}

/**
 * Of the `free` spaces at a site, the nearest that is like `wanted` and holds `people`. Features
 * come before distance, because someone may depend on one, such as a step-free desk.
 */
export function nearestLike(wanted, free, people = 1) {
  const fitting = free.filter(({ type, capacity }) => type === wanted.type && capacity >= people);
  return (
    fitting.find(({ id }) => id === wanted.id) ??
    rankedBy(fitting, (space) => remoteness(space, wanted))[0]
  );
}
