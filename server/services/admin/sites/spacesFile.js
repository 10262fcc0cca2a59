import { deskGrid } from '@hereabouts/domain/deskGrid';
import { rounded } from '@hereabouts/domain/floorMap';
import { spaceProblem } from '@hereabouts/domain/layoutRules';
import { MAX_FLOOR_SPACES, spaceRow } from '@hereabouts/domain/schemas/spaces';
import { capitalise, counted, dotted, listed } from '@hereabouts/domain/wording';
import { and, eq } from 'drizzle-orm';
import { users } from '../../../db/schema/people.js';
import { readCsv } from '../csv/read.js';
import { importReport } from '../csv/report.js';
import { writeCsv } from '../csv/write.js';
import { findFloor, floorChange, logOnFloor } from './floors.js';
import { nameKey } from './layoutChange.js';
import { checkSpaces, freshSpace, readSpaces, storeSpaces } from './storeSpaces.js';

const COLUMNS = Object.keys(spaceRow.shape);
const ALIASES = {
  space: 'name',
  spacename: 'name',
  kind: 'type',
  seats: 'capacity',
  teamblock: 'block',
  assignedto: 'assigned',
  active: 'bookable',
};
const EXAMPLES = [
  {
    name: 'Example desk',
    type: 'desk',
    zone: 'North',
    features: 'Standing, Window',
    x: 0.25,
    y: 0.5,
  },
  { name: 'Example room', type: 'room', capacity: 8, features: 'Screen' },
];
const UNPLACED_AREA = { left: 0.1, top: 0.1, right: 0.9, bottom: 0.9 };

/** A space as the cells of its row. */
const cellsOf = (space) => ({
  ...space,
  type: space.type.replace('_', ' '),
  features: space.features.join(', ') || null,
  x: rounded(space.x),
  y: rounded(space.y),
  bookable: space.active ? 'yes' : 'no',
});

const withNames = (known) =>
  [...known.values()].map((space) => ({
    ...space,
    block: known.get(space.blockId)?.name,
    assigned: space.assignee?.email,
  }));

export async function exportSpaces(ctx, floorId) {
  const known = await readSpaces(ctx, await findFloor(ctx, floorId));
  return writeCsv(COLUMNS, withNames(known).map(cellsOf));
}

export const spacesTemplate = () => writeCsv(COLUMNS, EXAMPLES);

/** Reads a file against a floor. Gives it with a step for each row, and the blocks that it implies. */
function planImport(bytes, known, personIds) {
  const existing = new Map(withNames(known).map((space) => [nameKey(space.name), space]));
  const steps = new Map();
  // Named by a desk, and so far without a row of their own.
  const implied = new Map();

  function joining(name) {
    const key = nameKey(name);
    const found = steps.get(key)?.after ?? existing.get(key) ?? implied.get(key);
    return found ?? implied.set(key, freshSpace({ name, type: 'team_block' })).get(key);
  }

  function check({ bookable, ...given }, row) {
    const key = nameKey(given.name);
    if (steps.has(key)) return `${given.name} is also in row ${steps.get(key).row}.`;
    const block = given.block && joining(given.block);
    const before = existing.get(key);
    const base = before ?? implied.get(key) ?? freshSpace({ type: given.type ?? 'desk' });
    implied.delete(key);
    const after = {
      ...base,
      ...given,
      active: bookable ?? base.active,
      ...(block && { block: block.name, blockId: block.id }),
      ...(given.assigned && { assignedUserId: personIds.get(given.assigned) }),
    };
    steps.set(key, {
      row,
      isNew: !before,
      before,
      after,
      unplaced: !before && given.x === undefined,
    });
    if (after.type !== base.type) {
      return `${given.name} is already the name of another kind of space, and a type can't change.`;
    }
    if (given.assigned && !after.assignedUserId)
      return `Nobody active here has the address ${given.assigned}.`;
    if ('x' in given !== 'y' in given) return 'Give both x and y, or neither.';
    return spaceProblem(after, block || known.get(after.blockId));
  }

  const file = readCsv(bytes, {
    schema: spaceRow,
    aliases: ALIASES,
    maxRows: MAX_FLOOR_SPACES,
    check,
  });
  return { file, steps: [...steps.values()], newBlocks: [...implied.values()] };
}

/** In one heap, they could not be told apart on the map. */
function spreadOut(unplaced) {
  const side = Math.ceil(Math.sqrt(unplaced.length));
  const spots = deskGrid({ prefix: '', first: 1, rows: side, columns: side, area: UNPLACED_AREA });
  unplaced.forEach((space, index) =>
    Object.assign(space, { x: spots[index].x, y: spots[index].y }),
  );
}

function differences({ before, after }) {
  const [old, next] = [cellsOf(before), cellsOf(after)];
  return COLUMNS.filter((column) => old[column] !== next[column]).map(
    (column) => `${capitalise(column)}: ${old[column] ?? 'none'} → ${next[column] ?? 'none'}`,
  );
}

function describeStep(step) {
  const { name, type, zone, features, block, assigned } = cellsOf(step.after);
  const details = step.isNew
    ? [capitalise(type), zone, features, block, assigned]
    : differences(step);
  return { name, details: dotted(...details) };
}

async function importOnto(tx, floor, bytes, { dryRun, cancelBookings }) {
  const known = await readSpaces(tx, floor);
  const people = await tx.db
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(and(eq(users.orgId, tx.orgId), users.active));
  const plan = planImport(bytes, known, new Map(people.map(({ id, email }) => [email, id])));
  const { file, newBlocks } = plan;
  const steps = plan.steps.filter((step) => step.isNew || differences(step).length > 0);
  const unplaced = [
    ...steps.filter((step) => step.unplaced).map(({ after }) => after),
    ...newBlocks,
  ];
  spreadOut(unplaced);
  const changed = [...newBlocks, ...steps.map(({ after }) => after)];

  const notes = [
    newBlocks.length > 0 &&
      `Adds ${counted(newBlocks.length, 'team block')}: ${listed(newBlocks.map(({ name }) => name))}.`,
    unplaced.length > 0 &&
      `${counted(unplaced.length, 'space')} with no position will be spread over the map, for you to drag into place.`,
  ];
  const report = importReport(file, steps, describeStep, notes.filter(Boolean));
  if (dryRun) checkSpaces(known, changed);
  else if (changed.length > 0) {
    await storeSpaces(tx, floor, known, changed, { cancelBookings });
    logOnFloor(tx, floor, 'spaces.imported', `${report.created} added, ${report.updated} changed`);
  }
  return report;
}

/** Spaces are matched by name on one floor. None is removed. */
export const importSpaces = (ctx, bytes, { floorId, ...options }) =>
  floorChange(ctx, floorId, (tx, floor) => importOnto(tx, floor, bytes, options), {
    minor: options.dryRun,
  });
