import { useEffect, useState } from 'react';
import { useServices } from './AppContext';

/** The present moment, drawn anew at the given interval. */
export function useNow(everyMs: number) {
  const { now } = useServices();
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now();
}
