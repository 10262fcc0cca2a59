import { MAX_PAGE, byId, paging, removal } from '@hereabouts/domain/schemas/common';
import { bySite, newGateKey } from '@hereabouts/domain/schemas/entry';
import { byClosure, newClosure, newSite, siteEdit } from '@hereabouts/domain/schemas/sites';
import * as z from 'zod';
import { closeSite, reopenSite } from '../../services/admin/sites/closures.js';
import {
  addSite,
  deleteSite,
  editSite,
  listSitesInFull,
} from '../../services/admin/sites/sites.js';
import { createGateKey, listGateKeys, revokeGateKey } from '../../services/entry/gateKeys.js';

export default [
  {
    route: 'GET /admin/sites',
    summary: 'The sites, with their policies, closed days and floors',
    query: z.object(paging(MAX_PAGE)),
    handle: (ctx, { query }) => listSitesInFull(ctx, query),
  },
  {
    route: 'POST /admin/sites',
    summary: 'Add a site',
    body: newSite,
    handle: (ctx, { body }) => addSite(ctx, body),
  },
  {
    route: 'PATCH /admin/sites/:id',
    summary: 'Change a site or its booking policy',
    params: byId,
    body: siteEdit,
    handle: (ctx, { params, body }) => editSite(ctx, params.id, body),
  },
  {
    route: 'DELETE /admin/sites/:id',
    summary: 'Delete a site with its floors, spaces and gate keys. Its history stays',
    params: byId,
    body: removal,
    handle: (ctx, { params, body }) => deleteSite(ctx, params.id, body),
  },
  {
    route: 'POST /admin/sites/:id/closures',
    summary: 'Close a site for one day or several',
    params: byId,
    body: newClosure,
    handle: (ctx, { params, body }) => closeSite(ctx, params.id, body),
  },
  {
    route: 'DELETE /admin/sites/:id/closures/:startDate',
    summary: 'Open a site again on the days of one closure',
    params: byClosure,
    handle: (ctx, { params }) => reopenSite(ctx, params),
  },
  {
    route: 'GET /admin/gate-keys',
    summary: "A site's gate keys, without the keys themselves",
    query: bySite,
    handle: async (ctx, { query }) => ({
      items: await listGateKeys(ctx, query.siteId),
      nextCursor: null,
    }),
  },
  {
    route: 'POST /admin/gate-keys',
    summary: 'Make a gate key. Only this reply holds it',
    body: newGateKey,
    handle: (ctx, { body }) => createGateKey(ctx, body),
  },
  {
    route: 'DELETE /admin/gate-keys/:id',
    summary: 'Revoke a gate key',
    params: byId,
    handle: (ctx, { params }) => revokeGateKey(ctx, params.id),
  },
].map((route) => ({ ...route, access: 'admin' }));
