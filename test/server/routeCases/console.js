import { ok } from '../../support/client.js';

const ana = (company) => ({ params: { id: company.ana.id } });
const team = (company) => ({ params: { id: company.team.id } });

async function deactivatedAna(company) {
  await ok(company.admin.post(`/admin/people/${company.ana.id}/deactivate`));
  return ana(company);
}

const adminCases = [
  { route: 'GET /admin/activity' },
  { route: 'GET /admin/people', valid: (company) => ({ query: { teamId: company.team.id } }) },
  {
    route: 'POST /admin/people',
    valid: (company) => ({
      body: { name: 'Nia', email: `nia@${company.domain}`, teamId: company.team.id },
    }),
  },
  { route: 'GET /admin/people/:id', valid: ana },
  {
    route: 'PATCH /admin/people/:id',
    valid: (company) => ({ ...ana(company), body: { role: 'admin' } }),
  },
  { route: 'POST /admin/people/:id/deactivate', valid: ana },
  { route: 'POST /admin/people/:id/reactivate', valid: deactivatedAna },
  { route: 'GET /admin/people/:id/data', valid: ana },
  { route: 'POST /admin/people/:id/data/mail', valid: ana },
  { route: 'DELETE /admin/people/:id', valid: deactivatedAna },
  { route: 'GET /admin/teams' },
  {
    route: 'POST /admin/teams',
    valid: ({ cleo }) => ({ body: { name: 'Sales', leadId: cleo.id } }),
  },
  { route: 'GET /admin/teams/:id', valid: team },
  {
    route: 'PATCH /admin/teams/:id',
    valid: (company) => ({ ...team(company), body: { name: 'Design' } }),
  },
  { route: 'DELETE /admin/teams/:id', valid: team },
  {
    route: 'POST /admin/imports/people',
    valid: ({ domain }) => ({ body: `name,email\nNia,nia@${domain}` }),
  },
  { route: 'GET /admin/exports/people' },
  { route: 'GET /admin/templates/people' },
];

export default [
  { route: 'GET /openapi.json', needs: 'nothing' },
  ...adminCases.map((routeCase) => ({ ...routeCase, needs: 'admin' })),
];
