import { create } from 'zustand';

// Smaller differences are the network's delay, not a wrong clock.
const TOLERANCE_MS = 5000;

export const useClockOffset = create<number>(() => 0);

export function followServerClock(serverTime: number): void {
  const offset = serverTime - Date.now();
  if (Math.abs(offset - useClockOffset.getState()) > TOLERANCE_MS) useClockOffset.setState(offset, true);
}

/** The server's time. A cheap phone's own clock is often hours off. */
export function serverNow(): Date {
  return new Date(Date.now() + useClockOffset.getState());
}
