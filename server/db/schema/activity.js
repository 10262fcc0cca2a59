import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, mayPointTo } from '../columns.js';
import { organisations } from './organisations.js';
import { users } from './people.js';

export const activityLog = pgTable(
  'activity_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orgId: belongsTo(() => organisations.id),
    // Empty when a job did it.
    actorId: mayPointTo(() => users.id),
    action: text().notNull(),
    // The person and the row that it concerned.
    personId: mayPointTo(() => users.id),
    targetId: uuid(),
    summary: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('activity_log_organisation').on(table.orgId, table.id)],
);
