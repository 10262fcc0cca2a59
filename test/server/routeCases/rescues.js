import { ok } from '../../support/client.js';
import { TUESDAY, during } from '../../support/dates.js';

const onOwnDesk = (bodyFor) => async (company) => {
  const booking = await ok(company.ana.book(company.desks[0], during(TUESDAY, '08:00')));
  return { params: { id: booking.id }, body: bodyFor?.(booking) };
};

export default [
  { route: 'POST /bookings/:id/running-late', valid: onOwnDesk(({ startAt }) => ({ startAt })) },
  { route: 'POST /bookings/:id/desk-taken', valid: onOwnDesk(({ spaceId }) => ({ spaceId })) },
  {
    route: 'POST /bookings/:id/decline',
    async valid({ ana, ben, room }) {
      const { id } = await ok(ben.book(room, during(TUESDAY), { attendeeIds: [ana.id] }));
      return { params: { id } };
    },
  },
  {
    route: 'POST /desk-claims',
    outsiderGets: 422,
    valid: ({ desks }) => ({ body: { qrCode: desks[0].qrCode } }),
  },
  { route: 'GET /bookings/:id/other-days', valid: onOwnDesk() },
  {
    route: 'POST /bookings/batch',
    outsiderGets: 200,
    valid: ({ desks }) => ({ body: { bookings: [{ spaceId: desks[0].id, ...during(TUESDAY) }] } }),
  },
  {
    route: 'GET /team-days',
    needs: 'lead',
    valid: ({ london }) => ({ query: { siteId: london.id } }),
  },
  { route: 'GET /calendar-feed' },
  { route: 'POST /calendar-feed' },
  { route: 'DELETE /calendar-feed' },
  {
    route: 'GET /calendars/:secret/hereabouts.ics',
    needs: 'nothing',
    async valid({ ana }) {
      const { path } = await ok(ana.post('/calendar-feed'));
      return { params: { secret: path.split('/')[2] } };
    },
  },
];
