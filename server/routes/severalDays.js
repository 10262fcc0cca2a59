import { byId } from '@hereabouts/domain/schemas/common';
import { bookingBatch, teamDaySearch } from '@hereabouts/domain/schemas/severalDays';
import { createBookings, listOtherDays } from '../services/bookings/otherDays.js';
import { listTeamDays } from '../services/bookings/teamDays.js';

export default [
  {
    route: 'GET /bookings/:id/other-days',
    summary: "Whether a booking's space is free on other dates, and if not the nearest like it",
    params: byId,
    handle: (ctx, { params }) => listOtherDays(ctx, params.id),
  },
  {
    route: 'POST /bookings/batch',
    summary: 'Make several bookings, with a booking or an error for each, in order',
    body: bookingBatch,
    handle: (ctx, { body }) => createBookings(ctx, body),
  },
  {
    route: 'GET /team-days',
    summary: "The coming days at a site, ranked for a day together of the lead's team",
    access: 'lead',
    query: teamDaySearch,
    handle: (ctx, { query }) => listTeamDays(ctx, query),
  },
];
