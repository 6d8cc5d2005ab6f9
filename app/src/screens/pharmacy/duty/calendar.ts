import type { ResponseOf } from '@furasira/contract/api';
import { sevenDaysFrom, type ShiftPart } from '@furasira/contract/rules/duty';
import { DAY, dayOf, shift } from '@furasira/contract/rules/time';
import type { IconName } from '../../../components';

export const SHIFT_ICONS: Record<ShiftPart, IconName> = { day: 'sunny', night: 'moon' };

export interface CalendarDay {
  day: string;
  parts: ShiftPart[];
  holiday: string | undefined;
}

export function monthStart(now: Date, monthsAhead: number): Date {
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + monthsAhead));
}

/** The Monday on which the month's first week starts. */
export function firstMonday(month: Date): string {
  return dayOf(shift(month, -((month.getUTCDay() + 6) % 7) * DAY));
}

export function weeksOf(
  month: Date,
  { shifts, holidays }: ResponseOf<'GET /pharmacy/duty'>,
): CalendarDay[][] {
  const weeks = [];
  for (
    let monday = new Date(firstMonday(month));
    monday < monthStart(month, 1);
    monday = shift(monday, 7 * DAY)
  ) {
    weeks.push(
      sevenDaysFrom(dayOf(monday)).map((day) => ({
        day,
        parts: shifts.filter((taken) => taken.day === day).map(({ part }) => part),
        holiday: holidays.find((holiday) => holiday.day === day)?.name,
      })),
    );
  }
  return weeks;
}
