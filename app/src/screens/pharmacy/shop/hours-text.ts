import { HOLIDAY, MINUTES_A_DAY, type DayHours } from '@furasira/contract/rules/opening-hours';
import { MINUTE } from '@furasira/contract/rules/time';
import { i18n } from '../../../i18n';
import { formatTime, weekdayName } from '../../../i18n/format';

export const formatMinutes = (minutes: number): string => formatTime(new Date(minutes * MINUTE));

export const OPENINGS = ['closed', 'hours', 'allDay'] as const;

export function openingOf(hours: DayHours | undefined): (typeof OPENINGS)[number] {
  if (!hours) return 'closed';
  return hours.opens === 0 && hours.closes === MINUTES_A_DAY ? 'allDay' : 'hours';
}

export function formatHours(hours: DayHours | undefined): string {
  const opening = openingOf(hours);
  return hours && opening === 'hours'
    ? `${formatMinutes(hours.opens)}\u00a0–\u00a0${formatMinutes(hours.closes)}`
    : i18n.t(`pharmacies.opening_${opening}`);
}

export function scheduleDayName(weekday: number): string {
  if (weekday === HOLIDAY) return i18n.t('pharmacies.holidays');
  return weekdayName(weekday).replace(/^./, (initial) => initial.toUpperCase());
}
