import { byId, paging } from '@hereabouts/domain/schemas/common';
import { deviceToken, scheduledReminders } from '@hereabouts/domain/schemas/notices';
import * as z from 'zod';
import { storeDeviceToken, storeScheduledReminders } from '../services/notices/devices.js';
import { listNotices, markRead } from '../services/notices/inbox.js';
import { listReminders } from '../services/notices/reminders.js';

export default [
  {
    route: 'GET /notices',
    summary: "The caller's notices, newest first, and how many are unread",
    query: z.object(paging(30)),
    handle: (ctx, { query }) => listNotices(ctx, query),
  },
  {
    route: 'POST /notices/read',
    summary: "Mark all of the caller's notices as read",
    handle: (ctx) => markRead(ctx),
  },
  {
    route: 'POST /notices/:id/read',
    summary: 'Mark one notice as read',
    params: byId,
    handle: (ctx, { params }) => markRead(ctx, params.id),
  },
  {
    route: 'POST /device-tokens',
    summary: 'Store the push token of this device, until it signs out',
    body: deviceToken,
    handle: (ctx, { body }) => storeDeviceToken(ctx, body),
  },
  {
    route: 'GET /reminders',
    summary: "The check-in reminders for the caller's phone to schedule",
    handle: listReminders,
  },
  {
    route: 'PUT /reminders/scheduled',
    summary: 'Say which reminders this device shows by itself, so that they are not mailed',
    body: scheduledReminders,
    handle: (ctx, { body }) => storeScheduledReminders(ctx, body),
  },
];
