import { Refusal, notFound } from '@hereabouts/domain/refusal';
import { usualSignOnPlace } from '@hereabouts/domain/schemas/signOn';
import { and, eq, isNotNull } from 'drizzle-orm';
import { users } from '../../../db/schema/people.js';
import { signOnSettings } from '../../../db/schema/signIn.js';
import { change } from '../../change.js';
import { encrypt } from '../../secrets.js';
import { redirectUri } from './provider.js';
import { resolveAllowed } from './publicAddresses.js';

const ours = ({ orgId }) => eq(signOnSettings.orgId, orgId);

export const selectSignOn = (ctx) => ctx.db.select().from(signOnSettings).where(ours(ctx));

export const notSetUp = () =>
  new Refusal('sso_not_set_up', 'Save the single sign-on settings first.');

/** What an admin may see, which never includes the client secret. */
export async function describeSignOn(ctx) {
  const [stored] = await selectSignOn(ctx);
  const { issuer, clientId, opensIn, provenAt, enabled = false } = stored ?? {};
  return {
    configured: Boolean(stored),
    enabled,
    issuer,
    clientId,
    opensIn,
    provenAt,
    redirectUri: redirectUri(ctx.settings),
  };
}

const changeSignOn = (ctx, work) =>
  change(ctx, async (tx) => {
    const [stored] = await selectSignOn(tx).for('update');
    await work(tx, stored);
    return describeSignOn(tx);
  });

// A provider may give the same person another subject for another client.
const unlinkEveryone = ({ db, orgId }) =>
  db
    .update(users)
    .set({ authId: null })
    .where(and(eq(users.orgId, orgId), isNotNull(users.authId)));

/** A new issuer, client or secret is unproven, so it leaves single sign-on off until a new trial. */
export async function saveSignOn(ctx, { issuer, clientId, clientSecret, opensIn }) {
  await resolveAllowed(ctx.settings, issuer);
  return changeSignOn(ctx, async (tx, stored) => {
    const sameClient = stored?.issuer === issuer && stored.clientId === clientId;
    // The stored secret is never sent to another issuer than the one that it was entered for.
    if (!sameClient && !clientSecret) {
      const message = 'Enter the client secret.';
      throw new Refusal('invalid', message, { status: 400, fields: { clientSecret: message } });
    }
    const place = { opensIn: opensIn ?? (sameClient ? stored.opensIn : usualSignOnPlace(issuer)) };
    if (clientSecret) {
      const encryptedSecret = await encrypt(tx, clientSecret);
      await tx.db.delete(signOnSettings).where(ours(tx));
      await tx.db
        .insert(signOnSettings)
        .values({ orgId: tx.orgId, issuer, clientId, encryptedSecret, ...place });
    } else {
      await tx.db.update(signOnSettings).set(place).where(ours(tx));
    }
    if (!sameClient) await unlinkEveryone(tx);
    tx.log('sign_on.saved', { summary: issuer });
  });
}

/** Needs only `orgId`, so that an operator can switch off a broken one. */
export const switchSignOn = (ctx, { enabled }) =>
  changeSignOn(ctx, async (tx, stored) => {
    if (enabled === Boolean(stored?.enabled)) return;
    if (enabled && !stored?.provenAt) {
      throw new Refusal('sso_unproven', 'Pass a trial sign-in before you switch this on.');
    }
    await tx.db.update(signOnSettings).set({ enabled }).where(ours(tx));
    tx.log(enabled ? 'sign_on.switched_on' : 'sign_on.switched_off', { summary: stored.issuer });
  });

export const removeSignOn = (ctx) =>
  changeSignOn(ctx, async (tx, stored) => {
    if (!stored) return;
    await tx.db.delete(signOnSettings).where(ours(tx));
    tx.log('sign_on.removed', { summary: stored.issuer });
  });

/** Counts only for the settings that were tried, not for any saved since. */
export const markProven = (ctx, tried) =>
  changeSignOn(ctx, async (tx, stored) => {
    if (stored?.id !== tried.id) throw notFound('set-up');
    await tx.db.update(signOnSettings).set({ provenAt: tx.now }).where(ours(tx));
    tx.log('sign_on.proven', { summary: stored.issuer });
  });
