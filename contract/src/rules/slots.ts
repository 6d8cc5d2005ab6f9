import { DAY, dayOf, MINUTE, shift } from './time';

export const PRACTITIONER_ROLES = ['doctor', 'provider'] as const;
export type PractitionerRole = (typeof PRACTITIONER_ROLES)[number];

export const SPECIALTIES_BY_ROLE = {
  doctor: [
    'general',
    'paediatrics',
    'gynaecology',
    'cardiology',
    'dermatology',
    'diabetology',
    'ophthalmology',
    'dentistry',
  ],
  provider: ['physiotherapy', 'massage', 'nutrition', 'home_nursing', 'midwifery'],
} as const;
export const SPECIALTIES = [...SPECIALTIES_BY_ROLE.doctor, ...SPECIALTIES_BY_ROLE.provider] as const;
export type Specialty = (typeof SPECIALTIES)[number];

export const MODES_BY_ROLE = { doctor: ['video', 'in_person'], provider: ['wellness'] } as const;
export const SLOT_MODES = [...MODES_BY_ROLE.doctor, ...MODES_BY_ROLE.provider] as const;
export type SlotMode = (typeof SLOT_MODES)[number];

export const SLOT_MINUTES = [15, 20, 30, 45, 60];
export const PATTERN_LIMITS = { weeks: 12, periods: 3 } as const;

export interface WeeklyPattern {
  /** Counted from Sunday, as `getUTCDay` does. */
  weekdays: number[];
  /** In minutes after Bamako midnight. */
  periods: { from: number; to: number }[];
  slotMinutes: number;
  weeks: number;
}

/** The times that a pattern gives from now on. What is left of a period, too short for a slot, stays unused. */
export function timesOf(
  { weekdays, periods, slotMinutes, weeks }: WeeklyPattern,
  now: Date,
): { startsAt: Date; endsAt: Date }[] {
  const minutes = periods.flatMap(({ from, to }) =>
    Array.from({ length: Math.floor((to - from) / slotMinutes) }, (_, index) => from + index * slotMinutes),
  );
  return Array.from({ length: weeks * 7 }, (_, index) => shift(dayOf(now), index * DAY))
    .filter((midnight) => weekdays.includes(midnight.getUTCDay()))
    .flatMap((midnight) => minutes.map((minute) => shift(midnight, minute * MINUTE)))
    .filter((startsAt) => startsAt > now)
    .map((startsAt) => ({ startsAt, endsAt: shift(startsAt, slotMinutes * MINUTE) }));
}
