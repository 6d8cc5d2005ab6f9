import { useEffect, useMemo, useState } from 'react';
import { useClockOffset } from '../services/server-clock';

/** The server's time, refreshed as it passes. */
export function useNow(refreshMs: number = 20_000): Date {
  const offset = useClockOffset();
  const [phoneTime, setPhoneTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), refreshMs);
    return () => clearInterval(timer);
  }, [refreshMs]);
  return useMemo(() => new Date(phoneTime + offset), [phoneTime, offset]);
}
