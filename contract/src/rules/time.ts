// Bamako keeps UTC all year, so its calendar is the UTC calendar whatever the device's zone.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const ADULT_AGE = 18;
const OLDEST_AGE = 120;

export type Moment = Date | string;

export function shift(moment: Moment, milliseconds: number): Date {
  return new Date(new Date(moment).getTime() + milliseconds);
}

/** The Bamako day, as YYYY-MM-DD. */
export function dayOf(moment: Moment): string {
  return new Date(moment).toISOString().slice(0, 10);
}

/** Someone born on 29 February gains a year on 1 March when the year has no such day. */
export function ageAt(birthDate: string, now: Date): number {
  const today = dayOf(now);
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export function isMinorAt(birthDate: string, now: Date): boolean {
  return ageAt(birthDate, now) < ADULT_AGE;
}

export function isPlausibleBirthDate(birthDate: string, now: Date): boolean {
  const age = ageAt(birthDate, now);
  return age >= 0 && age <= OLDEST_AGE;
}
