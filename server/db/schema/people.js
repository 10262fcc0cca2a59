import { DEFAULT_PREFERENCE, ROLES } from '@hereabouts/domain/model';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { belongsTo, mayPointTo, primaryId, textList, timeOfDay } from '../columns.js';
import { organisations } from './organisations.js';
import { sites } from './workplace.js';

export const role = pgEnum('role', ROLES);

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    orgId: belongsTo(() => organisations.id),
    // The issuer and subject from single sign-on.
    authId: text(),
    name: text().notNull(),
    searchName: text().generatedAlwaysAs(sql`searchable(name)`),
    needsName: boolean().notNull().default(false),
    email: text().notNull(),
    phone: text(),
    role: role().notNull().default('employee'),
    teamId: mayPointTo(() => teams.id),
    avatarUrl: text(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    uniqueIndex('users_email').on(table.orgId, table.email),
    uniqueIndex('users_auth_id').on(table.orgId, table.authId),
    index('users_name').on(table.orgId, table.searchName, table.id),
    index('users_name_search').using('gin', table.searchName.op('gin_trgm_ops')),
    index('users_email_search').using('gin', sql`searchable(${table.email}) gin_trgm_ops`),
    index('users_admins')
      .on(table.orgId)
      .where(sql`${table.role} = 'admin'`),
    index('users_team').on(table.teamId),
    check('users_email_lower_case', sql`${table.email} = lower(${table.email})`),
  ],
);

export const teams = pgTable(
  'teams',
  {
    id: primaryId(),
    orgId: belongsTo(() => organisations.id),
    name: text().notNull(),
    leadId: mayPointTo(() => users.id),
  },
  (table) => [index('teams_organisation').on(table.orgId), index('teams_lead').on(table.leadId)],
);

// A person without a row here has the default preference.
export const preferences = pgTable(
  'preferences',
  {
    userId: belongsTo(() => users.id).primaryKey(),
    defaultSiteId: mayPointTo(() => sites.id),
    deskFeatures: textList(),
    defaultStart: timeOfDay().notNull().default(DEFAULT_PREFERENCE.defaultStart),
    defaultEnd: timeOfDay().notNull().default(DEFAULT_PREFERENCE.defaultEnd),
    autoCheckIn: boolean().notNull().default(DEFAULT_PREFERENCE.autoCheckIn),
    notifyReminders: boolean().notNull().default(DEFAULT_PREFERENCE.notifyReminders),
    notifyChanges: boolean().notNull().default(DEFAULT_PREFERENCE.notifyChanges),
  },
  (table) => [check('preferences_hours', sql`${table.defaultStart} < ${table.defaultEnd}`)],
);

export const favourites = pgTable(
  'favourites',
  { userId: belongsTo(() => users.id), colleagueId: belongsTo(() => users.id) },
  (table) => [
    primaryKey({ columns: [table.userId, table.colleagueId] }),
    index('favourites_colleague').on(table.colleagueId),
    check('favourites_not_self', sql`${table.userId} <> ${table.colleagueId}`),
  ],
);
