export const MINUTES_A_DAY = 1440;

/** The "weekday" whose hours apply on a public holiday. */
export const HOLIDAY = 7;

/** Monday first, numbered as `getUTCDay` does. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
export const SCHEDULE_DAYS = [...WEEKDAYS, HOLIDAY] as const;

/** Minutes from midnight. A closing time past `MINUTES_A_DAY` falls on the next morning. */
export interface DayHours {
  weekday: number;
  opens: number;
  closes: number;
}

export const ALWAYS_OPEN: DayHours[] = SCHEDULE_DAYS.map((weekday) => ({
  weekday,
  opens: 0,
  closes: MINUTES_A_DAY,
}));
