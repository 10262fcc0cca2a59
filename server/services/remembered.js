// What most calls read and few change is remembered in each process, under a version on the
// organisation's row. A call reads that row along with its token, so it never gets an old copy.
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { organisations } from '../db/schema/organisations.js';

/** Gives the function that a change calls to make every process forget what it has under `field`. */
export const renewsVersion =
  (field) =>
  async ({ db, orgId, caller }) => {
    await db
      .update(organisations)
      .set({ [field]: sql`default` })
      .where(eq(organisations.id, orgId));
    // The rest of this call must see its own change too.
    delete caller?.organisation?.[field];
  };

/**
 * Remembers the latest `limit` results of `read(ctx, id, …)`, by `id`. A change reads
 * afresh, since it must see what stands under its locks, and so does a job, which has no version.
 */
export function rememberUnder(field, limit, read) {
  const remembered = new LRUCache({ max: limit });
  return (ctx, id, ...more) => {
    const version = !ctx.locked && ctx.caller?.organisation?.[field];
    if (!version) return read(ctx, id, ...more);
    const key = `${ctx.orgId} ${id}`;
    let entry = remembered.get(key);
    if (entry?.version !== version) {
      entry = { version, result: read(ctx, id, ...more) };
      entry.result.catch(() => remembered.delete(key));
      remembered.set(key, entry);
    }
    return entry.result;
  };
}
