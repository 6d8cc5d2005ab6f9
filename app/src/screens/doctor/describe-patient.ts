import type { Consultation } from '@furasira/contract/routes/consultations';
import { i18n } from '../../i18n';
import { formatDuration, joinFacts } from '../../i18n/format';

/** "57 ans · Attend depuis 4 min" */
export function describePatient({ patient, status, statusAt }: Consultation, now: Date): string {
  const duration = formatDuration(now.getTime() - new Date(statusAt).getTime());
  return joinFacts(
    i18n.t('common.years', { count: patient.age }),
    status === 'waiting' && i18n.t('consultations.waitingFor', { duration }),
  );
}
