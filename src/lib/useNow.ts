import { useEffect, useState } from 'react';
import { watchForeground } from './foreground';

/** The time, read again every `intervalMs` and whenever the app comes back to the front. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, intervalMs);
    const stopWatching = watchForeground(tick);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [intervalMs]);
  return now;
}
