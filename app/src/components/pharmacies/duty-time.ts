import { dayOf, type Moment } from '@furasira/contract/rules/time';
import { i18n } from '../../i18n';
import { formatDay, formatTime } from '../../i18n/format';

/** For the middle of a sentence: "20:00" today, else "08:00 demain" or "08:00 samedi 17 avril". */
export function formatDutyTime(moment: Moment, now: Date): string {
  if (dayOf(moment) === dayOf(now)) return formatTime(moment);
  const day = formatDay(moment, now);
  const isProperName = i18n.language === 'en' && /\d/.test(day);
  return `${formatTime(moment)} ${isProperName ? day : day.toLowerCase()}`;
}
