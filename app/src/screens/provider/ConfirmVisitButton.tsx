import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useConfirmVisit } from '../../services/wellness';

export function ConfirmVisitButton({ id, compact }: { id: string; compact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirmVisit();
  return (
    <Button
      compact={compact}
      icon="checkmark-circle"
      label={t('wellness.confirm')}
      busy={confirm.isPending}
      onPress={() => confirm.mutate({ params: { id } })}
    />
  );
}
