import { and, sql } from 'drizzle-orm';
import { activityLog } from './schema/activity.js';
import { users } from './schema/people.js';

const STORED_FOLDED = new Map([
  [users.name, users.searchName],
  [activityLog.summary, activityLog.searchableSummary],
]);

/** Text without its case and accents. */
export const folded = (column) => STORED_FOLDED.get(column) ?? sql`searchable(${column})`;

// Escaped after folding, since folding turns a full-width ％ into a plain one.
const patternFor = (word) =>
  sql`'%' || regexp_replace(searchable(${word}), '([!%_])', '!\\1', 'g') || '%'`;

/** True where `column` holds every word of `search`, in any order, case or accents. */
export const holdsWords = (column, search) =>
  and(
    ...search
      .split(/\s+/)
      .map((word) => sql`${folded(column)} like (${patternFor(word)}) escape '!'`),
  );
