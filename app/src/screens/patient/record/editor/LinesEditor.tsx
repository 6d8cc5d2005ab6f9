import type { PrescribedLine } from '@furasira/contract/routes/catalogue';
import { LIMITS } from '@furasira/contract/rules/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowsCard, SectionLabel } from '../../../../components';
import { PrescribedRow } from '../../../../components/consultations/PrescriptionBody';
import { LineSheet } from '../../../../components/medicines/LineSheet';

interface Props {
  lines: PrescribedLine[];
  onChange: (lines: PrescribedLine[]) => void;
}

export function LinesEditor({ lines, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [{ open, edited }, setSheet] = useState<{ open: boolean; edited?: PrescribedLine }>({ open: false });

  return (
    <>
      <SectionLabel text={t('records.medicines')} />
      <RowsCard>
        {lines.map((line, index) => (
          <PrescribedRow key={index} line={line} onPress={() => setSheet({ open: true, edited: line })} />
        ))}
        {lines.length < LIMITS.lines && (
          <Button
            look="link"
            icon="add-circle-outline"
            label={t('catalogue.addLine')}
            onPress={() => setSheet({ open: true })}
          />
        )}
      </RowsCard>
      <LineSheet
        open={open}
        line={edited}
        onClose={() => setSheet({ open: false, edited })}
        onSave={(saved) =>
          onChange(edited ? lines.map((line) => (line === edited ? saved : line)) : [...lines, saved])
        }
        onRemove={() => onChange(lines.filter((line) => line !== edited))}
      />
    </>
  );
}
