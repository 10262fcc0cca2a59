import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from '../columns.js';
import { users } from './people.js';

export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    userId: belongsTo(() => users.id),
    kind: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    // The path in the app that it is about.
    link: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index('notices_user').on(table.userId, table.createdAt)],
);

export const deviceTokens = pgTable(
  'device_tokens',
  { userId: belongsTo(() => users.id), pushToken: text().notNull(), platform: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.pushToken] })],
);
