import { count, or, sql } from 'drizzle-orm';
import { queryPage } from './paging.js';
import { folded, holdsWords } from './wordSearch.js';

/** One of the columns holds every word of `q`. With no `q`, every row matches. */
export const matching = (q, ...columns) =>
  q ? or(...columns.map((column) => holdsWords(column, q))) : undefined;

/** For sorting names without regard to case or accents. */
export const alphabetical = folded;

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
