import type { PrescribedLine } from '@furasira/contract/routes/catalogue';
import { LIMITS } from '@furasira/contract/rules/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtDisc, Button, Field, ListRow, Notice, RowsCard, Screen } from '../../components';
import { PrescribedRow } from '../../components/consultations/PrescriptionBody';
import { LineSheet } from '../../components/medicines/LineSheet';
import { storedValue, useStored } from '../../context/stored-values';
import type { ScreenProps } from '../../hooks/navigation';
import { useConsultation, useIssuePrescription } from '../../services/consultations';
import { showToast } from '../../utils/toast';
import { PatientHeadline } from '../shared/PatientHeadline';

interface Draft {
  lines: PrescribedLine[];
  advice: string;
}

/** By consultation. A draft survives going back to the call, and a restart. */
const drafts = storedValue<Record<string, Draft | undefined>>('prescriptionDrafts', {});

export function IssuePrescriptionScreen({
  route: { params },
  navigation,
}: ScreenProps<'IssuePrescription'>): ReactNode {
  const { t } = useTranslation();
  const id = params.consultationId;
  const patient = useConsultation(id).data?.patient;
  const issue = useIssuePrescription();
  const { lines, advice } = useStored(drafts)[id] ?? { lines: [], advice: '' };
  const [{ open, index }, setEditing] = useState({ open: false, index: 0 });

  const keep = (draft: Draft | undefined): void => void drafts.set({ ...drafts.get(), [id]: draft });
  const replaceEditedLine = (...replacement: PrescribedLine[]): void =>
    keep({ advice, lines: [...lines.slice(0, index), ...replacement, ...lines.slice(index + 1)] });

  function leave(): void {
    showToast(t('consultations.issued'));
    navigation.goBack();
    keep(undefined);
  }

  return (
    <Screen
      title={t('consultations.prescriptionTitle')}
      pinned={patient && <PatientHeadline {...patient} />}
      dock={
        <Button
          icon="paper-plane"
          label={t('consultations.issue')}
          disabled={lines.length === 0}
          busy={issue.isPending}
          onPress={() => issue.mutate({ params: { id }, body: { lines, advice } }, { onSuccess: leave })}
        />
      }
    >
      <RowsCard>
        {lines.length === 0 && (
          <ListRow
            leading={<ArtDisc picture="medicines" size={56} />}
            title={t('consultations.noLinesTitle')}
            subtitle={t('consultations.noLinesText')}
          />
        )}
        {lines.map((line, position) => (
          <PrescribedRow
            key={position}
            line={line}
            onPress={() => setEditing({ open: true, index: position })}
          />
        ))}
      </RowsCard>
      {lines.length < LIMITS.lines ? (
        <Button
          look="soft"
          icon="add-circle"
          label={t('catalogue.addLine')}
          onPress={() => setEditing({ open: true, index: lines.length })}
        />
      ) : (
        <Notice text={t('errors.over_limit', { limit: LIMITS.lines })} />
      )}
      <Field
        multiline
        label={t('consultations.advice')}
        placeholder={t('consultations.adviceExample')}
        error={advice.length > LIMITS.textLength && t('errors.over_limit', { limit: LIMITS.textLength })}
        value={advice}
        onChangeText={(text) => keep({ lines, advice: text })}
      />
      <LineSheet
        open={open}
        line={lines[index]}
        onClose={() => setEditing({ open: false, index })}
        onSave={replaceEditedLine}
        onRemove={replaceEditedLine}
      />
    </Screen>
  );
}
