import { once } from 'node:events';
import { createServer } from 'node:http';
import '@hereabouts/domain/allZoneYears';
import pino from 'pino';
import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { migrateDatabase, openDatabase } from './db/connection.js';
import { recurringJobs } from './jobs/index.js';
import { serveSockets } from './live/sockets.js';
import { gatherStaleRooms } from './live/staleRooms.js';
import { createMailer } from './mail.js';
import { createPromptJobs } from './promptJobs.js';
import { startScheduler } from './scheduler.js';
import { StartError } from './settings.js';

const DRAIN_MS = 10_000;

async function drain(http) {
  // A kept-alive connection only becomes idle once its last reply is out.
  const sweep = setInterval(() => http.closeIdleConnections(), 50);
  const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS);
  await new Promise((resolve) => http.close(resolve));
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Migrates, serves and runs the jobs. Everything but `settings` has its production default. */
export async function startServer({
  settings,
  clock = systemClock,
  logger = pino({ level: settings.logLevel }),
  sms,
  jobs = recurringJobs,
  createHandler = createApp,
}) {
  const db = openDatabase(settings, logger);
  const deps = { db, clock, mail: createMailer(settings, logger), sms, settings, logger };
  deps.promptJobs = createPromptJobs(deps, recurringJobs);
  deps.staleRooms = gatherStaleRooms(deps);
  const stops = [() => db.$client.end(), deps.staleRooms.stop, deps.promptJobs.stop];
  async function stop() {
    while (stops.length > 0) await stops.pop()();
  }

  try {
    await migrateDatabase(db);
    if (jobs.length > 0) stops.push((await startScheduler(deps, jobs)).stop);

    const http = createServer(createHandler(deps));
    // Longer than a proxy keeps its side open, or it may send a call down a closing connection.
    http.keepAliveTimeout = 75_000;
    stops.push(() => drain(http), (await serveSockets(deps, http)).stop);
    await once(http.listen(settings.port, settings.host), 'listening').catch(({ code }) => {
      throw new StartError(`Can't listen on port ${settings.port} (${code}). Set PORT to another.`);
    });
    const { port } = http.address();
    logger.info({ port }, 'listening');
    return { deps, port, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
