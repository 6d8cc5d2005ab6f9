import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../index';

export function ReviewedPill(): ReactNode {
  const { t } = useTranslation();
  return <Pill tone="good" icon="shield-checkmark" label={t('catalogue.reviewed')} />;
}

export function SalePill({ prescriptionOnly }: { prescriptionOnly: boolean }): ReactNode {
  const { t } = useTranslation();
  return prescriptionOnly ? (
    <Pill tone="violet" icon="document-text" label={t('catalogue.prescriptionOnly')} />
  ) : (
    <Pill tone="good" icon="checkmark-circle" label={t('catalogue.noPrescription')} />
  );
}
