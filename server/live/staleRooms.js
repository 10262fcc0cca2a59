import { loggable } from '../db/errors.js';
import { relay } from '../db/relay.js';

const GATHER_MS = 100;
const RETRY_MS = 1000;

/** Gathers what committed changes made stale, and relays it in one statement for all of them. */
export function gatherStaleRooms({ db, logger }) {
  const gathered = new Set();
  let timer;
  let stopped = false;

  function add(rooms, wait = GATHER_MS) {
    for (const room of rooms) gathered.add(room);
    if (!stopped) timer ??= setTimeout(flush, wait);
  }

  async function flush() {
    clearTimeout(timer);
    timer = undefined;
    const rooms = [...gathered];
    gathered.clear();
    if (rooms.length === 0) return;
    const messages = rooms.map((room) => ({ type: 'stale', room }));
    await relay(db, messages).catch((error) => {
      logger.warn({ error: loggable(error) }, 'could not relay live updates');
      add(rooms, RETRY_MS);
    });
  }

  return {
    add,
    stop() {
      stopped = true;
      return flush();
    },
  };
}
