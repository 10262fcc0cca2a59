import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { refusalForQuery } from '../../server/db/errors.js';
import { given, prepared } from '../../server/db/prepared.js';
import { inTransaction } from '../../server/db/transaction.js';
import { serverPerFile } from '../support/serverPerFile.js';

const { db } = await serverPerFile();

const divide = prepared('divide', (on) =>
  on
    .select({ result: sql`12 / divisor`, connection: sql`pg_backend_pid()` })
    .from(sql`cast(${given('by')} as int) as divisor`),
);

test('queries that share a connection get their own answers, and one fails alone', async () => {
  const [first, failed, last] = await Promise.allSettled([2, 0, 3].map((by) => divide(db, { by })));
  const { connection } = first.value[0];
  assert.deepEqual(
    [first.value, failed.reason.cause.code, last.value],
    [[{ result: 6, connection }], '22012', [{ result: 4, connection }]],
  );
  assert.equal(db.$client.idleCount, db.$client.totalCount);
});

test('a query that gets no answer for a minute fails as an outage, and the next one works', async (t) => {
  await db.transaction(async (holder) => {
    await holder.execute('select pg_advisory_xact_lock(1)');
    const silent = inTransaction(db, async (tx) => {
      t.mock.timers.enable({ apis: ['setTimeout'] });
      const unanswered = tx.execute('select pg_advisory_xact_lock(1)').execute();
      await setImmediate();
      t.mock.timers.tick(60_000);
      t.mock.timers.reset();
      return unanswered;
    });
    await assert.rejects(silent, (error) => refusalForQuery(error).status === 503);
  });
  assert.equal((await divide(db, { by: 4 }))[0].result, 3);
});
