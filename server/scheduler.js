import PgBoss from 'pg-boss';
import { aloneAtStart } from './db/connection.js';
import { loggable } from './db/errors.js';

export async function runJob(deps, { name, run }) {
  try {
    await run(deps);
  } catch (error) {
    // Not rethrown: pg-boss would store the query's values, and the next run catches up.
    deps.logger.error({ job: name, error: loggable(error) }, 'job failed');
  }
}

/** Runs each job on its schedule, in whichever server process takes it first. */
export async function startScheduler(deps, jobs) {
  const { db, logger } = deps;
  const boss = new PgBoss({
    db: { executeSql: (text, values) => db.$client.query(text, values) },
    // By default a run can start a minute late.
    cronMonitorIntervalSeconds: 5,
  });
  boss.on('error', (error) => logger.error({ error: loggable(error) }, 'job queue failed'));

  await aloneAtStart(db, async () => {
    await boss.start();
    for (const { name, cron } of jobs) {
      // "stately" keeps one run waiting and one active, so an outage leaves no backlog.
      await boss.createQueue(name, { policy: 'stately', retryLimit: 0, expireInMinutes: 10 });
      await boss.schedule(name, cron);
      // Catches up on whatever fell due while no server was running.
      await boss.send(name);
    }
  });
  for (const job of jobs) await boss.work(job.name, () => runJob(deps, job));
  return { stop: () => boss.stop({ timeout: 10_000 }) };
}
