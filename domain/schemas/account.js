import * as z from 'zod';
import { email, features, id, name, timeOfDay } from './common.js';
import { returnAddress } from './signOn.js';

export const CODE_LENGTH = 6;
export const CODE_LIFE_MIN = 10;

const applicant = z.object({ email, console: z.boolean().optional() });

export const signInStart = applicant.extend({ returnTo: returnAddress.optional() });

export const signInVerify = applicant.extend({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the six digits of your code.'),
});

export const profileEdit = z.object({ name });

export const preferenceEdit = z
  .object({
    defaultSiteId: id.nullable(),
    deskFeatures: features,
    defaultStart: timeOfDay,
    defaultEnd: timeOfDay,
    autoCheckIn: z.boolean(),
    notifyReminders: z.boolean(),
    notifyChanges: z.boolean(),
  })
  .partial();
