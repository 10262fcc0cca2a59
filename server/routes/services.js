import { byId } from '@hereabouts/domain/schemas/common';
import {
  newServiceRequest,
  ownRequestList,
  resourceSearch,
  serviceList,
} from '@hereabouts/domain/schemas/services';
import { findService, listServices, presentService } from '../services/workplace/catalogue.js';
import {
  cancelOwnRequest,
  createRequest,
  listOwnRequests,
} from '../services/workplace/requests.js';
import { listResources } from '../services/workplace/resources.js';

export default [
  {
    route: 'GET /services',
    summary: "The company's services, each a form or a link",
    query: serviceList,
    handle: (ctx, { query }) => listServices(ctx, query),
  },
  {
    route: 'GET /services/:id',
    summary: 'One service',
    params: byId,
    handle: async (ctx, { params }) => presentService(await findService(ctx, params.id)),
  },
  {
    route: 'POST /service-requests',
    summary: "Send the answers to a service's form",
    body: newServiceRequest,
    handle: (ctx, { body }) => createRequest(ctx, body),
  },
  {
    route: 'GET /service-requests',
    summary: "The caller's requests, open ones first",
    query: ownRequestList,
    handle: (ctx, { query }) => listOwnRequests(ctx, query),
  },
  {
    route: 'POST /service-requests/:id/cancel',
    summary: "Cancel one of the caller's open requests",
    params: byId,
    handle: (ctx, { params }) => cancelOwnRequest(ctx, params.id),
  },
  {
    route: 'GET /resources',
    summary: "The company's documents and links, by category",
    query: resourceSearch,
    handle: (ctx, { query }) => listResources(ctx, query),
  },
];
