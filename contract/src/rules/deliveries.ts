import { HOUR, MINUTE } from './time';

export const POSITION_EVERY_MS = 10_000;
export const POSITIONS_PER_BURST = 60;

/** Without a newer position for this long, the courier is "last seen". */
export const POSITION_STALE_MS = 2 * MINUTE;

/** A shift with no run for this long was forgotten, and ends by itself. */
export const IDLE_SHIFT_MS = 12 * HOUR;
