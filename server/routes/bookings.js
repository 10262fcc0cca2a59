import {
  bookingEdit,
  bookingList,
  checkInRequest,
  newBooking,
  spaceLookup,
  spaceSearch,
} from '@hereabouts/domain/schemas/bookings';
import { byId } from '@hereabouts/domain/schemas/common';
import { withDetail } from '../services/bookings/detail.js';
import { cancelOwnBooking, leaveEarly } from '../services/bookings/end.js';
import { getBooking, listBookings } from '../services/bookings/read.js';
import { checkInToBooking, createBooking, editBooking } from '../services/bookings/requests.js';
import { orOfferDesk } from '../services/entry/deskClaim.js';
import { getSpace } from '../services/availability.js';
import { searchSpaces } from '../services/spaceSearch.js';

export default [
  {
    route: 'GET /spaces',
    summary: 'Spaces with their availability in a range, and the top suggestions',
    query: spaceSearch,
    handle: (ctx, { query }) => searchSpaces(ctx, query),
  },
  {
    route: 'GET /spaces/:id',
    summary: 'One space, with its availability if a range is given',
    params: byId,
    query: spaceLookup,
    handle: (ctx, { params, query }) => getSpace(ctx, params.id, query),
  },
  {
    route: 'POST /bookings',
    summary: 'Book a space',
    body: newBooking,
    handle: async (ctx, { body }) => withDetail(ctx, await createBooking(ctx, body)),
  },
  {
    route: 'GET /bookings',
    summary: 'The bookings that the caller owns or attends',
    query: bookingList,
    handle: (ctx, { query }) => listBookings(ctx, query),
  },
  {
    route: 'GET /bookings/:id',
    summary: 'One booking, with its people by name',
    params: byId,
    handle: async (ctx, { params }) => withDetail(ctx, await getBooking(ctx, params.id)),
  },
  {
    route: 'PATCH /bookings/:id',
    summary: 'Change the space, time or attendees of a booking',
    params: byId,
    body: bookingEdit,
    handle: async (ctx, { params, body }) =>
      withDetail(ctx, await editBooking(ctx, params.id, body)),
  },
  {
    route: 'POST /bookings/:id/check-in',
    summary: 'Check in, by hand or with the scanned code of the space',
    params: byId,
    body: checkInRequest,
    handle: (ctx, { params, body }) =>
      orOfferDesk(ctx, body.qrCode, checkInToBooking(ctx, params.id, body)),
  },
  {
    route: 'POST /bookings/:id/cancel',
    summary: 'Cancel a booking before check-in',
    params: byId,
    handle: (ctx, { params }) => cancelOwnBooking(ctx, params.id),
  },
  {
    route: 'POST /bookings/:id/leave',
    summary: 'Leave early, which completes the booking and frees the space',
    params: byId,
    handle: (ctx, { params }) => leaveEarly(ctx, params.id),
  },
];
