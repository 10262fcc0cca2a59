import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo inside one of the repo's Expo roots, which is how it finds the right project. */
export const runExpo = (root, args, { env, stdio }) =>
  spawn(process.execPath, [cli, ...args], {
    cwd: new URL(`../${root}/`, import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...env },
    stdio,
  });

export async function exportWithExpo(root, args) {
  const expo = runExpo(root, ['export', ...args], { stdio: ['ignore', 'ignore', 'pipe'] });
  const [[code], errors] = await Promise.all([once(expo, 'exit'), text(expo.stderr)]);
  if (code !== 0) throw new Error(`expo export failed:\n${errors}`);
}
