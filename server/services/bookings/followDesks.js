import { blockAfter } from '@hereabouts/domain/teamBlocks';
import { and, eq, inArray } from 'drizzle-orm';
import { bookings, holdsSpace } from '../../db/schema/bookings.js';
import { announce } from './announce.js';
import { presentBooking, selectBookings } from './read.js';

/** Brings up to date the team blocks of any of these bookings, which have just ended in `state`. */
export async function followDesks(tx, ended, state) {
  const blockIds = ended.map(({ blockBookingId }) => blockBookingId).filter(Boolean);
  if (blockIds.length === 0) return;
  const blocks = await selectBookings(tx.db)
    .where(and(inArray(bookings.id, blockIds), holdsSpace()))
    .orderBy(bookings.id)
    .for('no key update', { of: bookings });
  // Read under that lock, so that of two people who leave at once the second sees the first gone.
  const desks = await tx.db
    .select()
    .from(bookings)
    .where(inArray(bookings.blockBookingId, blockIds));

  for (const block of blocks.map(presentBooking)) {
    const itsDesks = desks.filter(({ blockBookingId }) => blockBookingId === block.id);
    const fields = blockAfter(block, itsDesks, state);
    if (fields.attendeeIds?.length === block.attendeeIds.length) continue;
    await tx.db.update(bookings).set(fields).where(eq(bookings.id, block.id));
    if (fields.state) {
      announce(tx, fields.state, block, fields.state === 'completed' ? { audience: [] } : {});
    }
  }
}
