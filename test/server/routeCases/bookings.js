import { ok } from '../../support/client.js';
import { TUESDAY, WEDNESDAY, during } from '../../support/dates.js';

async function dueBooking({ ana, desks }) {
  const { id } = await ok(ana.book(desks[0], during(TUESDAY, '08:00')));
  return { params: { id } };
}

export default [
  {
    route: 'GET /spaces',
    valid: ({ london, floor }) => ({
      query: { ...during(WEDNESDAY), siteId: london.id, floorId: floor.id },
    }),
  },
  { route: 'GET /spaces/:id', valid: ({ room }) => ({ params: { id: room.id } }) },
  {
    route: 'POST /bookings',
    valid: ({ room, ben }) => ({
      body: { spaceId: room.id, attendeeIds: [ben.id], ...during(WEDNESDAY) },
    }),
  },
  { route: 'GET /bookings' },
  { route: 'GET /bookings/:id', valid: dueBooking },
  {
    route: 'PATCH /bookings/:id',
    valid: async (company) => ({ ...(await dueBooking(company)), body: during(WEDNESDAY) }),
  },
  { route: 'POST /bookings/:id/check-in', valid: dueBooking },
  { route: 'POST /bookings/:id/cancel', valid: dueBooking },
  {
    route: 'POST /bookings/:id/leave',
    async valid(company) {
      const call = await dueBooking(company);
      await ok(company.ana.post(`/bookings/${call.params.id}/check-in`));
      return call;
    },
  },
];
