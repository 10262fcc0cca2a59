import { byId } from '@hereabouts/domain/schemas/common';
import { FileReply } from '../middleware/serveRoutes.js';
import { readFloorPlan } from '../services/admin/sites/floors.js';
import { IMAGE_REPLY } from '../services/images.js';

export default [
  {
    route: 'GET /floor-plans/:id',
    summary: "The uploaded plan of one of the organisation's floors",
    params: byId,
    handle: async (ctx, { params }) =>
      new FileReply(await readFloorPlan(ctx, params.id), IMAGE_REPLY),
  },
];
