import { LIMITS } from '@furasira/contract/rules/limits';
import { MAX_RECORD_FILES } from '@furasira/contract/rules/records';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Field, FieldError, Screen, SectionLabel } from '../../../../components';
import { LeaveGuard } from '../../../../components/forms/LeaveGuard';
import { interruptedEdit, type Draft } from '../../../../context/record-draft';
import type { ScreenProps } from '../../../../hooks/navigation';
import { useNow } from '../../../../hooks/useNow';
import { useAddRecordItem, useEditRecordItem } from '../../../../services/records';
import { FileRows } from '../FileRows';
import { hasCome, PastDateField } from '../PastDateField';
import { RecordGate } from '../RecordGate';
import { AttachButtons } from './AttachButtons';
import { draftOf, entryOf, lacksSubstance } from './draft';
import { LinesEditor } from './LinesEditor';
import { useAttachment } from './useAttachment';
import { VaccineNameField } from './VaccineNameField';

// The draft is held above the gate, so it survives a relock while the camera is open.
export function RecordEditorScreen({ route, navigation }: ScreenProps<'RecordEditor'>): ReactNode {
  const { profileId, type, item } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const [untouched] = useState(() => draftOf(item, now));
  const [draft, setDraft] = useState(() => interruptedEdit.get()?.draft ?? untouched);
  const [submitted, setSubmitted] = useState(false);
  const change = (changes: Partial<Draft>): void => setDraft((current) => ({ ...current, ...changes }));
  const attachment = useAttachment({ params: route.params, draft }, (file) =>
    setDraft((current) => ({ ...current, files: [...current.files, file] })),
  );
  const add = useAddRecordItem();
  const edit = useEditRecordItem();
  const saved = add.isSuccess || edit.isSuccess;
  const missing = submitted && lacksSubstance(type, draft);

  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  function save(): void {
    setSubmitted(true);
    if (!draft.date || !hasCome(draft.date, now) || lacksSubstance(type, draft)) return;
    const body = entryOf(type, draft, draft.date);
    if (item) edit.mutate({ params: { id: item.id }, body });
    else add.mutate({ params: { id: profileId }, body });
  }

  return (
    <RecordGate profileId={profileId}>
      <Screen
        title={t(`records.one_${type}`)}
        spoken={t('records.spokenEditor')}
        dock={
          <>
            <FieldError error={missing && type === 'prescription' && t('errors.record_prescription_empty')} />
            <Button
              icon="checkmark-circle"
              label={t('common.save')}
              busy={add.isPending || edit.isPending}
              disabled={attachment.progress !== undefined}
              onPress={save}
            />
          </>
        }
      >
        <Card>
          {type === 'vaccine' ? (
            <VaccineNameField value={draft.name} onChange={(name) => change({ name })} missing={missing} />
          ) : (
            <Field
              label={t('records.fieldTitle')}
              placeholder={t(`records.example_${type}`)}
              maxLength={LIMITS.nameLength}
              value={draft.name}
              onChangeText={(name) => change({ name })}
              error={missing && type === 'report' && t('records.titleMissing')}
            />
          )}
          <PastDateField value={draft.date} onChange={(date) => change({ date })} required={submitted} />
        </Card>
        {type === 'prescription' && (
          <LinesEditor lines={draft.lines} onChange={(lines) => change({ lines })} />
        )}
        <SectionLabel text={t('records.files')} />
        <FileRows
          files={draft.files}
          onRemove={(removed) => change({ files: draft.files.filter((file) => file !== removed) })}
        />
        {draft.files.length < MAX_RECORD_FILES && <AttachButtons {...attachment} />}
        <Field
          multiline
          label={t('records.note')}
          value={draft.note}
          onChangeText={(note) => change({ note })}
        />
        <LeaveGuard unsaved={draft !== untouched && !saved} />
      </Screen>
    </RecordGate>
  );
}
