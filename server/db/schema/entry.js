import { date, index, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from '../columns.js';
import { organisations } from './organisations.js';
import { users } from './people.js';
import { sites } from './workplace.js';

export const arrivalMethod = pgEnum('arrival_method', ['geofence', 'gate', 'reception']);

const visit = () => ({
  userId: belongsTo(() => users.id),
  siteId: belongsTo(() => sites.id),
  date: date().notNull(),
});

// A pass proves itself by its signature, so it is stored only once it has been used.
export const entryPasses = pgTable('entry_passes', {
  token: text().primaryKey(),
  ...visit(),
  expiresAt: instant().notNull(),
});

export const arrivals = pgTable(
  'arrivals',
  {
    ...visit(),
    method: arrivalMethod().notNull(),
    arrivedAt: instant().notNull(),
    leftAt: instant(),
    // The end of that date at the site.
    lapsesAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.date, table.siteId, table.userId, table.method] }),
    index('arrivals_person').on(table.userId, table.lapsesAt),
  ],
);

// Someone wanted a place on a date when the site was full.
export const turnedAway = pgTable('turned_away', visit(), (table) => [
  primaryKey({ columns: [table.siteId, table.date, table.userId] }),
  index('turned_away_person').on(table.userId),
]);

export const gateKeys = pgTable(
  'gate_keys',
  {
    id: primaryId(),
    orgId: belongsTo(() => organisations.id),
    siteId: belongsTo(() => sites.id),
    name: text().notNull(),
    keyHash: text().notNull().unique('gate_keys_hash'),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [index('gate_keys_site').on(table.siteId)],
);
