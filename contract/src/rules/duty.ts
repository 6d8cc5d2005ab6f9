import { DAY, dayOf, HOUR, shift } from './time';

export const SHIFT_LENGTH = 12 * HOUR;
const DAY_SHIFT_START = 8 * HOUR;

export const SHIFT_PARTS = ['day', 'night'] as const;
export type ShiftPart = (typeof SHIFT_PARTS)[number];

/** A night belongs to the day on which it starts. */
export interface DutyShift {
  day: string;
  part: ShiftPart;
}

export function startOfShift({ day, part }: DutyShift): Date {
  return shift(day, DAY_SHIFT_START + (part === 'night' ? SHIFT_LENGTH : 0));
}

export function shiftAt(now: Date): DutyShift {
  const sinceMorning = shift(now, -DAY_SHIFT_START);
  return { day: dayOf(sinceMorning), part: sinceMorning.getTime() % DAY < SHIFT_LENGTH ? 'day' : 'night' };
}

export function isOver(dutyShift: DutyShift, now: Date): boolean {
  return shift(startOfShift(dutyShift), SHIFT_LENGTH) <= now;
}

export function sevenDaysFrom(firstDay: string): string[] {
  return Array.from({ length: 7 }, (_, index) => dayOf(shift(firstDay, index * DAY)));
}

export function isWeekend(day: string): boolean {
  return [6, 0].includes(new Date(day).getUTCDay());
}

/** A week's turn: its seven nights, and the daytime of its weekend and public holidays. */
export function dutyWeek(firstDay: string, holidays: readonly string[]): DutyShift[] {
  return sevenDaysFrom(firstDay)
    .flatMap((day) => SHIFT_PARTS.map((part) => ({ day, part })))
    .filter(({ day, part }) => part === 'night' || isWeekend(day) || holidays.includes(day));
}
