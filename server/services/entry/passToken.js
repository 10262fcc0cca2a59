// A pass is capital hexadecimal: person, site, expiry, a nonce, then a signature. A JWT would
// make the QR code three times as dense, and scanners that act as keyboards garble punctuation.
import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { keyFor } from '../secrets.js';

const LAYOUT = /^(([\dA-F]{32})([\dA-F]{32})([\dA-F]{12})[\dA-F]{8})([\dA-F]{32})$/;

const sign = (ctx, body) =>
  createHmac('sha256', keyFor(ctx, 'entry passes')).update(body).digest().subarray(0, 16);

const asId = (hex) => hex.toLowerCase().replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

export function writePass(ctx, { userId, siteId, expiresAt }) {
  const expiry = expiresAt.getTime().toString(16).padStart(12, '0');
  const nonce = randomBytes(4).toString('hex');
  const body = `${userId}${siteId}${expiry}${nonce}`.replaceAll('-', '').toUpperCase();
  return body + sign(ctx, body).toString('hex').toUpperCase();
}

/** What a pass says, or null unless this server signed it. */
export function readPass(ctx, token) {
  const [, body, user, site, expiry, signature] = token.match(LAYOUT) ?? [];
  if (!body || !timingSafeEqual(sign(ctx, body), Buffer.from(signature, 'hex'))) return null;
  return { userId: asId(user), siteId: asId(site), expiresAt: new Date(parseInt(expiry, 16)) };
}
