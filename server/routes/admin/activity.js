import { activityQuery } from '@hereabouts/domain/schemas/tables';
import { listActivity } from '../../services/admin/activity.js';

export default [
  {
    route: 'GET /admin/activity',
    summary: 'The activity log',
    access: 'admin',
    query: activityQuery,
    handle: (ctx, { query }) => listActivity(ctx, query),
  },
];
