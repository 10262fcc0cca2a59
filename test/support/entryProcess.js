import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';

export const productionSettings = (databaseUrl, smtpUrl) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'hello@hereabouts.example',
  SECRET: 'thirty-two or more characters, for tests only',
  HOST: '127.0.0.1',
  PORT: '0',
});

/** Runs an entry point as its own process, away from any .env, with only these settings. */
export function runEntry(path, env, args = []) {
  const file = fileURLToPath(new URL(`../../${path}`, import.meta.url));
  return follow(spawn(process.execPath, [file, ...args], { env, cwd: tmpdir() }));
}

/** Runs one of package.json's scripts, as a supervisor would. */
export const runScript = (name, settings) =>
  follow(
    spawn('npm', ['run', name], {
      env: { ...process.env, ...settings },
      cwd: new URL('../..', import.meta.url),
    }),
  );

function follow(child) {
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const finished = once(child, 'close').then(([code]) => ({ code, output }));

  async function printed(pattern) {
    while (!pattern.test(output)) {
      const ended = await Promise.race([finished, once(child.stdout, 'data').then(() => false)]);
      if (ended && !pattern.test(output)) throw new Error(`Ended without ${pattern}:\n${output}`);
    }
    return output.match(pattern);
  }
  return {
    finished,
    printed,
    address: async () =>
      `http://127.0.0.1:${(await printed(/(?:"port":|127\.0\.0\.1:)(\d+)\D/))[1]}`,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return finished;
    },
  };
}
