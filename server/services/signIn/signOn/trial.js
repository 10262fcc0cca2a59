import { Refusal } from '@hereabouts/domain/refusal';
import { beginAttempt, redeemAttempt } from './attempts.js';
import { recognise } from './identity.js';
import { markProven, notSetUp, selectSignOn } from './settings.js';

// The admin needs the cause, and a 401 or 403 would read as the end of their own sign-in.
function explain(error) {
  if (!(error instanceof Refusal)) throw error;
  throw new Refusal('sso_trial_failed', `The trial failed: ${error.detail ?? error.message}`);
}

export async function startTrial(ctx, { returnTo }) {
  const [signOn] = await selectSignOn(ctx);
  if (!signOn) throw notSetUp();
  const { id, email } = ctx.caller;
  return beginAttempt(ctx, signOn, { email, returnTo, trialById: id }).catch(explain);
}

/** Passes only if the admin came back as themselves, so that switching on cannot lock them out. */
export async function finishTrial(ctx, request) {
  const { caller } = ctx;
  const { signOn, claims } = await redeemAttempt(ctx, request, caller.id).catch(explain);
  const { user, email } = await recognise(ctx, caller.organisation, claims).catch(explain);
  if (user?.id !== caller.id) {
    throw new Refusal(
      'sso_trial_failed',
      `You signed in as ${email}. Try again as ${caller.email}.`,
    );
  }
  return markProven(ctx, signOn);
}
