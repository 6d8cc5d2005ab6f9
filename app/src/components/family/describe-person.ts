import { ageAt, DAY } from '@furasira/contract/rules/time';
import type { Patient } from '../../context/active-patient';
import { i18n } from '../../i18n';
import { joinFacts } from '../../i18n/format';

const MEAN_MONTH_DAYS = 30.4;

/** A baby's age is told in days, then in months until the second birthday. */
function formatAge(birthDate: string, now: Date): string {
  const years = ageAt(birthDate, now);
  if (years >= 2) return i18n.t('common.years', { count: years });
  const days = Math.floor((now.getTime() - Date.parse(birthDate)) / DAY);
  const months = Math.floor(days / MEAN_MONTH_DAYS);
  return months > 0 ? i18n.t('family.months', { count: months }) : i18n.t('common.days', { count: days });
}

/** "Enfant · 4 mois" */
export function describePerson(
  { relation, birthDate }: Pick<Patient, 'relation' | 'birthDate'>,
  now: Date,
): string {
  return joinFacts(i18n.t(`family.relation_${relation}`), formatAge(birthDate, now));
}
