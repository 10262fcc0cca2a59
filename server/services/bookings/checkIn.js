import { checkInRefusal, phaseOf } from '@hereabouts/domain/bookingStates';
import { enforce } from '@hereabouts/domain/refusal';
import { wrongSpace } from '@hereabouts/domain/scanRules';
import { sql } from 'drizzle-orm';
import { given, prepared } from '../../db/prepared.js';
import { bookings } from '../../db/schema/bookings.js';
import { change } from '../change.js';
import { findLabelled } from '../entry/labels.js';
import { announce } from './announce.js';
import { lockBooking, takesPart } from './read.js';

const storeCheckIns = prepared('check_in', (db) =>
  db
    .update(bookings)
    .set({ state: 'checked_in', checkedInAt: sql`entry.at`, checkInMethod: sql`entry.method` })
    .from(
      sql`unnest(${given('ids')}::uuid[], ${given('times')}::timestamptz[], ${given('methods')}::check_in_method[]) as entry(id, at, method)`,
    )
    .where(sql`${bookings.id} = entry.id`),
);

/** Checks in locked bookings, each given as `{ booking, method, at }`. */
export async function checkInAll(tx, entries) {
  for (const { booking, at } of entries) {
    enforce(checkInRefusal(booking, at));
    announce(tx, 'checked_in', booking, { audience: [booking.ownerId] });
  }
  await storeCheckIns(tx.db, {
    ids: entries.map(({ booking }) => booking.id),
    times: entries.map(({ at }) => at),
    methods: entries.map(({ method }) => method),
  });
}

/** Checks in a locked booking now. Doing it twice changes nothing. */
export async function checkIn(tx, booking, method) {
  if (phaseOf(booking, tx.now) === 'running') return booking;
  await checkInAll(tx, [{ booking, method, at: tx.now }]);
  return { ...booking, state: 'checked_in', checkedInAt: tx.now, checkInMethod: method };
}

export function checkInAsCaller(ctx, id, { qrCode }) {
  return change(ctx, async (tx) => {
    const booking = await lockBooking(tx, id);
    const scanned = qrCode !== undefined;
    if (scanned) enforce(wrongSpace(await findLabelled(tx, qrCode), booking));
    const ownMethod = scanned ? 'scan' : 'manual';
    return checkIn(tx, booking, takesPart(booking, ctx.caller.id) ? ownMethod : 'admin');
  });
}
