import { CODE_CHANNELS } from '@hereabouts/domain/schemas/organisation';
import { boolean, index, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { primaryId, textList, version } from '../columns.js';

export const codeChannel = pgEnum('code_channel', CODE_CHANNELS);

export const organisations = pgTable(
  'organisations',
  {
    id: primaryId(),
    name: text().notNull(),
    emailDomains: textList(),
    subscriptionActive: boolean().notNull().default(true),
    timezone: text().notNull().default('UTC'),
    invitedOnly: boolean().notNull().default(false),
    codeChannel: codeChannel().notNull().default('mail'),
    timeOffNeedsApproval: boolean().notNull().default(true),
    // Empty keeps history for ever.
    historyDays: integer(),
    checklistHidden: boolean().notNull().default(false),
    // See services/remembered.js.
    layoutVersion: version(),
    rosterVersion: version(),
  },
  (table) => [index('organisations_domains').using('gin', table.emailDomains)],
);
