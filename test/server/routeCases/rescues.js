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
];
