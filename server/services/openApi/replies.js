import * as z from 'zod';
import {
  admission,
  booking,
  colleague,
  date,
  face,
  id,
  importReport,
  instant,
  plan,
  preference,
  resource,
  service,
  serviceRequest,
  site,
  space,
  suggestion,
  text,
  timeOff,
  user,
  usualWeek,
  waitlistEntry,
} from './shapes.js';

const listOf = (item) => z.object({ items: z.array(item), nextCursor: text.nullable() });

const signedIn = z.object({ token: text, user });
const suggestions = z.array(suggestion).max(5);

export const JSON_REPLIES = {
  'GET /health': z.object({ status: z.literal('ok') }),
  'POST /auth/start': z.union([
    z.object({ method: z.literal('code') }),
    z.object({ method: z.literal('sso'), url: text, verifier: text }),
  ]),
  'POST /auth/verify': signedIn,
  'POST /auth/sso/finish': signedIn,
  'GET /me': z.object({
    user,
    preference,
    organisation: z.object({ id, name: text, timezone: text }),
    sites: z.array(site),
    signedInUntil: instant,
  }),
  'PATCH /me': user,
  'GET /preferences': preference,
  'PUT /preferences': preference,
  'POST /device-tokens': z.object({ userId: id, pushToken: text, platform: text }),

  'GET /today': z.object({
    date,
    plan,
    bookings: z.array(booking),
    suggestions,
    colleagues: z.array(face.extend({ siteId: id, zone: text.nullable() })),
  }),
  'GET /day-plans': listOf(plan),
  'PUT /day-plans': plan,
  'GET /usual-week': usualWeek,
  'PUT /usual-week': usualWeek,
  'GET /time-off': listOf(timeOff),
  'POST /time-off': timeOff,
  'POST /time-off/:id/cancel': timeOff,
  'POST /time-off/:id/approve': timeOff,
  'POST /time-off/:id/reject': timeOff,
  'GET /people': listOf(colleague),
  'GET /people/:id': colleague,

  'GET /spaces': listOf(space).extend({ suggestions }),
  'GET /bookings': listOf(booking),
  'POST /bookings': booking,
  'GET /bookings/:id': booking,
  'PATCH /bookings/:id': booking,
  'POST /bookings/:id/check-in': booking,
  'POST /bookings/:id/cancel': booking,
  'POST /bookings/:id/leave': booking,
  'POST /bookings/:id/running-late': booking,
  'POST /bookings/:id/desk-taken': booking,
  'POST /check-ins': booking,
  'POST /desk-claims': booking,
  'GET /waitlist': listOf(waitlistEntry),
  'POST /waitlist': waitlistEntry,

  'GET /pass': z.object({ token: text, expiresAt: instant, siteId: id, date }),
  'POST /gate/verify': admission,
  'POST /gate/sites/:siteId/admissions': admission,

  'GET /services': listOf(service),
  'GET /services/:id': service,
  'GET /service-requests': listOf(serviceRequest),
  'POST /service-requests': serviceRequest,
  'POST /service-requests/:id/cancel': serviceRequest,
  'GET /resources': listOf(resource),

  'POST /admin/imports/people': importReport,
  'POST /admin/imports/spaces': importReport,
};

export const FILE_REPLIES = {
  'GET /photos/:id': 'image/webp',
  'GET /floor-plans/:id': 'image/webp',
  'GET /calendars/:secret/hereabouts.ics': 'text/calendar',
  'GET /admin/exports/people': 'text/csv',
  'GET /admin/exports/spaces': 'text/csv',
  'GET /admin/templates/people': 'text/csv',
  'GET /admin/templates/spaces': 'text/csv',
};

export const EMPTY_REPLIES = [
  'POST /auth/sign-out',
  'PUT /favourites/:userId',
  'DELETE /favourites/:userId',
  'PUT /arrivals/:siteId',
  'DELETE /arrivals/:siteId',
  'POST /bookings/:id/decline',
  'DELETE /waitlist/:id',
  'DELETE /calendar-feed',
];
