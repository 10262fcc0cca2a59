import { ok } from '../../support/client.js';
import { TUESDAY, during } from '../../support/dates.js';
import { CATERING, HANDBOOK, LUNCH, offerCatering } from '../../support/services.js';

async function aService(company) {
  return { params: { id: (await offerCatering(company)).service.id } };
}

async function aRequest(company) {
  const { order } = await offerCatering(company);
  return { params: { id: (await ok(order(company.ana))).id } };
}

async function aResource({ admin }) {
  return { params: { id: (await ok(admin.post('/admin/resources', HANDBOOK))).id } };
}

async function aDueBooking({ ben, room }) {
  return { params: { id: (await ok(ben.book(room, during(TUESDAY, '08:00')))).id } };
}

const sending = (body, prepare) => async (company) => ({ ...(await prepare?.(company)), body });

// A list names no id, but has to hold something that an outsider must not see.
const listing = (prepare) => (company) => prepare(company).then(() => ({}));

const FOR_ADMINS = {
  'GET /admin/services': listing(aService),
  'POST /admin/services': sending(CATERING),
  'PUT /admin/services/:id': sending(CATERING, aService),
  'DELETE /admin/services/:id': aService,
  'GET /admin/service-requests': listing(aRequest),
  'POST /admin/service-requests/:id/close': sending({ state: 'done' }, aRequest),
  'POST /admin/resources': sending(HANDBOOK),
  'PUT /admin/resources/:id': sending(HANDBOOK, aResource),
  'DELETE /admin/resources/:id': aResource,
  'GET /admin/bookings': listing(aDueBooking),
  'POST /admin/bookings/:id/check-in': aDueBooking,
  'POST /admin/bookings/:id/release': aDueBooking,
  'POST /admin/bookings/:id/cancel': aDueBooking,
};

export default [
  { route: 'GET /services', valid: listing(aService) },
  { route: 'GET /services/:id', valid: aService },
  {
    route: 'POST /service-requests',
    valid: async (company) => ({
      body: { serviceId: (await aService(company)).params.id, payload: LUNCH },
    }),
  },
  { route: 'GET /service-requests', valid: listing(aRequest) },
  { route: 'POST /service-requests/:id/cancel', valid: aRequest },
  { route: 'GET /resources', valid: listing(aResource) },
  ...Object.entries(FOR_ADMINS).map(([route, valid]) => ({ route, valid, needs: 'admin' })),
];
