import { bySite, labelScan, passCheck } from '@hereabouts/domain/schemas/entry';
import { enterGeofence, leaveGeofence } from '../services/entry/arrivals.js';
import { identifyGate } from '../services/entry/gateKeys.js';
import { issuePass, verifyPass } from '../services/entry/passes.js';
import { checkInByLabel } from '../services/entry/scan.js';

export default [
  {
    route: 'GET /pass',
    summary: "A signed entry pass for today's site, good for 60 seconds",
    handle: (ctx) => issuePass(ctx),
  },
  {
    route: 'POST /gate/verify',
    summary: "Admit or refuse a pass, with the site's gate key or an admin's token",
    access: identifyGate,
    body: passCheck,
    handle: (ctx, { body }) => verifyPass(ctx, body),
  },
  {
    route: 'POST /check-ins',
    summary: "Check in whichever of the caller's bookings a scanned label stands for",
    body: labelScan,
    handle: (ctx, { body }) => checkInByLabel(ctx, body),
  },
  {
    route: 'PUT /arrivals/:siteId',
    summary: "Report entering a site's geofence, with auto check-in on",
    params: bySite,
    handle: (ctx, { params }) => enterGeofence(ctx, params.siteId),
  },
  {
    route: 'DELETE /arrivals/:siteId',
    summary: "Report leaving a site's geofence, with auto check-in on",
    params: bySite,
    handle: (ctx, { params }) => leaveGeofence(ctx, params.siteId),
  },
];
