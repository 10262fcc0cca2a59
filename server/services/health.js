import { sql } from 'drizzle-orm';

export async function checkHealth({ db }) {
  await db.execute(sql`select 1`);
  return { status: 'ok' };
}
