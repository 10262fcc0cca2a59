import { runUntilStopped } from '../server/runUntilStopped.js';
import { startDevServer } from './api/devServer.js';

await runUntilStopped(async (environment) => {
  const server = await startDevServer(environment);
  console.log(`Hereabouts dev server: ${server.url}`);
  return server;
});
