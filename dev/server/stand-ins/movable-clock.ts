import { MINUTE } from '@furasira/contract/rules/time';
import type { Clock } from '@furasira/server/platform/clock';

export interface MovableClock extends Clock {
  advance: (minutes: number) => void;
}

/** Ticks like a real clock from `start`, and can be pushed forward. */
export function createMovableClock(start: Date = new Date()): MovableClock {
  let offset = start.getTime() - Date.now();
  return {
    now: () => new Date(Date.now() + offset),
    advance(minutes) {
      offset += minutes * MINUTE;
    },
  };
}
