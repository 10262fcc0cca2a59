import { isBlock, isOpenTo } from './bookingRules.js';
import { HOLDING_STATES } from './model.js';
import { Refusal, forbidden } from './refusal.js';
import { overlaps } from './time.js';
import { firstName, listed } from './wording.js';

export const blockRoleRefusal = ({ role }) =>
  role === 'lead' ? null : forbidden('Only team leads can book a team block.');

/** Gives `capacityOf(space)`. For a team block, that is how many of its desks are among `free`. */
export function capacityAmong(free) {
  const desks = new Map();
  for (const { blockId } of free) if (blockId) desks.set(blockId, (desks.get(blockId) ?? 0) + 1);
  return (space) => (isBlock(space) ? (desks.get(space.id) ?? 0) : space.capacity);
}

const LEFT_OUT = {
  off: 'Off that day:',
  away: 'At another site:',
  seated: 'Already booked:',
  spare: 'No desk is left for',
};

/** Who of a `team`, as colleagues see them, a block starts with, and a note on who is left out. */
export function teamToSeat(team, date, { siteId, capacity }) {
  const groups = { attendees: [], off: [], away: [], seated: [], spare: [] };
  for (const person of team) {
    const day = person.days.find((other) => other.date === date);
    if (day.status === 'off') groups.off.push(person);
    else if (day.siteId && day.siteId !== siteId) groups.away.push(person);
    else if (day.hasDesk ?? day.zone) groups.seated.push(person);
    else groups[groups.attendees.length + 1 < capacity ? 'attendees' : 'spare'].push(person);
  }
  const note = Object.entries(LEFT_OUT)
    .filter(([group]) => groups[group].length > 0)
    .map(([group, why]) => `${why} ${listed(groups[group].map(({ name }) => firstName(name)))}.`)
    .join(' ');
  return { attendees: groups.attendees, note };
}

/**
 * Gives each seat, `{ ownerId, spaceId? }`, that has no desk yet one of the `free` desks: the one
 * assigned to that person, else the first. A seat is left without one when they run out.
 */
export function shareOutDesks(seats, free) {
  const used = new Set(seats.map(({ spaceId }) => spaceId));
  return seats.map((seat) => {
    if (seat.spaceId) return seat;
    const open = free.filter((desk) => !used.has(desk.id) && isOpenTo(desk, seat.ownerId));
    const desk = open.find(({ assignedUserId }) => assignedUserId) ?? open[0];
    used.add(desk?.id);
    return { ...seat, spaceId: desk?.id };
  });
}

/** Which of a lead's own bookings their desk in a new block would take the place of. */
export const desksReplacedBy = (block, held) =>
  held.filter((own) => own.space.type === 'desk' && own.state === 'booked' && overlaps(own, block));

// All that a lead learns of why a colleague cannot join: never a desk or a kind of leave.
const OBSTACLES = {
  day_off: { code: 'day_off', words: 'is off at that time' },
  // The block has moved wholly into the half day for which their desk was trimmed.
  empty_range: { code: 'day_off', words: 'is off at that time' },
  second_desk: { code: 'second_desk', words: 'already has a desk at that time' },
  confirm_cancellation: { code: 'other_site', words: 'has a booking at another site that day' },
};

export const isPersonalObstacle = (error) => error instanceof Refusal && error.code in OBSTACLES;

/** Names everyone who cannot join. Each of `obstacles` is `{ person, code }`. */
export function attendeesRefusal(obstacles) {
  if (obstacles.length === 0) return null;
  return new Refusal(
    OBSTACLES[obstacles[0].code].code,
    obstacles.map(({ person, code }) => `${person.name} ${OBSTACLES[code].words}.`).join(' '),
    { attendeeIds: obstacles.map(({ person }) => person.id) },
  );
}

/**
 * A block's booking follows its desks: whoever gave theirs up or lost it drops out, and it ends
 * with the last of them, which ended in `lastState`.
 */
export function blockAfter(block, desks, lastState) {
  const holds = ({ state }) => HOLDING_STATES.includes(state);
  const came = ({ state }) => state === 'completed';
  if (!desks.some(holds)) return { state: desks.some(came) ? 'completed' : lastState };
  const staying = desks.filter((desk) => holds(desk) || came(desk)).map(({ ownerId }) => ownerId);
  return { attendeeIds: block.attendeeIds.filter((id) => staying.includes(id)) };
}
