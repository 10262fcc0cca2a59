import { byId } from '@hereabouts/domain/schemas/common';
import {
  requestClosing,
  requestTable,
  resourceForm,
  serviceForm,
  serviceTable,
} from '@hereabouts/domain/schemas/services';
import {
  addResource,
  addService,
  deleteResource,
  deleteService,
  editResource,
  editService,
  listServicesToEdit,
} from '../../services/workplace/editing.js';
import { answerRequest, listQueue } from '../../services/workplace/queue.js';

export default [
  {
    route: 'GET /admin/services',
    summary: 'Services, each with its address and its number of open requests',
    query: serviceTable,
    handle: (ctx, { query }) => listServicesToEdit(ctx, query),
  },
  {
    route: 'POST /admin/services',
    summary: 'Add a service',
    body: serviceForm,
    handle: (ctx, { body }) => addService(ctx, body),
  },
  {
    route: 'PUT /admin/services/:id',
    summary: 'Change a service. Requests keep the questions that they answered',
    params: byId,
    body: serviceForm,
    handle: (ctx, { params, body }) => editService(ctx, params.id, body),
  },
  {
    route: 'DELETE /admin/services/:id',
    summary: 'Stop offering a service. Its requests stay',
    params: byId,
    handle: (ctx, { params }) => deleteService(ctx, params.id),
  },
  {
    route: 'GET /admin/service-requests',
    summary: "Everyone's requests",
    query: requestTable,
    handle: (ctx, { query }) => listQueue(ctx, query),
  },
  {
    route: 'POST /admin/service-requests/:id/close',
    summary: 'Mark a request done or cancel it, and tell its sender',
    params: byId,
    body: requestClosing,
    handle: (ctx, { params, body }) => answerRequest(ctx, params.id, body),
  },
  {
    route: 'POST /admin/resources',
    summary: 'Add a resource',
    body: resourceForm,
    handle: (ctx, { body }) => addResource(ctx, body),
  },
  {
    route: 'PUT /admin/resources/:id',
    summary: 'Change a resource',
    params: byId,
    body: resourceForm,
    handle: (ctx, { params, body }) => editResource(ctx, params.id, body),
  },
  {
    route: 'DELETE /admin/resources/:id',
    summary: 'Delete a resource',
    params: byId,
    handle: (ctx, { params }) => deleteResource(ctx, params.id),
  },
].map((route) => ({ ...route, access: 'admin' }));
