import { customType, pgTable, uniqueIndex } from 'drizzle-orm/pg-core';
import { belongsTo, primaryId } from '../columns.js';
import { users } from './people.js';

export const bytes = customType({ dataType: () => 'bytea' });

export const photos = pgTable(
  'photos',
  { id: primaryId(), userId: belongsTo(() => users.id), bytes: bytes().notNull() },
  (table) => [uniqueIndex('photos_user').on(table.userId)],
);
