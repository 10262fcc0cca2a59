import { eq } from 'drizzle-orm';
import { notices } from '../../server/db/schema/notices.js';
import { ok, refused } from './client.js';

/** Sends a change, which must ask first, and then agrees. Gives what it said would be affected. */
export async function agreeTo(send, body = {}) {
  const { affected } = await refused(send(body), 409, 'confirm_cancellation');
  await ok(send({ ...body, cancelBookings: true }));
  return affected;
}

export async function titlesToldTo(server, person) {
  const told = await server.db.select().from(notices).where(eq(notices.userId, person.id));
  return told.map(({ title }) => title).sort();
}

/** The admins' lines of the activity log about one `topic`, oldest first. */
export async function loggedAbout(admin, topic) {
  const { items } = await ok(admin.get('/admin/activity', { area: 'admin', order: 'asc' }));
  return items
    .filter(({ action }) => action.startsWith(topic))
    .map(({ action, summary }) => `${action} ${summary}`);
}
