import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** The value once it has stopped changing, so that not every key makes a call. */
export function useDebounced<Value>(value: Value, pauseMs = TYPING_PAUSE_MS) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
