import { eq } from 'drizzle-orm';
import { users } from '../../../server/db/schema/people.js';
import { ok } from '../../support/client.js';
import { MONDAY, TUESDAY } from '../../support/dates.js';

const atLondon = ({ london }) => ({ params: { siteId: london.id } });

export default [
  { route: 'GET /gate' },
  { route: 'GET /gate/sites/:siteId/people', valid: atLondon },
  { route: 'GET /gate/sites/:siteId/roll', valid: atLondon },
  {
    route: 'POST /gate/sites/:siteId/admissions',
    async valid(company) {
      await ok(company.ana.plan(TUESDAY, 'office'));
      return { ...atLondon(company), body: { userId: company.ana.id } };
    },
  },
  { route: 'GET /admin/checklist' },
  { route: 'GET /admin/overview', valid: () => ({ query: { from: MONDAY, to: TUESDAY } }) },
  { route: 'GET /admin/settings' },
  { route: 'PATCH /admin/settings', valid: () => ({ body: { name: 'Acme Group' } }) },
  {
    route: 'DELETE /admin/people/:id/sign-on',
    async valid({ ana }, { db }) {
      await db.update(users).set({ authId: 'issuer subject' }).where(eq(users.id, ana.id));
      return { params: { id: ana.id } };
    },
  },
].map((routeCase) => ({ ...routeCase, needs: 'admin' }));
