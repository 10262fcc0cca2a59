import { notFound } from '@hereabouts/domain/refusal';
import { and, eq } from 'drizzle-orm';
import { calendarFeeds } from '../../db/schema/calendarFeeds.js';
import { organisations } from '../../db/schema/organisations.js';
import { users } from '../../db/schema/people.js';
import { hashSecret, randomSecret } from '../secrets.js';
import { subscriptionInactive } from '../signIn/admission.js';

const feedOf = (person) => eq(calendarFeeds.userId, person.id);

export async function describeFeed({ db, caller }) {
  const [feed] = await db
    .select({ createdAt: calendarFeeds.createdAt, lastReadAt: calendarFeeds.lastReadAt })
    .from(calendarFeeds)
    .where(feedOf(caller));
  return { active: Boolean(feed), ...feed };
}

/** Ends any earlier address. Only a hash is kept, so this reply is the one sight of `path`. */
export async function issueFeed({ db, clock, caller }) {
  const secret = randomSecret();
  const dates = { createdAt: clock.now(), lastReadAt: null };
  const set = { secretHash: hashSecret(secret), ...dates };
  await db
    .insert(calendarFeeds)
    .values({ userId: caller.id, ...set })
    .onConflictDoUpdate({ target: calendarFeeds.userId, set });
  return { active: true, ...dates, path: `/calendars/${secret}/hereabouts.ics` };
}

export async function revokeFeed({ db, caller }) {
  await db.delete(calendarFeeds).where(feedOf(caller));
}

/** The person whose address holds `secret`. Notes the visit, so that they can see it is in use. */
export async function openFeed({ db, clock }, secret) {
  const [person] = await db
    .select({ id: users.id, orgId: users.orgId, subscribed: organisations.subscriptionActive })
    .from(calendarFeeds)
    .innerJoin(users, eq(users.id, calendarFeeds.userId))
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(and(eq(calendarFeeds.secretHash, hashSecret(secret)), users.active));
  if (!person) throw notFound('calendar');
  if (!person.subscribed) throw subscriptionInactive();
  await db.update(calendarFeeds).set({ lastReadAt: clock.now() }).where(feedOf(person));
  return person;
}
