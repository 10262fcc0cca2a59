import assert from 'node:assert/strict';
import { test } from 'node:test';
import getPort from 'get-port';
import { dropDatabase, ensureDatabase } from '../../dev/database.js';
import { clientFor, ok } from '../support/client.js';
import { newDatabaseUrl } from '../support/database.js';
import { productionSettings, runEntry } from '../support/entryProcess.js';

const runTwo = async (databaseUrl) =>
  runEntry('server/index.js', {
    ...productionSettings(databaseUrl, `smtp://127.0.0.1:${await getPort()}`),
    PROCESSES: '2',
  });

test('several processes share a port, replace one that dies, and all stop together', async (t) => {
  const databaseUrl = newDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const entry = await runTwo(databaseUrl);
  t.after(() => entry.stop().then(() => dropDatabase(databaseUrl)));
  const pidOfListener = async (nth) =>
    Number((await entry.printed(new RegExp(`^(?:[^]*?"pid":(\\d+).*"listening"){${nth}}`)))[1]);

  process.kill(await pidOfListener(2), 'SIGKILL');
  const running = [await pidOfListener(1), await pidOfListener(3)];
  await ok(clientFor(await entry.address()).get('/health'));

  assert.equal((await entry.stop()).code, 0);
  for (const pid of running) assert.throws(() => process.kill(pid, 0), { code: 'ESRCH' });
});

test('several processes report a wrong setting once', async () => {
  const entry = await runTwo(`postgres://postgres@127.0.0.1:${await getPort()}/hereabouts`);
  const { code, output } = await entry.finished;
  assert.deepEqual([code, output.match(/Check DATABASE_URL/g).length], [1, 1]);
});
