import { once } from 'node:events';
import getPort, { portNumbers } from 'get-port';
import { recurringJobs } from '../server/jobs/index.js';
import { runUntilStopped } from '../server/runUntilStopped.js';
import { startDevServer } from './api/devServer.js';
import { runExpo } from './expo.js';
import { loadSample, sampleJob } from './sample/load.js';
import { TEST_LOGINS } from './sample/logins.js';

async function startWebApp(root, firstPort, env) {
  const port = await getPort({ port: portNumbers(firstPort, firstPort + 9) });
  const expo = runExpo(root, ['start', '--web', '--localhost', '--port', port], {
    // Headless, Expo neither fetches its desktop debugger nor announces itself on the network.
    env: { ...env, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(expo, 'exit');
  return {
    url: `http://localhost:${port}`,
    stop() {
      expo.kill();
      return exited;
    },
  };
}

await runUntilStopped(async (environment) => {
  let loaded = false;
  // Every job runs once as the server starts, when a new database has no sample yet.
  const officeLife = { ...sampleJob, run: (deps) => loaded && sampleJob.run(deps) };
  const server = await startDevServer(environment, { jobs: [...recurringJobs, officeLife] });
  await loadSample(server);
  loaded = true;
  const env = { EXPO_PUBLIC_API_URL: server.url };
  const adminConsole = await startWebApp('admin', 8091, env);
  const consoleUrl = `${adminConsole.url}/admin`;
  const app = await startWebApp('dev', 8081, { ...env, EXPO_PUBLIC_CONSOLE_URL: consoleUrl });
  console.log(
    [
      '',
      `  Hereabouts  ${app.url}`,
      `  Console     ${consoleUrl}`,
      `  API         ${server.url}`,
      '',
      '  Test logins. Codes show beside the app, for the console too.',
      ...TEST_LOGINS.map(({ email, about }) => `    ${email.padEnd(28)}${about}`),
      '',
    ].join('\n'),
  );
  return { stop: () => Promise.all([app.stop(), adminConsole.stop(), server.stop()]) };
});
