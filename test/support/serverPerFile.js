import { after, beforeEach } from 'node:test';
import { START } from './dates.js';
import { startTestServer } from './server.js';

/** One server for a file of tests. Each test starts with the clock stopped on Tuesday at 08:00. */
export async function serverPerFile(options) {
  const server = await startTestServer(options);
  beforeEach(() => server.clock.stopAt(START));
  after(() => server.stop());
  return server;
}
