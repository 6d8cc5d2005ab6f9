import type { PrescribedLine } from '@furasira/contract/routes/catalogue';
import { DOSE_LENGTH, MOST_PRESCRIBED } from '@furasira/contract/rules/medicines';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Row, Sheet, Stepper, Text } from '../index';
import { MedicineNameField } from './MedicineNameField';
import { prescribedName } from './prescribed-name';

interface Props {
  open: boolean;
  onClose: () => void;
  /** Leave out to add a line. */
  line?: PrescribedLine | undefined;
  /** The sheet closes itself after either. */
  onSave: (line: PrescribedLine) => void;
  onRemove?: (() => void) | undefined;
}

function LineForm({ line, onSave, onRemove, onClose }: Omit<Props, 'open'>): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(line?.name ?? '');
  const [dose, setDose] = useState(line?.dose ?? '');
  const [qty, setQty] = useState(line?.qty ?? 1);
  const [submitted, setSubmitted] = useState(false);

  function save(): void {
    setSubmitted(true);
    if (!name.trim()) return;
    onSave({ name: name.trim(), dose: dose.trim(), qty });
    onClose();
  }

  return (
    <>
      <MedicineNameField
        value={name}
        error={submitted && !name.trim() && t('catalogue.nameMissing')}
        onChangeText={setName}
        onPick={(medicine) => {
          setName(prescribedName(medicine));
          setDose(medicine.strength);
        }}
      />
      <Field
        label={t('catalogue.dose')}
        placeholder={t('catalogue.doseExample')}
        value={dose}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={DOSE_LENGTH}
        onChangeText={setDose}
      />
      <Row>
        <Text variant="strong" grow>
          {t('catalogue.quantity')}
        </Text>
        <Stepper label={t('catalogue.quantity')} value={qty} max={MOST_PRESCRIBED} onChange={setQty} />
      </Row>
      <Button icon="checkmark-circle" label={t('common.save')} onPress={save} />
      {line && onRemove && (
        <Button
          look="dangerSoft"
          icon="trash"
          label={t('common.delete')}
          onPress={() => {
            onRemove();
            onClose();
          }}
        />
      )}
    </>
  );
}

/** Adds or edits one line of a prescription. */
export function LineSheet({ open, ...form }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      open={open}
      onClose={form.onClose}
      title={t(form.line ? 'catalogue.editLine' : 'catalogue.addLine')}
      spoken={t('catalogue.lineSpoken')}
    >
      <LineForm {...form} />
    </Sheet>
  );
}
