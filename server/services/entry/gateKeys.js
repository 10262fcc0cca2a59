import { Refusal, forbidden, notFound } from '@hereabouts/domain/refusal';
import { GATE_KEY_PREFIX } from '@hereabouts/domain/schemas/entry';
import { MINUTE } from '@hereabouts/domain/time';
import { and, eq } from 'drizzle-orm';
import { given, prepared } from '../../db/prepared.js';
import { gateKeys } from '../../db/schema/entry.js';
import { organisations } from '../../db/schema/organisations.js';
import { change } from '../change.js';
import { hashSecret, randomSecret } from '../secrets.js';
import { subscriptionInactive } from '../signIn/admission.js';
import { identify } from '../signIn/tokens.js';
import { findSite } from '../sites.js';

const shownFields = {
  id: gateKeys.id,
  siteId: gateKeys.siteId,
  name: gateKeys.name,
  createdAt: gateKeys.createdAt,
  lastUsedAt: gateKeys.lastUsedAt,
};

/** The reply is the only place where `key` is ever seen. */
export function createGateKey(ctx, { siteId, name }) {
  return change(ctx, async (tx) => {
    const site = await findSite(tx, siteId);
    const key = GATE_KEY_PREFIX + randomSecret();
    const [created] = await tx.db
      .insert(gateKeys)
      .values({ orgId: tx.orgId, siteId, name, keyHash: hashSecret(key), createdAt: tx.now })
      .returning(shownFields);
    tx.log('gate_key.created', { targetId: created.id, summary: `${name}, ${site.name}` });
    return { ...created, key };
  });
}

export async function listGateKeys(ctx, siteId) {
  await findSite(ctx, siteId);
  return ctx.db
    .select(shownFields)
    .from(gateKeys)
    .where(eq(gateKeys.siteId, siteId))
    .orderBy(gateKeys.createdAt, gateKeys.id);
}

export function revokeGateKey(ctx, id) {
  return change(ctx, async (tx) => {
    const [revoked] = await tx.db
      .delete(gateKeys)
      .where(and(eq(gateKeys.id, id), eq(gateKeys.orgId, tx.orgId)))
      .returning();
    if (!revoked) throw notFound('gate key');
    const site = await findSite(tx, revoked.siteId);
    tx.log('gate_key.revoked', { targetId: id, summary: `${revoked.name}, ${site.name}` });
  });
}

const selectGate = prepared('gate', (db) =>
  db
    .select({ gate: shownFields, organisation: organisations })
    .from(gateKeys)
    .innerJoin(organisations, eq(organisations.id, gateKeys.orgId))
    .where(eq(gateKeys.keyHash, given('keyHash'))),
);

/** A context with `gate` for a site's key, or `caller` for anyone who is signed in. */
export async function identifyKeyOrMember(deps, bearer) {
  if (!bearer?.startsWith(GATE_KEY_PREFIX)) {
    const caller = await identify(deps, bearer);
    return { ...deps, caller, orgId: caller.orgId };
  }
  const [found] = await selectGate(deps.db, { keyHash: hashSecret(bearer) });
  if (!found) {
    throw new Refusal(
      'unknown_gate_key',
      "This gate key doesn't work. Ask an admin for a new one.",
      { status: 401 },
    );
  }
  const { gate, organisation } = found;
  if (!organisation.subscriptionActive) throw subscriptionInactive();
  const now = deps.clock.now();
  if (!gate.lastUsedAt || now - gate.lastUsedAt > MINUTE) {
    await deps.db.update(gateKeys).set({ lastUsedAt: now }).where(eq(gateKeys.id, gate.id));
  }
  return { ...deps, gate, orgId: organisation.id };
}

/** The context of whoever keeps a gate: a site's key or an admin. */
export async function identifyGate(deps, bearer) {
  const ctx = await identifyKeyOrMember(deps, bearer);
  if (!ctx.gate && ctx.caller.role !== 'admin')
    throw forbidden('This needs a gate key or an admin.');
  return ctx;
}

export async function findGuardedSite(ctx, siteId) {
  const site = await findSite(ctx, siteId);
  if (ctx.gate && ctx.gate.siteId !== siteId) throw forbidden('This key is for another site.');
  return site;
}
