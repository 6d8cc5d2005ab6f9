import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Pending } from '../../components';
import { PrescriptionBody, PrescriptionPill } from '../../components/consultations/PrescriptionBody';
import { useDoctorPrescription, useRevokePrescription } from '../../services/consultations';

export function IssuedPrescription({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const prescription = useDoctorPrescription(id);
  const revoke = useRevokePrescription();
  const [asking, setAsking] = useState(false);
  if (!prescription.data) return <Pending query={prescription} />;

  const { status } = prescription.data;
  return (
    <>
      <PrescriptionBody {...prescription.data} badge={<PrescriptionPill status={status} />} />
      {status === 'valid' && (
        <Button
          look="dangerSoft"
          icon="ban"
          label={t('consultations.revoke')}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmSheet
        open={asking && status === 'valid'}
        onClose={() => setAsking(false)}
        title={t('consultations.revokeQuestion')}
        text={t('consultations.revokeText')}
        confirm={{
          look: 'danger',
          icon: 'ban',
          label: t('consultations.revokeConfirm'),
          busy: revoke.isPending,
          onPress: () => revoke.mutate({ params: { id } }),
        }}
      />
    </>
  );
}
