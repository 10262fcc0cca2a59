import { SIGN_ON_PLACES } from '@hereabouts/domain/schemas/signOn';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId } from '../columns.js';
import { organisations } from './organisations.js';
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

export const signOnPlace = pgEnum('sign_on_place', SIGN_ON_PLACES);

// New credentials replace the row, which ends every attempt begun with the old ones.
export const signOnSettings = pgTable(
  'sign_on_settings',
  {
    id: primaryId(),
    orgId: belongsTo(() => organisations.id).unique('sign_on_settings_organisation'),
    issuer: text().notNull(),
    clientId: text().notNull(),
    encryptedSecret: text().notNull(),
    opensIn: signOnPlace().notNull(),
    provenAt: instant(),
    enabled: boolean().notNull().default(false),
  },
  (table) => [
    check('sign_on_proven_first', sql`not ${table.enabled} or ${table.provenAt} is not null`),
  ],
);

export const signOnAttempts = pgTable('sign_on_attempts', {
  state: text().primaryKey(),
  settingsId: belongsTo(() => signOnSettings.id),
  nonce: text().notNull(),
  verifierHash: text().notNull(),
  returnTo: text().notNull(),
  forConsole: boolean().notNull().default(false),
  trialById: uuid().references(() => users.id, { onDelete: 'cascade' }),
  // Both are set when the provider sends the browser back.
  answer: text(),
  codeHash: text().unique('sign_on_attempts_code'),
  expiresAt: instant().notNull(),
});
