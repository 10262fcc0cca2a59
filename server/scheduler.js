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

/**
 * pg-boss does not await the statement that marks a run as done, so a rejection there would end
 * the process. Once it is `running`, a failed statement is logged and gives no result instead.
 */
function queueConnection({ db, logger }) {
  let reported = false;
  const connection = {
    running: false,
    report(error) {
      if (!reported) logger.error({ error: loggable(error) }, 'job queue failed');
      reported = true;
    },
    async executeSql(text, values) {
      try {
        const result = await db.$client.query(text, values);
        reported = false;
        return result;
      } catch (error) {
        if (!connection.running) throw error;
        return connection.report(error);
      }
    },
  };
  return connection;
}

/** Runs each job on its schedule, in whichever server process takes it first. */
export async function startScheduler(deps, jobs) {
  const connection = queueConnection(deps);
  const boss = new PgBoss({
    db: connection,
    // By default a run can start a minute late.
    cronMonitorIntervalSeconds: 5,
  });
  boss.on('error', connection.report);

  await aloneAtStart(deps.db, async () => {
    await boss.start();
    for (const { name, cron } of jobs) {
      // "short" keeps one run waiting, so an outage leaves no backlog. It does not wait for a run
      // under way, which may have died with its process: every job is safe beside itself.
      await boss.createQueue(name, { policy: 'short', retryLimit: 0, expireInMinutes: 10 });
      await boss.schedule(name, cron);
      // Catches up on whatever fell due while no server was running.
      await boss.send(name);
    }
  });
  connection.running = true;
  for (const job of jobs) await boss.work(job.name, () => runJob(deps, job));
  return { stop: () => boss.stop({ timeout: 10_000 }) };
}
