// The device that starts gets a verifier, and the browser that signs in gets a one-use code.
// Finishing takes both, so neither a forwarded link nor an intercepted redirect signs anyone in.
import { Refusal } from '@hereabouts/domain/refusal';
import { APP_RETURN_ADDRESS, withReturnCode } from '@hereabouts/domain/schemas/signOn';
import { MINUTE, shift } from '@hereabouts/domain/time';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import { signOnAttempts, signOnSettings } from '../../../db/schema/signIn.js';
import { hashSecret, randomSecret } from '../../secrets.js';
import { fetchClaims, signInPageAddress } from './provider.js';

const ATTEMPT_LIFE = 15 * MINUTE;
const CODE_LIFE = 2 * MINUTE;

export const attemptExpired = () =>
  new Refusal('sso_expired', 'That sign-in has expired. Go back and start again.', { status: 401 });

function requireOurPage({ publicUrl, allowedOrigins }, returnTo) {
  if (returnTo === APP_RETURN_ADDRESS) return;
  const { origin } = new URL(returnTo);
  const matches = (allowed) =>
    allowed instanceof RegExp ? allowed.test(origin) : allowed === origin;
  if (![new URL(publicUrl).origin, ...allowedOrigins].some(matches)) {
    throw new Refusal('foreign_return', "Single sign-on can't return to that address.");
  }
}

/** `trialById` is the admin who is only trying the settings out. */
export async function beginAttempt(
  ctx,
  signOn,
  { email, returnTo = APP_RETURN_ADDRESS, forConsole, trialById },
) {
  const [state, nonce, verifier] = [randomSecret(), randomSecret(), randomSecret()];
  const url = await signInPageAddress(ctx, signOn, { state, nonce, verifier, email });
  requireOurPage(ctx.settings, returnTo);
  await ctx.db.insert(signOnAttempts).values({
    settingsId: signOn.id,
    state,
    nonce,
    verifierHash: hashSecret(verifier),
    returnTo: new URL(returnTo).href,
    forConsole,
    trialById,
    expiresAt: shift(ctx.clock.now(), ATTEMPT_LIFE),
  });
  return { url, verifier, opensIn: signOn.opensIn };
}

/** Keeps the provider's answer. Gives the address to send the browser on to, if the attempt stands. */
export async function receiveAnswer({ db, clock }, answer) {
  const now = clock.now();
  const code = randomSecret();
  const [attempt] = await db
    .update(signOnAttempts)
    .set({
      answer: new URLSearchParams(answer).toString(),
      codeHash: hashSecret(code),
      expiresAt: shift(now, CODE_LIFE),
    })
    .where(
      and(
        eq(signOnAttempts.state, answer.state),
        isNull(signOnAttempts.answer),
        gt(signOnAttempts.expiresAt, now),
      ),
    )
    .returning();
  return attempt && withReturnCode(attempt.returnTo, code);
}

/** Uses up an attempt, and gives the claims of whoever signed in at the provider. */
export async function redeemAttempt(ctx, { code, verifier }, trialById) {
  const [attempt] = await ctx.db
    .delete(signOnAttempts)
    .where(
      and(
        eq(signOnAttempts.codeHash, hashSecret(code)),
        eq(signOnAttempts.verifierHash, hashSecret(verifier)),
        trialById ? eq(signOnAttempts.trialById, trialById) : isNull(signOnAttempts.trialById),
        gt(signOnAttempts.expiresAt, ctx.clock.now()),
      ),
    )
    .returning();
  const [signOn] = attempt
    ? await ctx.db.select().from(signOnSettings).where(eq(signOnSettings.id, attempt.settingsId))
    : [];
  if (!signOn || !(signOn.enabled || trialById)) throw attemptExpired();
  const claims = await fetchClaims(ctx, signOn, { ...attempt, verifier });
  return { signOn, claims, forConsole: attempt.forConsole };
}

export const forgetOldAttempts = ({ db, clock }) =>
  db.delete(signOnAttempts).where(lte(signOnAttempts.expiresAt, clock.now()));
