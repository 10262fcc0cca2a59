import { Refusal } from '@hereabouts/domain/refusal';
import { and, arrayContains, eq, inArray, or, sql } from 'drizzle-orm';
import { readPersonalRows } from '../../../db/personalRows.js';
import { bookings } from '../../../db/schema/bookings.js';
import { notices } from '../../../db/schema/notices.js';
import { users } from '../../../db/schema/people.js';
import { signInCodes } from '../../../db/schema/signIn.js';
import { change } from '../../change.js';
import { lockPeople } from '../../locks.js';
import { getPerson } from './list.js';
import { rosterChange } from './roster.js';

const CREDENTIAL = /hash|token|secret/i;
// A note, wherever it is kept, and these are not for admins. Leave that was approved with no
// decider is sick leave, so those fields would give the type away.
const PRIVATE = {
  time_off: ['type', 'state', 'decidedById', 'rejectionReason'],
  notices: ['kind', 'title', 'body', 'link'],
};
const WITHHELD = '(private)';

const mapFields = (record, convert) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value, key)]));

async function writeCopy(ctx, id, { withPrivate }) {
  const present = (table) => (value, field) => {
    if (CREDENTIAL.test(field)) return undefined;
    if (!withPrivate && PRIVATE[table]?.includes(field)) return WITHHELD;
    return Buffer.isBuffer(value) ? value.toString('base64') : value;
  };
  const {
    users: [person],
    ...tables
  } = mapFields(await readPersonalRows(ctx.db, id), (rows, table) =>
    rows.map((row) => mapFields(row, present(table))),
  );
  const hideNotes = (key, value) => (key === 'note' && value && !withPrivate ? WITHHELD : value);
  return Buffer.from(
    JSON.stringify({ exportedAt: ctx.clock.now(), person, ...tables }, hideNotes, 2),
  );
}

/** An admin's copy, as JSON. It leaves out what an admin may not read. */
export const exportPersonalData = (ctx, id) =>
  change(ctx, async (tx) => {
    await lockPeople(tx, [id]);
    tx.log('person.data_exported', {
      personId: id,
      summary: 'Downloaded, without private details',
    });
    return writeCopy(tx, id, { withPrivate: false });
  });

/** The whole of it goes to the person, and passes through no admin's hands. */
export async function mailPersonalData(ctx, id) {
  const { email } = await getPerson(ctx, id);
  await ctx.mail.send({
    to: email,
    subject: 'Your Hereabouts data',
    text: `${ctx.caller.name} has sent you a copy of everything that Hereabouts holds about you. It is attached.`,
    attachments: [
      {
        filename: 'hereabouts-data.json',
        content: await writeCopy(ctx, id, { withPrivate: true }),
      },
    ],
  });
  await change(ctx, (tx) =>
    tx.log('person.data_exported', { personId: id, summary: 'Mailed to them in full' }),
  );
}

/** Colleagues' notices say who did what, in words. */
function takeNameOutOfNotices({ db, orgId }, name) {
  const pattern = `(?<!\\w)${name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}(?!\\w)`;
  const without = (column) => sql`regexp_replace(${column}, ${pattern}, 'A former colleague', 'g')`;
  const holds = (column) => sql`strpos(${column}, ${name}) > 0`;
  const colleagues = db.select({ id: users.id }).from(users).where(eq(users.orgId, orgId));
  return db
    .update(notices)
    .set({ title: without(notices.title), body: without(notices.body) })
    .where(and(inArray(notices.userId, colleagues), or(holds(notices.title), holds(notices.body))));
}

/** Foreign keys remove or blank nearly everything. The rest is what no key can point at. */
export const erasePerson = (ctx, id) =>
  rosterChange(ctx, async (tx) => {
    const [{ name, email, active }] = await lockPeople(tx, [id]);
    if (active)
      throw new Refusal('still_active', `Deactivate ${name} before you erase their data.`);
    await tx.db
      .update(bookings)
      .set({ attendeeIds: sql`array_remove(${bookings.attendeeIds}, ${id})` })
      .where(and(sql`${bookings.attendeeIds} <> '{}'`, arrayContains(bookings.attendeeIds, [id])));
    await tx.db.delete(signInCodes).where(eq(signInCodes.email, email));
    await tx.db.delete(users).where(eq(users.id, id));
    await takeNameOutOfNotices(tx, name);
    tx.log('person.erased', { summary: 'One person and all their data' });
  });
