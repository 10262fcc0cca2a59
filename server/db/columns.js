import { sql } from 'drizzle-orm';
import { customType, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const timeOfDay = customType({
  dataType: () => 'time',
  fromDriver: (value) => value.slice(0, 5),
});

export const bytes = customType({ dataType: () => 'bytea' });

export const textList = () =>
  text()
    .array()
    .notNull()
    .default(sql`'{}'`);

/** The row is deleted with its parent. */
export const belongsTo = (column) => uuid().notNull().references(column, { onDelete: 'cascade' });

/** The row outlives what it points to. */
export const mayPointTo = (column) => uuid().references(column, { onDelete: 'set null' });

/** Random, so that no version comes round again after a restore from backup. */
export const version = () =>
  text()
    .notNull()
    .default(sql`gen_random_uuid()`);
