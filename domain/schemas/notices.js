import * as z from 'zod';
import { MAX_WATCHED } from '../liveTopics.js';
import { MAX_SCHEDULED } from '../reminders.js';
import { setOf, text } from './common.js';

export const deviceToken = z.object({
  pushToken: text(1000).min(1, 'Enter the token.'),
  platform: text(20).min(1, 'Name the platform.'),
});

export const scheduledReminders = z.object({ keys: setOf(text(200), MAX_SCHEDULED) });

export const watchedTopics = setOf(
  z.string().regex(/^(colleague|day|week|spaces):[\da-f:-]{10,47}$/),
  MAX_WATCHED,
);
