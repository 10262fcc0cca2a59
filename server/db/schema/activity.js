import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    // Whether the actor was an admin at the time. It outlives them, and is empty for a job.
    byAdmin: boolean(),
    action: text().notNull(),
    // The person and the row that it concerned.
    personId: mayPointTo(() => users.id),
    targetId: uuid(),
    // Every admin reads this, and it outlives an erased person: no names, notes or leave types.
    summary: text().notNull(),
    searchableSummary: text().generatedAlwaysAs(sql`searchable(summary)`),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('activity_log_organisation').on(table.orgId, table.id),
    index('activity_log_actor').on(table.actorId),
    index('activity_log_person').on(table.personId),
  ],
);
