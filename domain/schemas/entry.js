import * as z from 'zod';
import { id, name, text } from './common.js';

export const PASS_LIFE_MS = 60_000;
export const PASS_RENEWAL_MS = 30_000;

// Whatever a QR code can hold gets an answer about the code, not about the request.
const MAX_QR_LENGTH = 7089;

export const bySite = z.object({ siteId: id });

export const passCheck = bySite.extend({ token: z.string().trim().max(MAX_QR_LENGTH) });

export const labelScan = z.object({ qrCode: text(MAX_QR_LENGTH) });

export const newGateKey = bySite.extend({ name });
