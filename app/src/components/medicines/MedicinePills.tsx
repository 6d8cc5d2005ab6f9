import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, Row } from '../index';

export function ReviewedPill(): ReactNode {
  const { t } = useTranslation();
  return <Pill tone="good" icon="shield-checkmark" label={t('catalogue.reviewed')} />;
}

export function PrescriptionOnlyPill(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Pill tone="violet" icon="document-text" label={t('catalogue.prescriptionOnly')} />
    </Row>
  );
}
