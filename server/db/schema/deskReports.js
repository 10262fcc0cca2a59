import { pgTable } from 'drizzle-orm/pg-core';
import { belongsTo, instant, mayPointTo } from '../columns.js';
import { users } from './people.js';
import { spaces } from './workplace.js';

// Desks at which someone was found sitting without a booking.
export const occupiedDesks = pgTable('occupied_desks', {
  spaceId: belongsTo(() => spaces.id).primaryKey(),
  reporterId: mayPointTo(() => users.id),
  until: instant().notNull(),
});
