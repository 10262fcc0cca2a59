import { MAX_IMPORT_MB } from '@hereabouts/domain/schemas/imports';
import { byFloor, spacesImport } from '@hereabouts/domain/schemas/spaces';
import { FileReply } from '../../middleware/serveRoutes.js';
import {
  exportSpaces,
  importSpaces,
  spacesTemplate,
} from '../../services/admin/sites/spacesFile.js';

export default [
  {
    route: 'POST /admin/imports/spaces',
    summary: "Add and change a floor's spaces from a CSV file, all or nothing",
    upload: `${MAX_IMPORT_MB} MB`,
    query: spacesImport,
    handle: (ctx, { bytes, query }) => importSpaces(ctx, bytes, query),
  },
  {
    route: 'GET /admin/exports/spaces',
    summary: "A floor's spaces, as a CSV file that can be imported again",
    query: byFloor,
    handle: async (ctx, { query }) =>
      new FileReply(await exportSpaces(ctx, query.floorId), {
        type: 'csv',
        downloadAs: 'spaces.csv',
      }),
  },
  {
    route: 'GET /admin/templates/spaces',
    summary: 'A CSV file of spaces to fill in',
    handle: () =>
      new FileReply(spacesTemplate(), { type: 'csv', downloadAs: 'spaces-template.csv' }),
  },
].map((route) => ({ ...route, access: 'admin' }));
