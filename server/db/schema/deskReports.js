import { pgTable } from 'drizzle-orm/pg-core';
import { belongsTo, instant } from '../columns.js';
import { spaces } from './workplace.js';

// Desks at which someone was found sitting without a booking. They look free, and are not.
export const occupiedDesks = pgTable('occupied_desks', {
  spaceId: belongsTo(() => spaces.id).primaryKey(),
  until: instant().notNull(),
});
