import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../components';

/** Why the patient booked, in their own words. */
export function ReasonCard({ reason }: { reason: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="overline">{t('consultations.reason')}</Text>
      <Text variant={reason ? 'strong' : 'body'}>{reason || t('consultations.noReason')}</Text>
    </Card>
  );
}
