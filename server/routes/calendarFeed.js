import * as z from 'zod';
import { FileReply } from '../middleware/serveRoutes.js';
import { describeFeed, issueFeed, revokeFeed } from '../services/calendar/address.js';
import { writeFeed } from '../services/calendar/feed.js';

export default [
  {
    route: 'GET /calendar-feed',
    summary: 'Whether the caller has a calendar address, and when it was last read',
    handle: (ctx) => describeFeed(ctx),
  },
  {
    route: 'POST /calendar-feed',
    summary: 'Make a private calendar address, shown only once, in place of any earlier one',
    handle: (ctx) => issueFeed(ctx),
  },
  {
    route: 'DELETE /calendar-feed',
    summary: "Revoke the caller's calendar address",
    handle: (ctx) => revokeFeed(ctx),
  },
  {
    route: 'GET /calendars/:secret/hereabouts.ics',
    summary: "A person's bookings, office days and days off, as iCalendar",
    access: 'public',
    params: z.object({ secret: z.string() }),
    handle: async (deps, { params }) =>
      new FileReply(await writeFeed(deps, params.secret), { type: 'text/calendar' }),
  },
];
