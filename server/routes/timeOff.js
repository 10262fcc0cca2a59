import { byId } from '@hereabouts/domain/schemas/common';
import {
  approvalList,
  newTimeOff,
  rejection,
  timeOffList,
} from '@hereabouts/domain/schemas/timeOff';
import { listApprovals, listOwnTimeOff } from '../services/timeOff/read.js';
import { cancelTimeOff, decideTimeOff, requestTimeOff } from '../services/timeOff/requests.js';

export default [
  {
    route: 'GET /time-off',
    summary: "The caller's requests for time off",
    query: timeOffList,
    handle: (ctx, { query }) => listOwnTimeOff(ctx, query),
  },
  {
    route: 'POST /time-off',
    summary: 'Ask for time off, which takes the days off at once',
    body: newTimeOff,
    handle: (ctx, { body }) => requestTimeOff(ctx, body),
  },
  {
    route: 'POST /time-off/:id/cancel',
    summary: "Cancel one's own time off, and get the days back",
    params: byId,
    handle: (ctx, { params }) => cancelTimeOff(ctx, params.id),
  },
  {
    route: 'GET /approvals',
    summary: 'The time off that waits for the caller, or that they have decided',
    access: 'lead',
    query: approvalList,
    handle: (ctx, { query }) => listApprovals(ctx, query),
  },
  {
    route: 'POST /time-off/:id/approve',
    summary: 'Approve a request',
    access: 'lead',
    params: byId,
    handle: (ctx, { params }) => decideTimeOff(ctx, params.id, { state: 'approved' }),
  },
  {
    route: 'POST /time-off/:id/reject',
    summary: 'Reject a request, which gives its days back',
    access: 'lead',
    params: byId,
    body: rejection,
    handle: (ctx, { params, body }) =>
      decideTimeOff(ctx, params.id, { ...body, state: 'rejected' }),
  },
];
