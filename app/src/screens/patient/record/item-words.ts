import type { RecordItem } from '@furasira/contract/routes/records';
import { vaccineOf, type VaccineVisit } from '@furasira/contract/rules/vaccines';
import { i18n } from '../../../i18n';

export function titleOf({ type, title, vaccineName }: RecordItem): string {
  return title ?? vaccineName ?? i18n.t(`records.one_${type}`);
}

/** The diseases that a vaccine of the national schedule prevents. */
export function protectionOf(doseName: string): string | undefined {
  const vaccine = vaccineOf(doseName);
  return vaccine && i18n.t(`records.against_${vaccine}`);
}

export function summaryOf({ vaccineName, lines }: RecordItem): string | undefined {
  return vaccineName ? protectionOf(vaccineName) : lines.map(({ name }) => name).join(', ');
}

export function ageOfVisit({ weeks, months }: VaccineVisit): string {
  if (months) return i18n.t('family.months', { count: months });
  return weeks ? i18n.t('records.weeks', { count: weeks }) : i18n.t('records.atBirth');
}
