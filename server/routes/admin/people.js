import { byId, removal } from '@hereabouts/domain/schemas/common';
import { peopleTableQuery, personEdit, personFields } from '@hereabouts/domain/schemas/roster';
import { FileReply } from '../../middleware/serveRoutes.js';
import { deactivatePerson, reactivatePerson } from '../../services/admin/people/deactivate.js';
import { addPerson, editPerson, unlinkSignOn } from '../../services/admin/people/edit.js';
import { getPerson, listPeople } from '../../services/admin/people/list.js';
import {
  erasePerson,
  exportPersonalData,
  mailPersonalData,
} from '../../services/admin/people/personalData.js';

export default [
  {
    route: 'GET /admin/people',
    summary: 'Search, sort and page the people',
    query: peopleTableQuery,
    handle: (ctx, { query }) => listPeople(ctx, query),
  },
  {
    route: 'POST /admin/people',
    summary: 'Add a person',
    body: personFields,
    handle: (ctx, { body }) => addPerson(ctx, body),
  },
  {
    route: 'GET /admin/people/:id',
    summary: 'One person',
    params: byId,
    handle: (ctx, { params }) => getPerson(ctx, params.id),
  },
  {
    route: 'PATCH /admin/people/:id',
    summary: "Change a person's details, role or team",
    params: byId,
    body: personEdit,
    handle: (ctx, { params, body }) => editPerson(ctx, params.id, body),
  },
  {
    route: 'POST /admin/people/:id/deactivate',
    summary: 'Sign a person out for good, and cancel their bookings',
    params: byId,
    body: removal,
    handle: (ctx, { params, body }) => deactivatePerson(ctx, params.id, body),
  },
  {
    route: 'POST /admin/people/:id/reactivate',
    summary: 'Let a deactivated person sign in again',
    params: byId,
    handle: (ctx, { params }) => reactivatePerson(ctx, params.id),
  },
  {
    route: 'DELETE /admin/people/:id/sign-on',
    summary: "Unlink a person's single sign-on account, and sign them out",
    params: byId,
    handle: (ctx, { params }) => unlinkSignOn(ctx, params.id),
  },
  {
    route: 'GET /admin/people/:id/data',
    summary: "A person's data, without their notes and leave types",
    params: byId,
    handle: async (ctx, { params }) =>
      new FileReply(await exportPersonalData(ctx, params.id), {
        type: 'json',
        downloadAs: 'person.json',
      }),
  },
  {
    route: 'POST /admin/people/:id/data/mail',
    summary: 'Mail a person all of their data',
    params: byId,
    handle: (ctx, { params }) => mailPersonalData(ctx, params.id),
  },
  {
    route: 'DELETE /admin/people/:id',
    summary: 'Erase a deactivated person and all of their data',
    params: byId,
    handle: (ctx, { params }) => erasePerson(ctx, params.id),
  },
].map((route) => ({ ...route, access: 'admin' }));
