import { date, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { belongsTo, instant } from '../columns.js';
import { users } from './people.js';
import { sites } from './workplace.js';

export const arrivalMethod = pgEnum('arrival_method', ['geofence', 'gate']);

const visit = () => ({
  userId: belongsTo(() => users.id),
  siteId: belongsTo(() => sites.id),
  date: date().notNull(),
});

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
  },
  (table) => [primaryKey({ columns: [table.date, table.siteId, table.userId, table.method] })],
);
