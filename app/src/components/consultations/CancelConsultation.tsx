import type { Consultation } from '@furasira/contract/routes/consultations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConsultationStep } from '../../services/consultations';
import { Button, ConfirmSheet } from '../index';

/** Offered to either side until the consultation begins. */
export function CancelConsultation({
  consultation: { id, status },
}: {
  consultation: Consultation;
}): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const cancel = useConsultationStep('cancel');
  const possible = status === 'booked' || status === 'waiting';

  return (
    <>
      {possible && (
        <Button
          look="link"
          icon="close-circle-outline"
          label={t('consultations.cancel')}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmSheet
        open={asking && possible}
        onClose={() => setAsking(false)}
        title={t('consultations.cancelQuestion')}
        text={t('consultations.cancelText')}
        confirm={{
          look: 'danger',
          icon: 'close-circle',
          label: t('consultations.cancelConfirm'),
          busy: cancel.isPending,
          onPress: () => cancel.mutate({ params: { id } }),
        }}
      />
    </>
  );
}
