// In a rush, bookings share a transaction: one set of statements and one commit for them all.
// Nothing waits for company. Those that arrive while one group is under way make up the next.
import { setTimeout } from 'node:timers/promises';
import { isLockTimeout } from '../db/errors.js';
import { allFinished, withoutWaiting } from '../db/transaction.js';
import { change } from './change.js';
import { isOutage } from './contained.js';
import { lockPeople, lockSpaces } from './locks.js';

const LARGEST_GROUP = 50;
// A group that is stuck behind a lock must not hold up the whole organisation.
const LONGEST_WAIT_MS = 50;

const runAlone = ({ ctx, work, resolve, reject }) => change(ctx, work).then(resolve, reject);

async function workTogether(tx, members) {
  // A lock that only one member needs must not hold up the rest for long.
  withoutWaiting(tx.db, tx.db.execute("set local lock_timeout = '1s'"));
  const all = (field) => members.map((member) => member[field]);
  await Promise.all([lockPeople(tx, all('personId')), lockSpaces(tx, all('spaceId'))]);
  return allFinished(members.map(({ ctx, work }) => work({ ...tx.joinedBy(ctx), isShared: true })));
}

async function runGroup(members) {
  if (members.length === 1) return runAlone(members[0]);
  try {
    const results = await change(members[0].ctx, (tx) => workTogether(tx, members));
    members.forEach(({ resolve }, index) => resolve(results[index]));
  } catch (error) {
    // After an outage nobody knows whether it was committed. Anything else was rolled back.
    if (isOutage(error) && !isLockTimeout(error)) members.forEach(({ reject }) => reject(error));
    else members.forEach(runAlone);
  }
}

/** Locks keep only transactions apart, so a rival for a person or a space goes by itself. */
function takeGroup(line) {
  const group = [];
  for (const member of line.splice(0, LARGEST_GROUP)) {
    const isRival = (other) =>
      other.personId === member.personId || other.spaceId === member.spaceId;
    if (group.some(isRival)) runAlone(member);
    else group.push(member);
  }
  return group;
}

async function serveLine(lines, orgId) {
  const line = lines.get(orgId);
  while (line.length > 0) {
    await Promise.race([runGroup(takeGroup(line)), setTimeout(LONGEST_WAIT_MS)]);
  }
  lines.delete(orgId);
}

const linesByDatabase = new WeakMap();

/**
 * A `change` that locks one person and one space. If any in its group is refused, each of them is
 * run again by itself, so a caller's answer is always one that they could have had alone.
 */
export function sharedChange(ctx, { personId, spaceId }, work) {
  const { db, orgId } = ctx;
  const lines = linesByDatabase.get(db) ?? linesByDatabase.set(db, new Map()).get(db);
  return new Promise((resolve, reject) => {
    const member = { ctx, personId, spaceId, work, resolve, reject };
    if (lines.has(orgId)) lines.get(orgId).push(member);
    else serveLine(lines.set(orgId, [member]), orgId);
  });
}
