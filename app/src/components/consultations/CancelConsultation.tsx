import type { Consultation } from '@furasira/contract/routes/consultations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConsultationStep } from '../../services/consultations';
import { ConfirmButton } from '../forms/ConfirmButton';

/** Offered to either side until the consultation begins. */
export function CancelConsultation({ consultation }: { consultation: Consultation }): ReactNode {
  const { t } = useTranslation();
  const cancel = useConsultationStep('cancel');
  const { id, status } = consultation;
  if (status !== 'booked' && status !== 'waiting') return null;

  return (
    <ConfirmButton
      icon="close-circle-outline"
      label={t('consultations.cancel')}
      question={t('consultations.cancelQuestion')}
      consequence={t('consultations.cancelText')}
      yes={{ label: t('consultations.cancelConfirm') }}
      busy={cancel.isPending}
      onConfirm={(onSuccess) => cancel.mutate({ params: { id } }, { onSuccess })}
    />
  );
}
