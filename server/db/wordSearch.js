import { and, sql } from 'drizzle-orm';

// Escaped after folding, since folding turns a full-width ％ into a plain one.
const patternFor = (word) =>
  sql`'%' || regexp_replace(searchable(${word}), '([!%_])', '!\\1', 'g') || '%'`;

/** True where `column` holds every word of `search`, in any order, case or accents. */
export const holdsWords = (column, search) =>
  and(
    ...search
      .split(/\s+/)
      .map((word) => sql`searchable(${column}) like (${patternFor(word)}) escape '!'`),
  );
