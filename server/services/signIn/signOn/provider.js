import { Refusal } from '@hereabouts/domain/refusal';
import * as openid from 'openid-client';
import { decrypt } from '../../secrets.js';
import { guardedFetch } from './guardedFetch.js';
import { requireAllowedEndpoints } from './publicAddresses.js';

// Below the app's own timeout, so that the person gets our message and not a dropped call.
const TIMEOUT_S = 4;

/** What an admin registers with their provider. Null until the operator sets PUBLIC_URL. */
export const redirectUri = ({ publicUrl }) => (publicUrl ? `${publicUrl}/auth/sso/callback` : null);

/** Its `detail` is for the log and for an admin's trial, and is not part of the reply. */
class ProviderFailure extends Refusal {
  constructor(detail) {
    super(
      'sso_unavailable',
      "Your company's sign-in isn't working. Try again, or contact your workplace team.",
      { status: 503 },
    );
    this.detail = detail;
  }
}

// Providers disagree on how a secret is escaped in a Basic header, so the body is preferred.
const withSecret =
  (secret) =>
  (server, ...request) => {
    const takesBody = server.token_endpoint_auth_methods_supported?.includes('client_secret_post');
    return (takesBody ? openid.ClientSecretPost : openid.ClientSecretBasic)(secret)(
      server,
      ...request,
    );
  };

async function discover(ctx, { issuer, clientId, encryptedSecret }) {
  const { settings } = ctx;
  if (!settings.publicUrl) throw new Error("the server's operator has not set PUBLIC_URL");
  const secret = await decrypt(ctx, encryptedSecret).catch(() => {
    throw new Error("the server's SECRET has changed, so enter the client secret again");
  });
  const client = await openid.discovery(new URL(issuer), clientId, undefined, withSecret(secret), {
    timeout: TIMEOUT_S,
    [openid.customFetch]: guardedFetch(settings),
    // The guard decides host by host whether plain HTTP will do.
    execute: [openid.allowInsecureRequests, openid.enableNonRepudiationChecks],
  });
  await requireAllowedEndpoints(settings, client.serverMetadata());
  return client;
}

async function withProvider(ctx, signOn, work) {
  try {
    return await work(await discover(ctx, signOn));
  } catch (error) {
    if (error.error === 'access_denied') {
      throw new Refusal('sso_denied', "Your company's sign-in was cancelled or refused.", {
        status: 403,
      });
    }
    const detail = error.error ?? error.cause?.message ?? error.message;
    ctx.logger.warn({ orgId: signOn.orgId, detail }, 'single sign-on failed');
    throw new ProviderFailure(detail);
  }
}

export const signInPageAddress = (ctx, signOn, { state, nonce, verifier, email }) =>
  withProvider(ctx, signOn, async (client) => {
    const { href } = openid.buildAuthorizationUrl(client, {
      redirect_uri: redirectUri(ctx.settings),
      scope: 'openid email profile',
      code_challenge: await openid.calculatePKCECodeChallenge(verifier),
      code_challenge_method: 'S256',
      login_hint: email,
      state,
      nonce,
    });
    return href;
  });

/** Trades the provider's answer for its checked claims about the person. */
export const fetchClaims = (ctx, signOn, { answer, state, nonce, verifier }) =>
  withProvider(ctx, signOn, async (client) => {
    const tokens = await openid.authorizationCodeGrant(
      client,
      new URL(`${redirectUri(ctx.settings)}?${answer}`),
      { pkceCodeVerifier: verifier, expectedState: state, expectedNonce: nonce },
    );
    const claims = tokens.claims();
    if (claims.email || !client.serverMetadata().userinfo_endpoint) return claims;
    return { ...(await openid.fetchUserInfo(client, tokens.access_token, claims.sub)), ...claims };
  });
