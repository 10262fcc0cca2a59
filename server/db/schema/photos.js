import { pgTable, uniqueIndex } from 'drizzle-orm/pg-core';
import { belongsTo, bytes, primaryId } from '../columns.js';
import { users } from './people.js';

export const photos = pgTable(
  'photos',
  { id: primaryId(), userId: belongsTo(() => users.id), bytes: bytes().notNull() },
  (table) => [uniqueIndex('photos_user').on(table.userId)],
);
