import { createNanoEvents } from 'nanoevents';

const DRIFT_MS = 2000;

let offset = 0;
let isMeasured = false;
const events = createNanoEvents();

/** The time by the server's clock. A phone's own can be minutes or days out. */
export const serverNow = () => new Date(Date.now() + offset);

export function syncClock(serverTime) {
  const measured = Date.parse(serverTime) - Date.now();
  isMeasured ||= Number.isFinite(measured);
  // Each measure includes some network delay, so following all of them would make time jitter.
  if (!(Math.abs(measured - offset) > DRIFT_MS)) return;
  offset = measured;
  events.emit('change');
}

export const clockOffset = () => offset;

/** Takes the offset from an earlier run, for as long as the server has not been heard in this one. */
export function restoreClock(storedOffset) {
  if (!isMeasured && Number.isFinite(storedOffset)) offset = storedOffset;
}

export const onClockSync = (listener) => events.on('change', listener);
