import { HOUR, MINUTE } from './time';

export const POSITION_EVERY_MS = 10_000;
export const POSITIONS_PER_BURST = 60;

/** Without a newer position for this long, the courier is "last seen". */
export const POSITION_STALE_MS = 2 * MINUTE;

/** A shift with no run for this long was forgotten, and ends by itself. */
export const IDLE_SHIFT_MS = 12 * HOUR;

/** A courier who has not reached the pharmacy in this time, to collect a parcel or to return it, is not waited for. */
export const TRIP_TO_PHARMACY_MS = 2 * HOUR;

/** Couriers are offered the parcels of the pharmacies this near to where their shift started. */
export const COURIER_REACH_KM = 30;
