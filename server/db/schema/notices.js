import { isNotNull, isNull } from 'drizzle-orm';
import { bigserial, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, primaryId, textList } from '../columns.js';
import { users } from './people.js';
import { signInTokens } from './signIn.js';

// A notice's row is its own outbox: see `pushedAt` and `mailDueAt`.
export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    // Orders those of one instant.
    sequence: bigserial({ mode: 'number' }),
    userId: belongsTo(() => users.id),
    kind: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    // The path in the app that it is about.
    link: text(),
    // These three are set on a reminder only.
    reminderKey: text(),
    bookingId: uuid(),
    lateFrom: instant(),
    createdAt: instant().notNull(),
    readAt: instant(),
    pushedAt: instant(),
    // Cleared once the mail server has taken it.
    mailDueAt: instant(),
    mailTries: integer().notNull().default(0),
  },
  (table) => [
    index('notices_user').on(table.userId, table.createdAt),
    index('notices_unread').on(table.userId).where(isNull(table.readAt)),
    index('notices_to_push').on(table.sequence).where(isNull(table.pushedAt)),
    index('notices_to_mail').on(table.mailDueAt).where(isNotNull(table.mailDueAt)),
    uniqueIndex('notices_reminder').on(table.reminderKey).where(isNotNull(table.reminderKey)),
  ],
);

// A device is known by its sign-in, so what is stored about it goes when it signs out.
const ofOneDevice = () => ({
  tokenHash: text()
    .primaryKey()
    .references(() => signInTokens.tokenHash, { onDelete: 'cascade' }),
  userId: belongsTo(() => users.id),
});

export const deviceTokens = pgTable(
  'device_tokens',
  { ...ofOneDevice(), pushToken: text().notNull(), platform: text().notNull() },
  (table) => [index('device_tokens_user').on(table.userId)],
);

// The reminders that a phone will show by itself.
export const phoneReminders = pgTable(
  'phone_reminders',
  { ...ofOneDevice(), keys: textList() },
  (table) => [index('phone_reminders_user').on(table.userId)],
);
