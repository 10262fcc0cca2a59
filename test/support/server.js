import { startDevServer } from '../../dev/api/devServer.js';
import { dropDatabase } from '../../dev/database.js';
import { users } from '../../server/db/schema/people.js';
import { clientFor, ok } from './client.js';
import { createCompany } from './company.js';
import { readyDatabaseUrl } from './database.js';

/** The dev server on a new database. Its jobs run only when a test or a change asks for them. */
export async function startTestServer({ environment, ...options } = {}) {
  const databaseUrl = await readyDatabaseUrl();
  const server = await startDevServer(
    {
      DATABASE_URL: databaseUrl,
      PORT: '0',
      DATABASE_POOL_SIZE: '8',
      LOG_LEVEL: 'error',
      ...environment,
    },
    { jobs: [], ...options },
  );
  const stranger = clientFor(server.url);
  return {
    ...server,
    databaseUrl,
    db: server.deps.db,
    stranger,
    company: (details) => createCompany(server, details),
    runJobs: () => ok(stranger.post('/dev/jobs')),
    /** Waits for the jobs that changes have asked to run soon. */
    settled: server.deps.promptJobs.settled,
    /** Spares the next test's jobs from working for the people of earlier ones. */
    async forgetEveryone() {
      await server.deps.promptJobs.settled();
      await server.deps.db.delete(users);
    },
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
