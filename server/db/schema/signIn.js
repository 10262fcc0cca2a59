import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { belongsTo, instant } from '../columns.js';
import { users } from './people.js';

// One row per address: its live code, if any, and its counts for the current hour.
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text(),
  expiresAt: instant(),
  wrongTries: integer().notNull().default(0),
  hourStartedAt: instant().notNull(),
  sendsThisHour: integer().notNull().default(0),
  wrongTriesThisHour: integer().notNull().default(0),
});

export const signInTokens = pgTable(
  'sign_in_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: belongsTo(() => users.id),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index('sign_in_tokens_user').on(table.userId)],
);
