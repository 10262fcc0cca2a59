import { notFound } from '@hereabouts/domain/refusal';
import { and, count, eq, getTableColumns } from 'drizzle-orm';
import { resources, serviceRequests, services } from '../../db/schema/services.js';
import { alphabetical, matching, tablePage } from '../../db/tables.js';
import { change } from '../change.js';
import { isOffered } from './catalogue.js';

/** Runs `write`, which must touch one row, and logs it as `action`, such as "service.edited". */
const logged = (ctx, action, write) =>
  change(ctx, async (tx) => {
    const [row] = await write(tx.db).returning();
    if (!row) throw notFound(action.split('.')[0]);
    tx.log(action, { targetId: row.id, summary: row.name ?? row.title });
    return row;
  });

export function listServicesToEdit(ctx, { q, ...view }) {
  const open = count(serviceRequests.id);
  const matches = ctx.db
    .select({ ...getTableColumns(services), openRequests: open.as('open_requests') })
    .from(services)
    .leftJoin(
      serviceRequests,
      and(eq(serviceRequests.serviceId, services.id), eq(serviceRequests.state, 'open')),
    )
    .where(and(isOffered(ctx), matching(q, services.name)))
    .groupBy(services.id);
  const name = [alphabetical(services.name), services.id];
  return tablePage(ctx.db, matches, { name, open: [open, ...name] }, view);
}

const updateService = (ctx, id, fields) => (db) =>
  db
    .update(services)
    .set(fields)
    .where(and(eq(services.id, id), isOffered(ctx)));

export const addService = (ctx, fields) =>
  logged(ctx, 'service.added', (db) => db.insert(services).values({ ...fields, orgId: ctx.orgId }));

/** A form that becomes a link keeps its questions and address, for its open requests and a way back. */
export const editService = (ctx, id, fields) =>
  logged(ctx, 'service.edited', updateService(ctx, id, { url: null, ...fields }));

export const deleteService = (ctx, id) =>
  logged(ctx, 'service.deleted', updateService(ctx, id, { active: false }));

const isResource = ({ orgId }, id) => and(eq(resources.id, id), eq(resources.orgId, orgId));

export const addResource = (ctx, fields) =>
  logged(ctx, 'resource.added', (db) =>
    db.insert(resources).values({ ...fields, orgId: ctx.orgId }),
  );

export const editResource = (ctx, id, fields) =>
  logged(ctx, 'resource.edited', (db) =>
    db.update(resources).set(fields).where(isResource(ctx, id)),
  );

export const deleteResource = (ctx, id) =>
  logged(ctx, 'resource.deleted', (db) => db.delete(resources).where(isResource(ctx, id)));
