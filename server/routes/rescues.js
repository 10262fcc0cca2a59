import { byId } from '@hereabouts/domain/schemas/common';
import { deskClaim, deskTaken, runningLate } from '@hereabouts/domain/schemas/rescues';
import { declineAttendance, leaveTakenDesk, runLate } from '../services/bookings/rescues.js';
import { claimDesk } from '../services/entry/deskClaim.js';

export default [
  {
    route: 'POST /bookings/:id/running-late',
    summary: 'Start a booking half an hour later, if it still starts at the given instant',
    params: byId,
    body: runningLate,
    handle: (ctx, { params, body }) => runLate(ctx, params.id, body),
  },
  {
    route: 'POST /bookings/:id/desk-taken',
    summary: 'Move a booking to the nearest free desk like it, if it is still at the given desk',
    params: byId,
    body: deskTaken,
    handle: (ctx, { params, body }) => leaveTakenDesk(ctx, params.id, body),
  },
  {
    route: 'POST /bookings/:id/decline',
    summary: 'Take the caller off a room or an amenity that they attend',
    params: byId,
    handle: (ctx, { params }) => declineAttendance(ctx, params.id),
  },
  {
    route: 'POST /desk-claims',
    summary: "Book a scanned desk, or move today's desk booking there, and check in",
    body: deskClaim,
    handle: (ctx, { body }) => claimDesk(ctx, body),
  },
];
