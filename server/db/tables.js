import { and, count, or, sql } from 'drizzle-orm';
import { queryPage } from './paging.js';

/** Each word of `q` is in one of the columns, whatever its case and accents. */
export function matching(q, ...columns) {
  const holds = (word) => (column) =>
    sql`searchable(${column}) like '%' || regexp_replace(searchable(${word}), '([\\\\%_])', '\\\\\\1', 'g') || '%'`;
  return and(...(q?.match(/\S+/g) ?? []).map((word) => or(...columns.map(holds(word)))));
}

/**
 * One page of a console table, with the `total` of all pages. `sorts` gives the columns behind
 * each sort. End each list with a unique column, or a row could show on two pages.
 */
export async function tablePage(db, query, sorts, { sort, order, ...paging }) {
  const counting = db.select({ total: count() }).from(query.as('matches'));
  const direction = order === 'desc' ? sql`desc` : sql`asc`;
  const ordered = query.orderBy(...sorts[sort].map((column) => sql`${column} ${direction}`));
  const [page, [{ total }]] = await Promise.all([queryPage(ordered, paging), counting]);
  return { ...page, total };
}
