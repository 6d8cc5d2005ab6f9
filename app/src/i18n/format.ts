import { DAY, dayOf, HOUR, MINUTE, shift, type Moment } from '@furasira/contract/rules/time';
import { i18n } from './index';

// No-break spaces keep a figure and its unit on one line.
const SPACE = '\u00a0';

export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, SPACE);
}

export function formatFrancs(amountXof: number): string {
  return `${formatNumber(amountXof)}${SPACE}F`;
}

export function formatKm(distanceKm: number): string {
  const figure = distanceKm.toFixed(distanceKm < 100 ? 1 : 0);
  return `${i18n.language === 'en' ? figure : figure.replace('.', ',')}${SPACE}km`;
}

/** A Malian number in pairs, without its country code. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+223(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1 $2 $3 $4');
}

/** A code for the voice, digit by digit. */
export function spellOut(code: string): string {
  return code.split('').join(', ');
}

export function pharmacyName({ name, number }: { name?: string | undefined; number: number }): string {
  return name ?? i18n.t('common.numberedPharmacy', { number });
}

// Every date below is in Bamako time, whatever the phone's zone.

export function formatTime(moment: Moment): string {
  return new Date(moment).toISOString().slice(11, 16);
}

/** `weekday` counts from Sunday, as `getUTCDay` does. */
export function weekdayName(weekday: number): string {
  return i18n.t('common.weekdays').split(' ')[weekday] ?? '';
}

export function monthName(moment: Moment): string {
  return i18n.t('common.months').split(' ')[new Date(moment).getUTCMonth()] ?? '';
}

/** "12 juin 1969" */
export function formatDate(moment: Moment): string {
  const date = new Date(moment);
  return i18n.t('common.fullDate', {
    day: date.getUTCDate(),
    month: monthName(date),
    year: date.getUTCFullYear(),
  });
}

/** "Aujourd'hui", "Demain" or "Jeudi 15 avril" */
export function formatDay(moment: Moment, now: Date): string {
  const date = new Date(moment);
  if (dayOf(date) === dayOf(now)) return i18n.t('common.today');
  if (dayOf(date) === dayOf(shift(now, DAY))) return i18n.t('common.tomorrow');
  if (dayOf(date) === dayOf(shift(now, -DAY))) return i18n.t('common.yesterday');
  if (date.getUTCFullYear() !== now.getUTCFullYear()) return formatDate(date);
  const text = i18n.t('common.nearDate', {
    weekday: weekdayName(date.getUTCDay()),
    day: date.getUTCDate(),
    month: monthName(date),
  });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatDayAndTime(moment: Moment, now: Date): string {
  return `${formatDay(moment, now)}, ${formatTime(moment)}`;
}

/** "12 min", "23 h" or "3 jours" */
export function formatDuration(milliseconds: number): string {
  if (milliseconds < HOUR)
    return i18n.t('common.minutes', { count: Math.max(1, Math.floor(milliseconds / MINUTE)) });
  if (milliseconds < 2 * DAY) return i18n.t('common.hours', { count: Math.floor(milliseconds / HOUR) });
  return i18n.t('common.days', { count: Math.floor(milliseconds / DAY) });
}

export function formatAgo(moment: Moment, now: Date): string {
  const elapsed = now.getTime() - new Date(moment).getTime();
  return elapsed < MINUTE
    ? i18n.t('common.justNow')
    : i18n.t('common.ago', { duration: formatDuration(elapsed) });
}

/** "Badalabougou · 1,2 km", leaving out the parts that are absent. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
