import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from '../columns.js';
import { organisations } from './organisations.js';
import { users } from './people.js';
import { planOrigin } from './schedule.js';
import { sites } from './workplace.js';

export const usualWeeks = pgTable(
  'usual_weeks',
  {
    userId: belongsTo(() => users.id).primaryKey(),
    orgId: belongsTo(() => organisations.id),
    autoBook: boolean().notNull(),
    // Each is { weekday, status, siteId, start, end }. They are only ever read and saved together.
    days: jsonb().notNull(),
    paused: boolean().notNull().default(false),
    // No-shows count from here.
    savedAt: instant().notNull(),
    // When the job next has anything to do for it: usually the coming midnight.
    dueAt: instant().notNull(),
  },
  (table) => [
    index('usual_weeks_saved').on(table.orgId, table.savedAt),
    index('usual_weeks_due')
      .on(table.dueAt)
      .where(sql`not ${table.paused}`),
  ],
);

/** The dates on which someone gave up a desk, or their turn for one, so that none is booked again. */
export const declinedDays = pgTable(
  'declined_days',
  {
    userId: belongsTo(() => users.id),
    date: date().notNull(),
    // They gave up their turn for a place at the site as well.
    wholeDay: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);

export const waitState = pgEnum('wait_state', ['waiting', 'served', 'left', 'missed']);

// Spelled out, so that prepared queries can use the partial indexes.
export const isWaiting = (table = waitlist) => sql`${table.state} = 'waiting'`;

export const waitlist = pgTable(
  'waitlist',
  {
    id: primaryId(),
    turn: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    orgId: belongsTo(() => organisations.id),
    userId: belongsTo(() => users.id),
    siteId: belongsTo(() => sites.id),
    date: date().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    wantsPlace: boolean().notNull(),
    wantsDesk: boolean().notNull(),
    // "job" when their usual week joined for them.
    origin: planOrigin().notNull(),
    state: waitState().notNull().default('waiting'),
  },
  (table) => [
    uniqueIndex('waitlist_one_a_day').on(table.userId, table.date).where(isWaiting(table)),
    index('waitlist_line').on(table.siteId, table.date, table.turn).where(isWaiting(table)),
    index('waitlist_history').on(table.userId, table.date),
    check('waitlist_range', sql`${table.startAt} < ${table.endAt}`),
  ],
);
