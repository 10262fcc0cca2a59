import * as z from 'zod';
import { id, name, text } from './common.js';
import { tableQuery } from './tables.js';

export const PASS_LENGTH = 116;
export const PASS_LIFE_MS = 60_000;
export const PASS_RENEWAL_MS = 30_000;

// Any text that a QR code can hold gets an answer about the code, not about the request.
const MAX_QR_LENGTH = 7089;

export const bySite = z.object({ siteId: id });

export const passCheck = bySite.extend({ token: text(MAX_QR_LENGTH) });

export const labelScan = z.object({ qrCode: text(MAX_QR_LENGTH) });

export const newGateKey = bySite.extend({ name });

// No sign-in token holds a full stop.
export const GATE_KEY_PREFIX = 'gate.';

const BAD_KEY = `Paste the whole key. It starts with "${GATE_KEY_PREFIX}"`;
export const gateKeyForm = z.object({
  key: text(200)
    .startsWith(GATE_KEY_PREFIX, BAD_KEY)
    .regex(/^[\w.-]*$/, BAD_KEY),
});

export const rollQuery = tableQuery(['name', 'arrival'], {
  show: z.enum(['all', 'awaited', 'arrived']).default('all'),
});

export const admission = z.object({ userId: id });
