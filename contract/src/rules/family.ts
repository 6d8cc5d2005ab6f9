import { ADULT_AGE } from './time';

export const RELATIONS = ['child', 'parent', 'spouse', 'other'] as const;
export type Relation = (typeof RELATIONS)[number];

export const MAX_RELATIVES = 30;
export const INVITE_CODE_LENGTH = 10;
export const GUARDIAN_NOTICE_DAYS = 30;

/** Bamako midnight on the 18th birthday. A 29 February rolls over to 1 March. */
export function comingOfAge(birthDate: string): Date {
  const birthday = new Date(birthDate);
  birthday.setUTCFullYear(birthday.getUTCFullYear() + ADULT_AGE);
  return birthday;
}
