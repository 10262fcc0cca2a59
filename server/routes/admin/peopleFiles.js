import { MAX_IMPORT_MB, importOptions } from '@hereabouts/domain/schemas/imports';
import { FileReply } from '../../middleware/serveRoutes.js';
import { exportPeople, importPeople, peopleTemplate } from '../../services/admin/people/file.js';

export default [
  {
    route: 'POST /admin/imports/people',
    summary: 'Add and change people from a CSV file, all or nothing',
    access: 'admin',
    upload: `${MAX_IMPORT_MB} MB`,
    query: importOptions,
    handle: (ctx, { bytes, query }) => importPeople(ctx, bytes, query),
  },
  {
    route: 'GET /admin/exports/people',
    summary: 'Everyone, as a CSV file that can be imported again',
    access: 'admin',
    handle: async (ctx) =>
      new FileReply(await exportPeople(ctx), { type: 'csv', downloadAs: 'people.csv' }),
  },
  {
    route: 'GET /admin/templates/people',
    summary: 'A CSV file of people to fill in',
    access: 'admin',
    handle: (ctx) =>
      new FileReply(peopleTemplate(ctx), { type: 'csv', downloadAs: 'people-template.csv' }),
  },
];
