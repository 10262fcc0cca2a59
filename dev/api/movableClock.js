export function createMovableClock() {
  let read = Date.now;
  return {
    now: () => new Date(read()),
    /** Runs on from `instant`; null goes back to the real time. */
    moveTo(instant) {
      const offset = instant === null ? 0 : new Date(instant) - Date.now();
      read = () => Date.now() + offset;
    },
    stopAt(instant) {
      read = () => new Date(instant).getTime();
    },
  };
}
