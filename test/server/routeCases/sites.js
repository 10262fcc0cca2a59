import { ok } from '../../support/client.js';
import { FRIDAY } from '../../support/dates.js';
import { plainPicture } from '../../support/pictures.js';

const picture = await plainPicture().toBuffer();
const closure = { startDate: FRIDAY, endDate: FRIDAY, reason: 'Holiday' };
const grid = {
  prefix: 'D-',
  first: 1,
  rows: 2,
  columns: 2,
  area: { left: 0, top: 0, right: 1, bottom: 1 },
};

const onSite =
  (body) =>
  ({ london }) => ({ params: { id: london.id }, body });
const onFloor =
  (body) =>
  ({ floor }) => ({ params: { id: floor.id }, body });
const onDesk = (body) => (company) => onFloor({ ids: [company.desks[0].id], ...body })(company);
const floorFile =
  (body) =>
  ({ floor }) => ({ query: { floorId: floor.id }, body });
const gateKey = ({ london }) => ({ body: { siteId: london.id, name: 'Lobby' } });

const adminCases = [
  { route: 'GET /admin/sites' },
  { route: 'POST /admin/sites', valid: () => ({ body: { name: 'Annexe' } }) },
  { route: 'PATCH /admin/sites/:id', valid: onSite({ capacity: 5 }) },
  { route: 'DELETE /admin/sites/:id', valid: onSite({ cancelBookings: true }) },
  { route: 'POST /admin/sites/:id/closures', valid: onSite(closure) },
  {
    route: 'DELETE /admin/sites/:id/closures/:startDate',
    async valid({ admin, london }) {
      await ok(admin.post(`/admin/sites/${london.id}/closures`, closure));
      return { params: { id: london.id, startDate: FRIDAY } };
    },
  },
  { route: 'GET /admin/gate-keys', valid: ({ london }) => ({ query: { siteId: london.id } }) },
  { route: 'POST /admin/gate-keys', valid: gateKey },
  {
    route: 'DELETE /admin/gate-keys/:id',
    valid: async (company) => ({
      params: await ok(company.admin.post('/admin/gate-keys', gateKey(company).body)),
    }),
  },
  {
    route: 'POST /admin/floors',
    valid: ({ london }) => ({ body: { siteId: london.id, name: 'Attic' } }),
  },
  { route: 'GET /admin/floors/:id', valid: onFloor() },
  { route: 'PATCH /admin/floors/:id', valid: onFloor({ name: 'Third' }) },
  { route: 'DELETE /admin/floors/:id', valid: onFloor({ cancelBookings: true }) },
  { route: 'PUT /admin/floors/:id/plan', valid: onFloor(picture) },
  { route: 'DELETE /admin/floors/:id/plan', valid: onFloor() },
  { route: 'POST /admin/floors/:id/spaces', valid: onFloor({ name: 'N-09' }) },
  { route: 'POST /admin/floors/:id/desk-grids', valid: onFloor(grid) },
  { route: 'PATCH /admin/floors/:id/spaces', valid: onDesk({ changes: { zone: 'East' } }) },
  { route: 'DELETE /admin/floors/:id/spaces', valid: onDesk() },
  { route: 'POST /admin/imports/spaces', valid: floorFile('name\nN-09') },
  { route: 'GET /admin/exports/spaces', valid: floorFile() },
  { route: 'GET /admin/templates/spaces' },
];

export default [
  {
    route: 'GET /floor-plans/:id',
    async valid({ admin, floor }) {
      const { mapImageUrl } = await ok(admin.put(`/admin/floors/${floor.id}/plan`, picture));
      return { params: { id: mapImageUrl.split('/').at(-1) } };
    },
  },
  ...adminCases.map((routeCase) => ({ ...routeCase, needs: 'admin' })),
];
