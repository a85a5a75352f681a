import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** The value once typing has paused, so that not every key makes a call. */
export function useDebounced<Value>(value: Value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
