import { and, sql } from 'drizzle-orm';
import { users } from './schema/people.js';

/** Text without its case and accents. People's names are stored that way too. */
export const folded = (column) =>
  column === users.name ? users.searchName : sql`searchable(${column})`;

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
