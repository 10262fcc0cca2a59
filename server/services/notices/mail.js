// A mail is due until the mail server has taken it. So a crash can repeat one, but not lose one.
import { Refusal } from '@hereabouts/domain/refusal';
import { and, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import { notices } from '../../db/schema/notices.js';
import { users } from '../../db/schema/people.js';
import { findOutdated } from './reminders.js';

export const MAIL_JOB = 'mail-notices';

const AT_ONCE = 8;
// A short run lets the server stop promptly. What is left gets a run of its own.
const BATCHES_PER_RUN = 20;
// About a day. Only an address that the mail server refuses is ever given up on.
const TRIES_FOR_REFUSED_ADDRESS = 30;

const compose = ({ email, title, body, link, reminderKey }) => ({
  to: email,
  subject: title,
  text: [
    body,
    link && `Open it on your phone: hereabouts:/${link}`,
    reminderKey &&
      'To get reminders on your phone instead, or to stop them, open Settings in Hereabouts.',
  ]
    .filter(Boolean)
    .join('\n\n'),
});

/** Putting the next try off, by 1, 2, 4… up to 60 minutes, also keeps other processes away. */
function claimDue({ db, clock }) {
  const now = clock.now();
  const due = db.$with('due').as(
    db
      .select({ id: notices.id })
      .from(notices)
      .where(lte(notices.mailDueAt, now))
      // Reminders first: they are of use for minutes only.
      .orderBy(isNull(notices.reminderKey), notices.mailDueAt, notices.sequence)
      .limit(AT_ONCE)
      .for('no key update', { skipLocked: true }),
  );
  const { id, title, body, link, reminderKey, bookingId, mailTries } = notices;
  const { email, active } = users;
  return db
    .with(due)
    .update(notices)
    .set({
      mailTries: sql`${mailTries} + 1`,
      mailDueAt: sql`${now.toISOString()}::timestamptz + least(2 ^ least(${mailTries}, 6), 60) * interval '1 minute'`,
    })
    .from(users)
    .where(and(eq(users.id, notices.userId), inArray(id, db.select().from(due))))
    .returning({ id, title, body, link, reminderKey, bookingId, mailTries, email, active });
}

/** Gives false when the mail server, and not the address, is at fault. */
async function deliver(deps, notice) {
  const wanted = notice.active && (await findOutdated(deps, [notice])).length === 0;
  try {
    if (wanted) await deps.mail.send(compose(notice));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (!error.addressRefused) return false;
    if (notice.mailTries < TRIES_FOR_REFUSED_ADDRESS) return true;
  }
  await deps.db.update(notices).set({ mailDueAt: null }).where(eq(notices.id, notice.id));
  return true;
}

/** Mails the notices that are due, in every organisation, until none is left or none gets through. */
export async function mailNotices(deps) {
  for (let batch = 0; batch < BATCHES_PER_RUN; batch += 1) {
    const claimed = await claimDue(deps);
    const answered = await Promise.all(claimed.map((notice) => deliver(deps, notice)));
    if (!answered.includes(true)) return;
  }
  deps.promptJobs.runSoon(MAIL_JOB);
}
