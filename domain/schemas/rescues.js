import * as z from 'zod';
import { consent, id, instant } from './common.js';
import { labelScan } from './entry.js';

// These two name what the person was looking at, so that sending one twice acts once.
export const runningLate = z.object({ startAt: instant });
export const deskTaken = z.object({ spaceId: id });

export const deskClaim = labelScan.extend(consent.shape);
