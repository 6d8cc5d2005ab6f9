import type { Visit } from '@furasira/contract/routes/wellness';
import { visitCanMove } from '@furasira/contract/rules/visits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelVisit } from '../../services/wellness';
import { ConfirmButton } from '../forms/ConfirmButton';

/** Offered to either side until the care is done. */
export function CancelVisit({ visit: { id, status } }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const cancel = useCancelVisit();
  if (!visitCanMove(status, 'cancelled')) return null;

  return (
    <ConfirmButton
      icon="close-circle-outline"
      label={t('wellness.cancel')}
      question={t('wellness.cancelQuestion')}
      consequence={t('wellness.cancelText')}
      yes={{ label: t('wellness.cancelYes') }}
      busy={cancel.isPending}
      onConfirm={(onSuccess) => cancel.mutate({ params: { id } }, { onSuccess })}
    />
  );
}
