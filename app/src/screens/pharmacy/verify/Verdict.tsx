import type { Verification } from '@furasira/contract/routes/consultations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PRESCRIPTION_LOOKS } from '../../../components/consultations/PrescriptionBody';
import { useNow } from '../../../hooks/useNow';
import { formatDayAndTime } from '../../../i18n/format';
import { ScanResult } from '../ScanResult';

export function Verdict({ status, statusAt, usedHere }: Verification): ReactNode {
  const { t } = useTranslation();
  const when = formatDayAndTime(statusAt, useNow());
  const advice = {
    valid: t('consultations.verifiedValid'),
    used: t(usedHere ? 'consultations.verifiedUsedHere' : 'consultations.verifiedUsedElsewhere', { when }),
    revoked: t('consultations.verifiedRevoked', { when }),
  }[status];

  return (
    <ScanResult
      {...PRESCRIPTION_LOOKS[status]}
      title={t(`consultations.prescription_${status}`)}
      advice={advice}
    />
  );
}
