import type { ReadLine } from '@furasira/contract/routes/prescriptions';
import { LIMITS } from '@furasira/contract/rules/limits';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Pill, RowsCard, SectionLabel } from '../../../components';
import { LineSheet } from '../../../components/medicines/LineSheet';
import { usePictureMode } from '../../../context/preferences';
import type { ShownLine } from '../../../utils/line-edits';
import { asWritten } from './as-written';
import { LineRow, UnsureLineCard } from './LineRow';

interface Props {
  heading: string;
  lines: ShownLine[];
  onEdit: (key: string, line: ReadLine | null) => void;
}

export function LinesEditor({ heading, lines, onEdit }: Props): ReactNode {
  const { t } = useTranslation();
  const pictureMode = usePictureMode();
  const [sheet, setSheet] = useState<{ open: boolean; key: string; line?: ShownLine }>({
    open: false,
    key: '',
  });
  const settled = lines.filter((line) => line.settled);
  const unsure = lines.filter((line) => !line.settled);
  const edit = (line: ShownLine): void => setSheet({ open: true, key: line.key, line });

  return (
    <>
      {lines.length > 0 && (
        <SectionLabel text={heading}>
          {unsure.length > 0 && !pictureMode && (
            <Pill
              tone="waiting"
              icon="alert-circle"
              label={t('prescriptions.toCheck', { count: unsure.length })}
            />
          )}
        </SectionLabel>
      )}
      {settled.length > 0 && (
        <RowsCard>
          {settled.map((line) => (
            <LineRow key={line.key} line={line} onEdit={() => edit(line)} />
          ))}
        </RowsCard>
      )}
      {unsure.map((line) =>
        pictureMode ? (
          // Choosing between spellings takes reading, so the line is left to the pharmacist.
          <Card key={line.key} attention>
            <LineRow line={line} onEdit={() => edit(line)} />
          </Card>
        ) : (
          <UnsureLineCard
            key={line.key}
            line={line}
            onPick={(name) => onEdit(line.key, { ...line, name, sure: true })}
            onLeave={() => onEdit(line.key, line)}
            onEdit={() => edit(line)}
          />
        ),
      )}
      {lines.length < LIMITS.lines ? (
        <Button
          look="link"
          icon="add-circle-outline"
          label={t('prescriptions.addMedicine')}
          onPress={() => setSheet({ open: true, key: randomUUID() })}
        />
      ) : (
        <Notice tone="neutral" text={t('prescriptions.mostLines', { limit: LIMITS.lines })} />
      )}
      <LineSheet
        open={sheet.open}
        line={sheet.line && asWritten(sheet.line)}
        onClose={() => setSheet({ ...sheet, open: false })}
        onSave={(line) => onEdit(sheet.key, { ...line, sure: true })}
        onRemove={() => onEdit(sheet.key, null)}
      />
    </>
  );
}
