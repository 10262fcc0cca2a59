import { loggable, refusalForQuery } from '../db/errors.js';

export const isOutage = (error) => (refusalForQuery(error) ?? error).status >= 500;

/**
 * Runs one person's or one organisation's part of a job. A fault in it is logged, and gives
 * `{ failed: true }`, so that those after it are still served. An outage ends the whole run.
 */
export async function contained({ logger, orgId }, work) {
  try {
    return await work();
  } catch (error) {
    if (isOutage(error)) throw error;
    logger.error({ orgId, error: loggable(error) }, 'part of a job failed');
    return { failed: true };
  }
}

/** Runs `work(ctx, row)` for rows that each have an `orgId`, one after another. */
export async function eachContained(deps, rows, work) {
  for (const row of rows) {
    const ctx = { ...deps, orgId: row.orgId };
    await contained(ctx, () => work(ctx, row));
  }
}
