import { and, eq, sql } from 'drizzle-orm';
import { resources } from '../../db/schema/services.js';
import { alphabetical, matching, tablePage } from '../../db/tables.js';

const title = [alphabetical(resources.title), resources.id];
const SORTS = {
  title,
  category: [alphabetical(resources.category), resources.category, ...title],
};

/** A page of those that match, with every one of the organisation's `categories`. */
export async function listResources({ db, orgId }, { q, ...view }) {
  const isOurs = eq(resources.orgId, orgId);
  const matches = db
    .select()
    .from(resources)
    .where(and(isOurs, matching(q, sql`${resources.title} || ' ' || ${resources.category}`)));
  const [page, categories] = await Promise.all([
    tablePage(db, matches, SORTS, view),
    db
      .selectDistinct({ name: resources.category })
      .from(resources)
      .where(isOurs)
      .orderBy(resources.category),
  ]);
  return { ...page, categories: categories.map(({ name }) => name) };
}
