import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { useCancelRequest } from '../../../services/prescriptions';

export function CancelRequest({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const cancel = useCancelRequest();
  return (
    <ConfirmButton
      icon="close-circle-outline"
      label={t('prescriptions.cancelRequest')}
      question={t('prescriptions.cancelTitle')}
      consequence={t('prescriptions.cancelText')}
      yes={{ label: t('prescriptions.cancelConfirm') }}
      busy={cancel.isPending}
      onConfirm={(onSettled) => cancel.mutate({ params: { id } }, { onSettled })}
    />
  );
}
