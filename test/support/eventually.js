import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 60_000;

/** Repeats `attempt` until it stops throwing, for what another process does in its own time. */
export async function eventually(attempt) {
  const patience = AbortSignal.timeout(PATIENCE_MS);
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (patience.aborted) throw error;
      await pause(20);
    }
  }
}
