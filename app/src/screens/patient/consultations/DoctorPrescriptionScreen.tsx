import type { DoctorPrescription } from '@furasira/contract/routes/consultations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Detail, Hero, Notice, PendingScreen, Screen } from '../../../components';
import { CodeDigits } from '../../../components/codes/CodeDigits';
import { QrCode } from '../../../components/codes/QrCode';
import {
  PRESCRIPTION_LOOKS,
  PrescriptionBody,
  PrescriptionPill,
} from '../../../components/consultations/PrescriptionBody';
import { doctorName } from '../../../components/slots/doctor-name';
import type { ScreenProps } from '../../../hooks/navigation';
import { useMarkSeen } from '../../../hooks/useMarkSeen';
import { useNow } from '../../../hooks/useNow';
import { i18n } from '../../../i18n';
import { formatDate, formatDayAndTime, joinFacts, spellOut } from '../../../i18n/format';
import { useDoctorPrescription } from '../../../services/consultations';
import { AskQuotesButton } from './AskQuotesButton';

function whyUnusable({ status, statusAt, replacementId }: DoctorPrescription, now: Date): string | undefined {
  if (status === 'valid') return undefined;
  if (status === 'revoked') return i18n.t('consultations.text_revoked');
  return replacementId
    ? i18n.t('consultations.replaced')
    : i18n.t('consultations.usedOn', { when: formatDayAndTime(statusAt, now) });
}

export function DoctorPrescriptionScreen({
  route: { params },
  navigation,
}: ScreenProps<'DoctorPrescription'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const query = useDoctorPrescription(params.prescriptionId);
  useMarkSeen(params.prescriptionId);
  const title = t('consultations.prescriptionTitle');
  if (!query.data) return <PendingScreen title={title} query={query} />;

  const prescription = query.data;
  const { id, status, verifyCode, replacementId, patient } = prescription;
  const unusable = whyUnusable(prescription, now);
  const dock = replacementId ? (
    <Button
      icon="document-text"
      label={t('consultations.seeReplacement')}
      onPress={() => navigation.setParams({ prescriptionId: replacementId })}
    />
  ) : (
    !unusable && <AskQuotesButton prescriptionId={id} />
  );

  return (
    <Screen
      title={title}
      spoken={unusable ?? t('consultations.prescriptionSpoken', { code: spellOut(verifyCode) })}
      savedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      dock={dock}
    >
      <Hero
        overline={formatDate(prescription.issuedAt)}
        title={doctorName(prescription.doctorName)}
        subtitle={joinFacts(patient.name, t('common.years', { count: patient.age }))}
      />
      {unusable ? (
        <Notice {...PRESCRIPTION_LOOKS[status]} text={unusable} />
      ) : (
        <Card>
          <QrCode value={verifyCode} size={132} />
          <CodeDigits code={verifyCode} />
          <Detail centered>{t('consultations.showCode')}</Detail>
        </Card>
      )}
      <PrescriptionBody {...prescription} badge={<PrescriptionPill status={status} />} />
    </Screen>
  );
}
