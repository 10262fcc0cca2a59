import { hash, hkdfSync, randomBytes } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';

export const randomSecret = () => randomBytes(32).toString('base64url');

/** Enough for a random secret, which cannot be guessed from its hash. */
export const hashSecret = (secret) => hash('sha256', secret, 'base64url');

/** Each use of the server's SECRET gets a key of its own. */
export const keyFor = ({ settings }, purpose) =>
  new Uint8Array(hkdfSync('sha256', settings.secret, '', purpose, 32));

export const encrypt = (ctx, text) =>
  new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyFor(ctx, 'stored secrets'));

export async function decrypt(ctx, stored) {
  const { plaintext } = await compactDecrypt(stored, keyFor(ctx, 'stored secrets'));
  return Buffer.from(plaintext).toString();
}
