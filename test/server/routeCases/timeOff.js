import { ok } from '../../support/client.js';
import { FRIDAY } from '../../support/dates.js';
import { askOff } from '../../support/timeOff.js';

async function pendingRequest({ ana }) {
  return { params: { id: (await ok(askOff(ana, FRIDAY))).id } };
}

async function withOnePending(company) {
  await pendingRequest(company);
}

export default [
  { route: 'GET /time-off', valid: withOnePending },
  {
    route: 'POST /time-off',
    valid: () => ({ body: { startDate: FRIDAY, endDate: FRIDAY, type: 'vacation' } }),
  },
  { route: 'POST /time-off/:id/cancel', valid: pendingRequest },
  { route: 'GET /approvals', needs: 'lead', valid: withOnePending },
  { route: 'POST /time-off/:id/approve', needs: 'lead', valid: pendingRequest },
  { route: 'POST /time-off/:id/reject', needs: 'lead', valid: pendingRequest },
];
