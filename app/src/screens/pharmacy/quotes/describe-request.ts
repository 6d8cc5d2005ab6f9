import type { ReceivedRequest } from '@furasira/contract/routes/prescriptions';
import { ADULT_AGE } from '@furasira/contract/rules/time';
import { i18n } from '../../../i18n';
import { formatAgo, formatKm, joinFacts } from '../../../i18n/format';

/** "Adulte, 57 ans" */
export function describePatient({ age }: ReceivedRequest): string {
  if (age === 0) return i18n.t('prescriptions.infant');
  return i18n.t(age < ADULT_AGE ? 'prescriptions.child' : 'prescriptions.adult', {
    age: i18n.t('common.years', { count: age }),
  });
}

/** "Badalabougou · 1,2 km · il y a 2 min" */
export function describeOrigin({ district, distanceKm, receivedAt }: ReceivedRequest, now: Date): string {
  return joinFacts(district, formatKm(distanceKm), formatAgo(receivedAt, now));
}
