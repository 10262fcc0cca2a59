// Sites, floors and spaces are read by most calls and seldom change, so each process remembers
// them under the organisation's layout version. Every call reads that version along with its
// token, and so never gets a layout older than itself.
import { eq, sql } from 'drizzle-orm';
import { organisations } from '../db/schema/organisations.js';

/** Whatever writes to a site, its policy, a floor or a space must call this in the same change. */
export async function markLayoutChanged({ db, orgId, caller }) {
  await db
    .update(organisations)
    .set({ layoutVersion: sql`default` })
    .where(eq(organisations.id, orgId));
  // The rest of this call must see its own change too.
  delete caller?.organisation.layoutVersion;
}

/**
 * Remembers the latest `limit` results of `read(ctx, id?)`. Calls share them, so never alter one.
 * A change reads afresh, as it must see what stands under its locks, and so does a job.
 */
export function fromLayout(limit, read) {
  const remembered = new Map();
  return (ctx, id) => {
    const version = !ctx.locked && ctx.caller?.organisation?.layoutVersion;
    if (!version) return read(ctx, id);
    const key = `${ctx.orgId} ${id}`;
    let entry = remembered.get(key);
    if (entry?.version !== version) {
      entry = { version, result: read(ctx, id) };
      entry.result.catch(() => remembered.delete(key));
    }
    remembered.delete(key);
    remembered.set(key, entry);
    if (remembered.size > limit) remembered.delete(remembered.keys().next().value);
    return entry.result;
  };
}
