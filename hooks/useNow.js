import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { clockOffset, onClockSync, serverNow } from '../api/serverClock';

/** The server's time, which moves on by itself so that a button can appear when it falls due. */
export function useNow(everyMs = 10_000) {
  const [now, setNow] = useState(serverNow);
  const [firstOffset] = useState(clockOffset);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    // The clock may have been set between the first drawing and now.
    if (clockOffset() !== firstOffset) tick();
    const timer = setInterval(tick, everyMs);
    // Timers stand still in the background, for days at a time.
    const stops = [onClockSync(tick), focusManager.subscribe(tick)];
    return () => {
      clearInterval(timer);
      for (const stop of stops) stop();
    };
  }, [everyMs, firstOffset]);
  return now;
}
