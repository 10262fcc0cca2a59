import dotenv from 'dotenv';
import { StartError } from './settings.js';

/** Runs an entry point: `start(environment)` gives `{ stop }`, which a signal then calls. */
export async function runUntilStopped(start) {
  dotenv.config({ quiet: true });
  const signalled = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  try {
    const { stop } = await start(process.env);
    await signalled;
    await stop();
  } catch (error) {
    if (!(error instanceof StartError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
