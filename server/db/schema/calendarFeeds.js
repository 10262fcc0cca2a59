import { pgTable, text } from 'drizzle-orm/pg-core';
import { belongsTo, instant } from '../columns.js';
import { users } from './people.js';

export const calendarFeeds = pgTable('calendar_feeds', {
  userId: belongsTo(() => users.id).primaryKey(),
  secretHash: text().notNull().unique('calendar_feeds_hash'),
  createdAt: instant().notNull(),
  lastReadAt: instant(),
});
