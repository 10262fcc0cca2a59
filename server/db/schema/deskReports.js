import { pgTable } from 'drizzle-orm/pg-core';
import { belongsTo, instant } from '../columns.js';
import { spaces } from './workplace.js';

// Desks at which someone was found sitting without a booking.
export const occupiedDesks = pgTable('occupied_desks', {
  spaceId: belongsTo(() => spaces.id).primaryKey(),
  until: instant().notNull(),
});
