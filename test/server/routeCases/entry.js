import { ok } from '../../support/client.js';
import { TUESDAY, during } from '../../support/dates.js';

async function atTheGeofence({ ana, london }) {
  await ok(ana.put('/preferences', { autoCheckIn: true }));
  return { params: { siteId: london.id } };
}

export default [
  { route: 'GET /pass', valid: async ({ ana }) => void (await ok(ana.plan(TUESDAY, 'office'))) },
  {
    route: 'POST /gate/verify',
    needs: 'admin',
    async valid({ ana, london }) {
      await ok(ana.plan(TUESDAY, 'office'));
      return { body: { token: (await ok(ana.get('/pass'))).token, siteId: london.id } };
    },
  },
  {
    route: 'POST /check-ins',
    outsiderGets: 422,
    async valid({ ana, desks }) {
      await ok(ana.book(desks[0], during(TUESDAY, '08:00')));
      return { body: { qrCode: desks[0].qrCode } };
    },
  },
  { route: 'PUT /arrivals/:siteId', valid: atTheGeofence },
  { route: 'DELETE /arrivals/:siteId', valid: atTheGeofence },
];
