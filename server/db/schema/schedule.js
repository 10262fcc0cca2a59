import {
  DAY_HALVES,
  PLAN_STATUSES,
  TIME_OFF_STATES,
  TIME_OFF_TYPES,
} from '@hereabouts/domain/model';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { belongsTo, instant, mayPointTo, primaryId, timeOfDay } from '../columns.js';
import { organisations } from './organisations.js';
import { users } from './people.js';
import { sites } from './workplace.js';

export const planStatus = pgEnum('plan_status', PLAN_STATUSES);
// Who last wrote it. "job" is a usual week, and "waitlist" a turn that the person asked for.
export const planOrigin = pgEnum('plan_origin', ['person', 'job', 'waitlist']);
export const timeOffType = pgEnum('time_off_type', TIME_OFF_TYPES);
export const timeOffState = pgEnum('time_off_state', TIME_OFF_STATES);
export const dayHalf = pgEnum('day_half', DAY_HALVES);

export const dayPlans = pgTable(
  'day_plans',
  {
    id: primaryId(),
    userId: belongsTo(() => users.id),
    date: date().notNull(),
    status: planStatus().notNull(),
    siteId: uuid().references(() => sites.id),
    start: timeOfDay().notNull(),
    end: timeOfDay().notNull(),
    note: text(),
    updatedAt: instant().notNull(),
    origin: planOrigin().notNull().default('person'),
    // While time off covers the whole day: the plan to go back to.
    beforeTimeOff: jsonb(),
  },
  (table) => [
    uniqueIndex('day_plans_one_a_day').on(table.userId, table.date),
    index('day_plans_occupancy').on(table.siteId, table.date),
    check('day_plans_hours', sql`${table.start} < ${table.end}`),
    check('day_plans_site', sql`(${table.status} = 'office') = (${table.siteId} is not null)`),
  ],
);

// Only triggers on day_plans write these: see the count_heads migration. A day's count is the sum
// of its rows, since a writer takes a row that no other holds, and so never waits or deadlocks.
export const headCounts = pgTable(
  'head_counts',
  {
    id: primaryId(),
    siteId: uuid().notNull(),
    day: date().notNull(),
    heads: integer().notNull(),
  },
  (table) => [index('head_counts_day').on(table.siteId, table.day)],
);

// Drizzle cannot declare the exclusion constraint: see the no_overlap migration.
export const timeOff = pgTable(
  'time_off',
  {
    id: primaryId(),
    orgId: belongsTo(() => organisations.id),
    userId: belongsTo(() => users.id),
    startDate: date().notNull(),
    endDate: date().notNull(),
    type: timeOffType().notNull(),
    halfDay: boolean().notNull().default(false),
    half: dayHalf(),
    // Where a half day divides. Fixed when it is asked for, so that new hours cannot move it.
    splitAt: timeOfDay(),
    state: timeOffState().notNull(),
    decidedById: mayPointTo(() => users.id),
    rejectionReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('time_off_user').on(table.userId, table.startDate),
    index('time_off_by_state').on(table.orgId, table.state),
    index('time_off_decider').on(table.decidedById),
    check('time_off_dates', sql`${table.startDate} <= ${table.endDate}`),
    check('time_off_half', sql`${table.halfDay} = (${table.half} is not null)`),
    check('time_off_split', sql`${table.halfDay} = (${table.splitAt} is not null)`),
    check(
      'time_off_half_is_one_date',
      sql`not ${table.halfDay} or ${table.startDate} = ${table.endDate}`,
    ),
  ],
);

export const takesDaysOff = (table = timeOff) => sql`${table.state} in ('pending', 'approved')`;
