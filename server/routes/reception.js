import { admission, bySite, rollQuery } from '@hereabouts/domain/schemas/entry';
import { identifyGate } from '../services/entry/gateKeys.js';
import { admitWithoutPass } from '../services/entry/passes.js';
import { describeGate, pageRoll, wholeRoll } from '../services/entry/reception.js';

export default [
  {
    route: 'GET /gate',
    summary: 'The site that a gate key opens, or every site for an admin',
    handle: describeGate,
  },
  {
    route: 'GET /gate/sites/:siteId/people',
    summary: 'Search, sort and page who is expected at the site today and who has arrived',
    params: bySite,
    query: rollQuery,
    handle: (ctx, { params, query }) => pageRoll(ctx, params.siteId, query),
  },
  {
    route: 'GET /gate/sites/:siteId/roll',
    summary: 'Everyone who is expected at the site today or has arrived, for printing',
    params: bySite,
    handle: (ctx, { params }) => wholeRoll(ctx, params.siteId),
  },
  {
    route: 'POST /gate/sites/:siteId/admissions',
    summary: "Admit someone who is expected but can't show a pass",
    params: bySite,
    body: admission,
    handle: (ctx, { params, body }) => admitWithoutPass(ctx, params.siteId, body.userId),
  },
].map((route) => ({ ...route, access: identifyGate }));
