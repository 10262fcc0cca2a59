import cluster from 'node:cluster';
import { startProcesses } from './processes.js';
import { runUntilStopped } from './runUntilStopped.js';
import { readSettings } from './settings.js';

await runUntilStopped(async (environment) => {
  const settings = readSettings(environment);
  if (cluster.isPrimary && settings.processes > 1) return startProcesses(settings);
  // Imported here, so that a process which only watches over the others stays small.
  const { startServer } = await import('./server.js');
  return startServer({ settings });
});
cluster.worker?.disconnect();
