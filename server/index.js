import cluster from 'node:cluster';
import pino from 'pino';
import { startProcesses } from './processes.js';
import { runUntilStopped } from './runUntilStopped.js';
import { readSettings } from './settings.js';

await runUntilStopped(async (environment) => {
  const settings = readSettings(environment);
  // A line for each call is too many writes, so lines go out together, within a fifth of a second.
  const output = pino.destination({ sync: false, minLength: 3072, periodicFlush: 200 });
  const logger = pino({ level: settings.logLevel }, output);
  if (cluster.isPrimary && settings.processes > 1) return startProcesses(settings, logger);
  // Imported here, so that a process which only watches over the others stays small.
  const { startServer } = await import('./server.js');
  return startServer({ settings, logger });
});
cluster.worker?.disconnect();
