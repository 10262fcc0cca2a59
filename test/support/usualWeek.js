import { eq } from 'drizzle-orm';
import { sites } from '../../server/db/schema/workplace.js';
import { markLayoutChanged } from '../../server/services/layout.js';
import { ok } from './client.js';

const daysOf = (weekdays, fields) =>
  weekdays.map((weekday) => ({ weekday, start: '09:00', end: '17:00', ...fields }));

export const officeOn = (site, weekdays, hours) =>
  daysOf(weekdays, { status: 'office', siteId: site.id, ...hours });

export const remoteOn = (weekdays) => daysOf(weekdays, { status: 'remote' });

export const setUsualWeek = (person, days, autoBook = true) =>
  ok(person.put('/usual-week', { autoBook, days }));

export const bookingsOf = async (person) => (await ok(person.get('/bookings'))).items;

export const waitsOf = async (person) => (await ok(person.get('/waitlist'))).items;

export const noticesOf = async (person, kind) =>
  (await ok(person.get('/notices'))).items.filter((notice) => !kind || notice.kind === kind);

export async function closeSite({ db }, site, startDate, endDate = startDate) {
  const [{ orgId }] = await db
    .update(sites)
    .set({ closures: [{ startDate, endDate, reason: 'Repairs' }] })
    .where(eq(sites.id, site.id))
    .returning();
  await markLayoutChanged({ db, orgId });
}

/** For `server.company({ adjust })`: leaves the London site with only its first few desks. */
export const onlyDesks = (count) => (company) => {
  const dropped = company.desks.splice(count);
  company.spaces = company.spaces.filter((space) => !dropped.includes(space));
};
