import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { onClockSync, serverNow } from '../api/serverClock';

/** The server's time, which moves on by itself so that a button can appear when it falls due. */
export function useNow(everyMs = 10_000) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    // Timers stand still in the background, for days at a time.
    const stops = [onClockSync(tick), focusManager.subscribe(tick)];
    return () => {
      clearInterval(timer);
      for (const stop of stops) stop();
    };
  }, [everyMs]);
  return now;
}
