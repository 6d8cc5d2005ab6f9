import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '../../components';
import { PrescriptionBody, PrescriptionPill } from '../../components/consultations/PrescriptionBody';
import { ConfirmButton } from '../../components/forms/ConfirmButton';
import { useDoctorPrescription, useRevokePrescription } from '../../services/consultations';

export function IssuedPrescription({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const prescription = useDoctorPrescription(id);
  const revoke = useRevokePrescription();
  if (!prescription.data) return <Pending query={prescription} />;

  const { status } = prescription.data;
  return (
    <>
      <PrescriptionBody {...prescription.data} badge={<PrescriptionPill status={status} />} />
      {status === 'valid' && (
        <ConfirmButton
          icon="ban"
          label={t('consultations.revoke')}
          question={t('consultations.revokeQuestion')}
          consequence={t('consultations.revokeText')}
          yes={{ label: t('consultations.revokeConfirm') }}
          busy={revoke.isPending}
          onConfirm={(onSuccess) => revoke.mutate({ params: { id } }, { onSuccess })}
        />
      )}
    </>
  );
}
