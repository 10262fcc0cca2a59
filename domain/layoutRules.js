import { isBlock, spaceRefusal } from './bookingRules.js';
import { areaAround, rounded } from './floorMap.js';
import { spaceTitle } from './wording.js';

export const NEW_SPACE = {
  type: 'desk',
  name: '',
  zone: null,
  capacity: 1,
  features: [],
  x: 0.5,
  y: 0.5,
  active: true,
  blockId: null,
  assignedUserId: null,
};

/** A team block for these desks. It stands among the first few, where no desk of a grid does. */
export function blockAround(desks) {
  const [first, second = first] = desks;
  const nextRow = desks.find(({ y }) => y !== first.y) ?? first;
  const { left, top, right, bottom } = areaAround([first, second, nextRow]);
  return {
    ...NEW_SPACE,
    type: 'team_block',
    zone: first.zone,
    x: rounded((left + right) / 2),
    y: rounded((top + bottom) / 2),
    deskIds: desks.map(({ id }) => id),
  };
}

export const MAX_FEATURES = 20;

/** Why a space cannot be stored as it is, if it cannot. `block` is what its `blockId` names. */
export function spaceProblem(space, block) {
  const title = spaceTitle(space);
  const isDesk = space.type === 'desk';
  if (!isDesk && space.assignedUserId) return `${title} isn't a desk, so it can't be assigned.`;
  if (!isDesk && space.blockId) return `${title} isn't a desk, so it can't be in a team block.`;
  if (isDesk && space.capacity > 1) return `${title} is a desk, so it holds one person.`;
  if (space.blockId && !(block && isBlock(block))) return 'That is not a team block on this floor.';
  if (space.features.length > MAX_FEATURES) return `${title} can have ${MAX_FEATURES} features.`;
  return null;
}

const ACCESS_FIELDS = ['active', 'assignedUserId', 'capacity'];

/** Whether an edit to a space, from `before` to `after`, leaves no room for one of its bookings. */
export const endsBooking = (before, after, booking) =>
  ACCESS_FIELDS.some((field) => before[field] !== after[field]) &&
  spaceRefusal(after, booking) !== null;
