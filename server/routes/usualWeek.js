import { byId } from '@hereabouts/domain/schemas/common';
import { usualWeek, waitlistPage, waitlistRequest } from '@hereabouts/domain/schemas/usualWeek';
import { getUsualWeek } from '../services/usualWeek/read.js';
import { saveUsualWeek } from '../services/usualWeek/save.js';
import { joinWaitlist, leaveWaitlist, listOwnEntries } from '../services/waitlist/requests.js';

export default [
  {
    route: 'GET /usual-week',
    summary: "The caller's usual week, and whether it is paused",
    handle: (ctx) => getUsualWeek(ctx, ctx.caller.id),
  },
  {
    route: 'PUT /usual-week',
    summary: 'Set or resume the usual week, and fill the booking window. No days stops it',
    body: usualWeek,
    handle: (ctx, { body }) => saveUsualWeek(ctx, body),
  },
  {
    route: 'GET /waitlist',
    summary: 'What the caller waits for, each with its position',
    query: waitlistPage,
    handle: (ctx, { query }) => listOwnEntries(ctx, query),
  },
  {
    route: 'POST /waitlist',
    summary: 'Wait for a desk, or for a place at a full site',
    body: waitlistRequest,
    handle: (ctx, { body }) => joinWaitlist(ctx, body),
  },
  {
    route: 'DELETE /waitlist/:id',
    summary: 'Leave a waitlist',
    params: byId,
    handle: (ctx, { params }) => leaveWaitlist(ctx, params.id),
  },
];
