import * as z from 'zod';
import { MAX_GRID_DESKS } from '../deskGrid.js';
import { MAX_FEATURES } from '../layoutRules.js';
import { SPACE_TYPES } from '../model.js';
import { MAX_PAGE, consent, email, id, name, removal, setOf } from './common.js';
import { importOptions } from './imports.js';
import { decimal, wholeNumber } from './numbers.js';

export const MAX_FLOOR_SPACES = MAX_PAGE;

const type = z.enum(SPACE_TYPES, 'The type must be desk, room, amenity or team block.');
const fraction = decimal(0, 1, 'Enter 0 to 100%.');
const capacity = wholeNumber(1, 1000);
const zone = z
  .string()
  .trim()
  .transform((words) => words || null)
  .pipe(name.nullable())
  .nullable();
const spaceIds = setOf(id, MAX_FLOOR_SPACES);

// These separate features in a search and in a file.
const FEATURE_SEPARATOR = /[,;|\n]/;
export const feature = name
  .max(40, 'Use 40 characters or fewer for a feature.')
  .refine((words) => !FEATURE_SEPARATOR.test(words), 'Add one feature at a time.');
const features = setOf(feature, MAX_FEATURES);

export const spaceForm = z.object({
  name,
  zone: zone.optional(),
  capacity: capacity.optional(),
  features: features.optional(),
  x: fraction.optional(),
  y: fraction.optional(),
  active: z.boolean().optional(),
  blockId: id.nullish(),
  assignedUserId: id.nullish(),
});

/** `deskIds` are the desks that a new team block starts with. */
export const newSpace = spaceForm.extend({
  type: type.default('desk'),
  deskIds: spaceIds.default([]),
});

const chosenSpaces = consent.extend({
  ids: spaceIds.refine((ids) => ids.length > 0, 'Choose at least one space.'),
});

export const spacesRemoval = chosenSpaces.extend(removal.shape);

export const spacesEdit = chosenSpaces.extend({
  changes: spaceForm.partial().default({}),
  addFeatures: features.default([]),
  removeFeatures: setOf(z.string(), 200).default([]),
  moveBy: z.object({ x: z.number(), y: z.number() }).optional(),
});

export const newDeskGrid = z
  .object({
    prefix: z
      .string()
      .max(20, 'Use 20 characters or fewer.')
      .refine(
        (words) => name.safeParse(`${words}1`).data === `${words}1`,
        'Use plain text, such as N-.',
      ),
    first: wholeNumber(0, 99_999),
    rows: wholeNumber(1, 100),
    columns: wholeNumber(1, 100),
    area: z.object({ left: fraction, top: fraction, right: fraction, bottom: fraction }),
    zone: zone.optional(),
    features: features.optional(),
  })
  .refine(({ rows, columns }) => rows * columns <= MAX_GRID_DESKS, {
    path: ['columns'],
    error: `A grid can hold ${MAX_GRID_DESKS} desks.`,
  });

export const byFloor = z.object({ floorId: id });

export const spacesImport = importOptions.extend({
  floorId: id,
  cancelBookings: z.stringbool().optional(),
});

/** A row of a spaces file. A blank cell arrives as undefined. */
export const spaceRow = z.object({
  name: z.string('Enter a name.').pipe(name),
  type: z
    .string()
    .toLowerCase()
    .overwrite((word) => word.replace(/^team\sblock$/, 'team_block').replace(/^meeting\s/, ''))
    .pipe(type)
    .optional(),
  zone: name.optional(),
  capacity: capacity.optional(),
  features: z
    .string()
    .transform((cell) => cell.split(FEATURE_SEPARATOR).filter((part) => part.trim()))
    .pipe(features)
    .optional(),
  block: name.optional(),
  assigned: email.optional(),
  x: decimal(0, 1).optional(),
  y: decimal(0, 1).optional(),
  bookable: z.stringbool('Bookable must be yes or no.').optional(),
});
