function toPage(rows, { limit, cursor }) {
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(cursor + limit) : null,
  };
}

/** One page of an ordered query. The extra row says whether there is another. */
export const queryPage = async (query, paging) =>
  toPage(await query.limit(paging.limit + 1).offset(paging.cursor), paging);

export const listPage = (rows, paging) => toPage(rows.slice(paging.cursor), paging);
