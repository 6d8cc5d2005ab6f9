export const MINUTES_A_DAY = 1440;

/** The "weekday" whose hours apply on a public holiday. */
export const HOLIDAY = 7;

/** Monday first, numbered as `getUTCDay` does. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
export const WORKING_DAYS: readonly number[] = WEEKDAYS.slice(0, 5);
export const SCHEDULE_DAYS = [...WEEKDAYS, HOLIDAY] as const;

/** Minutes from midnight. A closing time past `MINUTES_A_DAY` falls on the next morning. */
export interface DayHours {
  weekday: number;
  opens: number;
  closes: number;
}

export const USUAL_HOURS = { opens: 8 * 60, closes: 20 * 60 };

export const ALWAYS_OPEN: DayHours[] = SCHEDULE_DAYS.map((weekday) => ({
  weekday,
  opens: 0,
  closes: MINUTES_A_DAY,
}));

/** Minutes from midnight for "8", "8h30", "08:30" or, from a keypad, "830". */
export function parseTimeOfDay(typed: string): number | undefined {
  const [, hours, minutes = '0'] = /^(\d\d?)[h:.,]?([0-5]\d)?$/i.exec(typed.replace(/\s/g, '')) ?? [];
  const time = Number(hours) * 60 + Number(minutes);
  return time <= MINUTES_A_DAY ? time % MINUTES_A_DAY : undefined;
}
