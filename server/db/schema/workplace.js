import { randomBytes } from 'node:crypto';
import { DEFAULT_POLICY, ENTRY_MODES, SPACE_TYPES } from '@hereabouts/domain/model';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { belongsTo, bytes, instant, mayPointTo, primaryId, textList } from '../columns.js';
import { organisations } from './organisations.js';
import { users } from './people.js';

export const entryMode = pgEnum('entry_mode', ENTRY_MODES);
export const spaceType = pgEnum('space_type', SPACE_TYPES);

// Deleting a site, a floor or a space only sets its `deletedAt`, so that its history stays.
export const sites = pgTable(
  'sites',
  {
    id: primaryId(),
    orgId: belongsTo(() => organisations.id),
    name: text().notNull(),
    timezone: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    geofenceRadiusM: integer().notNull().default(150),
    capacity: integer().notNull().default(100),
    requiresBooking: boolean().notNull().default(true),
    entryMode: entryMode().notNull().default('qr'),
    gateInstructions: text(),
    // Each is `{ startDate, endDate, reason }`. They are on this row so that the statement which
    // locks a site's day also reads them as they stand once it has the lock.
    closures: jsonb().notNull().default([]),
    deletedAt: instant(),
  },
  (table) => [
    index('sites_organisation').on(table.orgId),
    check('sites_sizes', sql`${table.capacity} >= 0 and ${table.geofenceRadiusM} > 0`),
    check('sites_position', sql`abs(${table.lat}) <= 90 and abs(${table.lng}) <= 180`),
  ],
);

export const bookingPolicies = pgTable(
  'booking_policies',
  {
    siteId: belongsTo(() => sites.id).primaryKey(),
    maxDaysAhead: integer().notNull().default(DEFAULT_POLICY.maxDaysAhead),
    maxHours: integer().notNull().default(DEFAULT_POLICY.maxHours),
    checkInGraceMin: integer().notNull().default(DEFAULT_POLICY.checkInGraceMin),
    maxActiveBookingsPerUser: integer().notNull().default(DEFAULT_POLICY.maxActiveBookingsPerUser),
  },
  (table) => [
    check(
      'booking_policies_limits',
      sql`${table.maxDaysAhead} >= 0 and ${table.maxHours} > 0 and ${table.checkInGraceMin} >= 0 and ${table.maxActiveBookingsPerUser} > 0`,
    ),
  ],
);

export const floors = pgTable(
  'floors',
  {
    id: primaryId(),
    siteId: belongsTo(() => sites.id),
    name: text().notNull(),
    mapImageUrl: text(),
    deletedAt: instant(),
  },
  (table) => [index('floors_site').on(table.siteId)],
);

export const floorPlans = pgTable(
  'floor_plans',
  { id: primaryId(), floorId: belongsTo(() => floors.id), bytes: bytes().notNull() },
  (table) => [uniqueIndex('floor_plans_floor').on(table.floorId)],
);

export const spaces = pgTable(
  'spaces',
  {
    id: primaryId(),
    orgId: belongsTo(() => organisations.id),
    floorId: belongsTo(() => floors.id),
    type: spaceType().notNull().default('desk'),
    name: text().notNull(),
    zone: text(),
    capacity: integer().notNull().default(1),
    features: textList(),
    // Fractions of the floor image.
    x: doublePrecision().notNull().default(0.5),
    y: doublePrecision().notNull().default(0.5),
    qrCode: text()
      .notNull()
      .$defaultFn(() => randomBytes(16).toString('base64url')),
    active: boolean().notNull().default(true),
    // The space of type team_block that this desk is part of.
    blockId: mayPointTo(() => spaces.id),
    assignedUserId: mayPointTo(() => users.id),
    deletedAt: instant(),
  },
  (table) => [
    index('spaces_floor').on(table.floorId),
    index('spaces_block').on(table.blockId),
    index('spaces_type').on(table.orgId, table.type),
    uniqueIndex('spaces_qr_code').on(table.orgId, table.qrCode),
    check('spaces_deleted', sql`${table.deletedAt} is null or not ${table.active}`),
    check('spaces_capacity', sql`${table.capacity} > 0`),
    check('spaces_position', sql`${table.x} between 0 and 1 and ${table.y} between 0 and 1`),
  ],
);
