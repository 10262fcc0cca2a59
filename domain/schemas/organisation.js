import * as z from 'zod';
import { daysBetween } from '../time.js';
import { date, id, name } from './common.js';
import { timezone } from './sites.js';

export const CODE_CHANNELS = ['mail', 'sms'];

const MAX_OVERVIEW_DAYS = 92;
const BAD_HISTORY = 'Keep history for 30 days to 10 years, or for ever.';

export const organisationDetails = z.object({ name, timezone });

export const settingsEdit = organisationDetails
  .extend({
    invitedOnly: z.boolean(),
    codeChannel: z.enum(CODE_CHANNELS),
    timeOffNeedsApproval: z.boolean(),
    historyDays: z.int(BAD_HISTORY).min(30, BAD_HISTORY).max(3650, BAD_HISTORY).nullable(),
    checklistHidden: z.boolean(),
    deleteHistory: z.boolean(),
  })
  .partial();

export const overviewQuery = z
  .object({ from: date, to: date, siteId: id.optional() })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) < MAX_OVERVIEW_DAYS, {
    path: ['to'],
    error: `Choose from 1 to ${MAX_OVERVIEW_DAYS} days.`,
  });
