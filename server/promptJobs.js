import { setTimeout as pause } from 'node:timers/promises';
import { runJob } from './scheduler.js';

// Long enough for a burst of changes to share one run. A job can set its own `gatherMs`.
const GATHER_MS = 200;

/**
 * Runs recurring jobs ahead of their schedule, in this process. However often a job is asked for,
 * it has one run under way and one to follow at most. A run that a stop drops is left to the schedule.
 */
export function createPromptJobs(deps, jobs) {
  const wanted = new Set();
  const running = new Map();
  let stopped = false;

  async function runWhileWanted(job) {
    while (wanted.has(job) && !stopped) {
      await pause(job.gatherMs ?? GATHER_MS);
      wanted.delete(job);
      if (!stopped) await runJob(deps, job);
    }
    running.delete(job);
  }

  async function settled() {
    while (running.size > 0) await Promise.all(running.values());
  }

  return {
    runSoon(name) {
      const job = jobs.find((each) => each.name === name);
      if (!job) throw new Error(`There is no job named ${name}.`);
      wanted.add(job);
      if (!running.has(job) && !stopped) running.set(job, runWhileWanted(job));
    },
    /** Waits for one job's runs, where `settled` waits for all. */
    finished: (name) => running.get(jobs.find((each) => each.name === name)),
    settled,
    stop() {
      stopped = true;
      return settled();
    },
  };
}
