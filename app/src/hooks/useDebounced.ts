import { useEffect, useState } from 'react';

/** The value once typing has paused, to spare a weak network. */
export function useDebounced<Value>(value: Value, delayMs: number = 200): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
