import { notFound } from '@hereabouts/domain/refusal';
import { and, eq } from 'drizzle-orm';
import { queryPage } from '../../db/paging.js';
import { services } from '../../db/schema/services.js';
import { alphabetical } from '../../db/tables.js';

export const isOffered = ({ orgId }) => and(eq(services.orgId, orgId), services.active);

/** A service as staff see it. */
export function presentService({ id, orgId, name, description, topic, kind, url, fields }) {
  return { id, orgId, name, description, topic, kind, url, fields };
}

export async function listServices(ctx, paging) {
  const page = await queryPage(
    ctx.db
      .select()
      .from(services)
      .where(isOffered(ctx))
      .orderBy(alphabetical(services.name), services.id),
    paging,
  );
  return { ...page, items: page.items.map(presentService) };
}

export async function findService(ctx, id) {
  const [service] = await ctx.db
    .select()
    .from(services)
    .where(and(eq(services.id, id), isOffered(ctx)));
  if (!service) throw notFound('service');
  return service;
}
