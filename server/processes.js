import cluster from 'node:cluster';
import { once } from 'node:events';
import { StartError } from './settings.js';

const REPLACE_AFTER_MS = 1000;

const startOne = () =>
  new Promise((resolve, reject) => {
    cluster
      .fork()
      .once('listening', resolve)
      .once('exit', () => reject(new StartError('A server process could not start.')));
  });

/** Runs this entry in several processes that share its port, and replaces any that dies. */
export async function startProcesses({ processes }, logger) {
  const replacements = new Set();

  function replace(worker, code, signal) {
    logger.error({ worker: worker.process.pid, code, signal }, 'a server process died');
    const timer = setTimeout(() => {
      replacements.delete(timer);
      cluster.fork();
    }, REPLACE_AFTER_MS);
    replacements.add(timer);
  }

  function stop() {
    cluster.off('exit', replace);
    replacements.forEach(clearTimeout);
    const running = Object.values(cluster.workers).filter((worker) => !worker.isDead());
    for (const worker of running) worker.process.kill('SIGTERM');
    return Promise.all(running.map((worker) => once(worker, 'exit')));
  }

  // V8 collects garbage sooner when its heap has less room. A flag given to `node` overrides this.
  cluster.setupPrimary({ execArgv: ['--max-old-space-size=1024', ...process.execArgv] });
  cluster.on('exit', replace);
  try {
    // The first goes alone, so that a wrong setting is reported once.
    await startOne();
    await Promise.all(Array.from({ length: processes - 1 }, startOne));
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
