const REST_MS = 400;
const BUSY_FOR_MS = 10_000;
// A process invites 100 refetches a second, or twice that while changes keep coming.
export const MS_PER_REFETCH = 10;
// A crowd would keep that up all through a rush, and slow the bookings. It gets less.
const CROWD = { watchers: 50, msPerRefetch: 15 };

/**
 * Keeps a rush of changes from becoming a rush of refetches. A room is told at once, and then at
 * most once per rest. `tell(room, spreadMs)` gives the time over which its watchers should spread
 * their refetches. Busy rooms share the rate equally, so a small one does not wait for a crowd.
 */
export function paceRooms({ watchersOf, tell }) {
  const resting = new Set();
  const staleAgain = new Set();
  const busy = new Map();

  function spreadFor(watchers) {
    let refetches = 0;
    for (const room of busy.keys()) refetches += Math.min(watchersOf(room), watchers);
    return refetches * (watchers > CROWD.watchers ? CROWD.msPerRefetch : MS_PER_REFETCH);
  }

  return function wentStale(room) {
    if (resting.has(room)) return void staleAgain.add(room);
    const watchers = watchersOf(room);
    if (watchers === 0) return;
    clearTimeout(busy.get(room));
    busy.set(room, setTimeout(() => busy.delete(room), BUSY_FOR_MS).unref());
    tell(room, spreadFor(watchers));
    resting.add(room);
    setTimeout(() => {
      resting.delete(room);
      if (staleAgain.delete(room)) wentStale(room);
    }, REST_MS).unref();
  };
}
