import { useEffect, useState } from 'react';
import { onClockSync, serverNow } from '../api/serverClock';

/** The server's time, which moves on by itself so that a button can appear when it falls due. */
export function useNow(everyMs = 10_000) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    const stopListening = onClockSync(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [everyMs]);
  return now;
}
