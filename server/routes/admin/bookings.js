import { byId } from '@hereabouts/domain/schemas/common';
import { bookingTable } from '@hereabouts/domain/schemas/oversight';
import { findBookings, oversee } from '../../services/bookings/oversight.js';

const actionRoute = (action, summary) => ({
  route: `POST /admin/bookings/:id/${action}`,
  summary,
  access: 'admin',
  params: byId,
  handle: (ctx, { params }) => oversee(ctx, params.id, action),
});

export default [
  {
    route: 'GET /admin/bookings',
    summary: "Find anyone's bookings, by person or space",
    access: 'admin',
    query: bookingTable,
    handle: (ctx, { query }) => findBookings(ctx, query),
  },
  actionRoute('check-in', "Check in someone's due booking"),
  actionRoute('release', "Release someone's due booking"),
  actionRoute('cancel', "Cancel someone's booking, or end it if they have checked in"),
];
