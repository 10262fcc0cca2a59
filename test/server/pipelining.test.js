import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { given, prepared } from '../../server/db/prepared.js';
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
