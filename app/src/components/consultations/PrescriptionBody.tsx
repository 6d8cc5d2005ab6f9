import type { PrescribedLine } from '@furasira/contract/routes/catalogue';
import type { PrescriptionContent } from '@furasira/contract/routes/consultations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Pill, RowsCard, SectionLabel, Text, WithSpeaker, type PillProps } from '../index';

export const PRESCRIPTION_LOOKS: Record<PrescriptionContent['status'], Omit<PillProps, 'label'>> = {
  valid: { tone: 'good', icon: 'shield-checkmark' },
  used: { tone: 'waiting', icon: 'hand-left' },
  revoked: { tone: 'bad', icon: 'ban' },
};

export function PrescriptionPill({ status }: Pick<PrescriptionContent, 'status'>): ReactNode {
  const { t } = useTranslation();
  return <Pill {...PRESCRIPTION_LOOKS[status]} label={t(`consultations.prescription_${status}`)} />;
}

export function PrescribedRow({ line, onPress }: { line: PrescribedLine; onPress?: () => void }): ReactNode {
  return (
    <ListRow
      icon="medical"
      title={line.name}
      subtitle={line.dose}
      trailing={<Text variant="heading">× {line.qty}</Text>}
      onPress={onPress}
    />
  );
}

/** What the doctor wrote, as the patient, the doctor and the pharmacy all see it. */
export function PrescriptionBody({
  lines,
  advice,
  badge,
}: Pick<PrescriptionContent, 'lines' | 'advice'> & { badge?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel text={t('consultations.medicineCount', { count: lines.length })}>{badge}</SectionLabel>
      <RowsCard>
        {lines.map((line, index) => (
          <PrescribedRow key={index} line={line} />
        ))}
      </RowsCard>
      {advice ? (
        <>
          <SectionLabel text={t('consultations.advice')} />
          <Card>
            <WithSpeaker label={t('consultations.advice')} spoken={advice}>
              <Text>{advice}</Text>
            </WithSpeaker>
          </Card>
        </>
      ) : null}
    </>
  );
}
