import { isOpenTo, justTaken } from '@hereabouts/domain/bookingRules';
import { phaseOf } from '@hereabouts/domain/bookingStates';
import { Refusal, enforce } from '@hereabouts/domain/refusal';
import {
  attendeesRefusal,
  blockRoleRefusal,
  desksReplacedBy,
  isPersonalObstacle,
  shareOutDesks,
} from '@hereabouts/domain/teamBlocks';
import { counted } from '@hereabouts/domain/wording';
import { lockPeople, lockSpaces } from '../locks.js';
import { naturally } from '../sites.js';
import { listHolds } from '../spaces.js';
import { endAlone, endBooking } from './end.js';
import { listOccupied } from './occupied.js';
import { placeBooking } from './place.js';
import { listHeldBy, lockHeldDesks, takesPart } from './read.js';

const isCheckedIn = ({ state }) => state === 'checked_in';

/** What an edit asks of a desk that is already held. Only what the lead changed is passed on. */
function changesTo(held, block, previous) {
  const newDay = block.date !== previous.date;
  const changed = (field) => newDay || +block[field] !== +previous[field];
  return {
    ...(changed('startAt') && !isCheckedIn(held) && { startAt: block.startAt }),
    ...(changed('endAt') && { endAt: block.endAt }),
    ...(block.spaceId !== previous.spaceId && { spaceId: undefined }),
  };
}

/** A request for each person's desk. Those without a `spaceId` have yet to be given one. */
function seatsFor(block, previous, heldDesks, free) {
  const { id: blockBookingId, startAt, endAt, source } = block;
  return [block.ownerId, ...block.attendeeIds].flatMap((ownerId) => {
    const held = heldDesks.find((desk) => desk.ownerId === ownerId);
    if (!held) {
      const hasLeft = previous?.date === block.date && takesPart(previous, ownerId);
      return hasLeft ? [] : { ownerId, blockBookingId, startAt, endAt, source };
    }
    const changes = changesTo(held, block, previous);
    const untouched = Object.keys(changes).length === 0;
    const stays = untouched || isCheckedIn(held) || free.some(({ id }) => id === held.spaceId);
    return { ...held, ...changes, spaceId: stays ? held.spaceId : undefined, held, untouched };
  });
}

/** Ends the desks of those taken off the block, and of no-shows. Gives the rest back. */
async function dropDesks(tx, block, heldDesks) {
  const kept = [];
  for (const desk of heldDesks) {
    const phase = phaseOf(desk, tx.now);
    if (phase === 'over') continue;
    if (phase === 'missed') await endAlone(tx, [desk], { ending: { state: 'released' } });
    else if (takesPart(block, desk.ownerId)) kept.push(desk);
    else await endAlone(tx, [desk]);
  }
  return kept;
}

async function freeDesks(tx, block, desks) {
  const startAt = block.startAt > tx.now ? block.startAt : tx.now;
  const [holds, occupied] = await Promise.all([
    listHolds(tx, { ...block, startAt }),
    listOccupied(tx, startAt),
  ]);
  const isOurs = ({ blockBookingId }) => blockBookingId === block.id;
  const taken = new Set(occupied.map(({ id }) => id));
  // Someone who reported their desk, and could not be moved, keeps it.
  for (const { spaceId } of holds.filter(isOurs)) taken.delete(spaceId);
  for (const hold of holds) if (!isOurs(hold)) taken.add(hold.spaceId);
  return desks.filter(({ id }) => !taken.has(id));
}

function shortageRefusal(block, previous, seats, desks) {
  if (seats.length === 0) {
    return new Refusal(
      'empty_block',
      'Nobody would be left with a desk. Cancel the block instead.',
    );
  }
  const seated = seats.filter(({ spaceId }) => spaceId).length;
  if (seated === seats.length) return null;
  const tooFew = (words) => new Refusal('over_capacity', `${block.space.name} has ${words}.`);
  if (seats.length > desks.length)
    return tooFew(`${counted(desks.length, 'desk')}, including yours`);
  return previous?.spaceId === block.spaceId
    ? tooFew(`only ${counted(seated, 'desk')} for your team at that time`)
    : justTaken();
}

async function placeDesks(tx, block, seats, cancelBookings) {
  const obstacles = [];
  for (const { held, untouched, ...seat } of seats) {
    if (untouched) continue;
    const isLead = seat.ownerId === block.ownerId;
    try {
      // A lead can agree to lose their own bookings, never a colleague's.
      await placeBooking(tx, seat, { previous: held, cancelBookings: isLead && cancelBookings });
    } catch (error) {
      if (isLead || !isPersonalObstacle(error)) throw error;
      const [person] = await lockPeople(tx, [seat.ownerId]);
      obstacles.push({ person, code: error.code });
    }
  }
  enforce(attendeesRefusal(obstacles));
}

/**
 * Makes or edits the booking of a team block and a desk for each of its people, all or none.
 * It takes what `placeBooking` takes, and `deskIds`, the desks of the block.
 */
export async function placeBlock(tx, request, { deskIds, previous, cancelBookings }) {
  const [lead] = await lockPeople(tx, [request.ownerId, ...(request.attendeeIds ?? [])]);
  enforce(blockRoleRefusal(lead));
  const [, ...allDesks] = await lockSpaces(tx, [request.spaceId, ...deskIds]);
  const block = await placeBooking(tx, request, { previous });
  if (cancelBookings && !previous) {
    for (const desk of desksReplacedBy(block, await listHeldBy(tx, lead.id)))
      await endBooking(tx, desk);
  }

  const heldDesks = previous ? await lockHeldDesks(tx, block.id) : [];
  const kept = await dropDesks(tx, block, heldDesks);
  if (
    kept.some(isCheckedIn) &&
    (block.spaceId !== previous.spaceId || block.date !== previous.date)
  ) {
    throw new Refusal(
      'checked_in',
      "The team has begun to arrive, so the block and the day can't change.",
    );
  }

  const desks = allDesks
    .filter(
      (desk) => desk.active && [lead.id, ...block.attendeeIds].some((id) => isOpenTo(desk, id)),
    )
    .sort((one, other) => naturally(one.name, other.name));
  const free = await freeDesks(tx, block, desks);
  const seats = shareOutDesks(seatsFor(block, previous, kept, free), free);
  enforce(shortageRefusal(block, previous, seats, desks));
  await placeDesks(tx, block, seats, cancelBookings);
  return block;
}
