import { overviewQuery, settingsEdit } from '@hereabouts/domain/schemas/organisation';
import { readChecklist } from '../../services/admin/checklist.js';
import { readOverview } from '../../services/admin/overview.js';
import { editSettings, readSettings } from '../../services/admin/settings.js';

export default [
  {
    route: 'GET /admin/checklist',
    summary: 'Which steps of setting up are done',
    handle: readChecklist,
  },
  {
    route: 'GET /admin/overview',
    summary: 'Totals of attendance, desk use, no-shows and people turned away',
    query: overviewQuery,
    handle: (ctx, { query }) => readOverview(ctx, query),
  },
  { route: 'GET /admin/settings', summary: "The organisation's settings", handle: readSettings },
  {
    route: 'PATCH /admin/settings',
    summary: 'Change any of the settings; keeping less history needs deleteHistory',
    body: settingsEdit,
    handle: (ctx, { body }) => editSettings(ctx, body),
  },
].map((route) => ({ ...route, access: 'admin' }));
