import type { Relative } from '@furasira/contract/routes/family';
import { isPlausibleBirthDate } from '@furasira/contract/rules/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateField, Detail, Sheet } from '../../../components';
import { NameField } from '../../../components/family/NameField';
import { useNow } from '../../../hooks/useNow';
import { useAddDependant, useEditDependant } from '../../../services/family';
import { RelationPicker } from './RelationPicker';

interface Props {
  /** Leave out to add one. */
  dependant?: Relative;
  onClose: () => void;
}

function DependantForm({ dependant, onClose: onSuccess }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [name, setName] = useState(dependant?.name ?? '');
  const [relation, setRelation] = useState(dependant?.relation ?? 'child');
  const [birthDate, setBirthDate] = useState<string>();
  const [submitted, setSubmitted] = useState(false);
  const add = useAddDependant();
  const edit = useEditDependant();
  const impossibleDate = birthDate !== undefined && !isPlausibleBirthDate(birthDate, now);

  function save(): void {
    setSubmitted(true);
    if (!name.trim()) return;
    if (dependant)
      edit.mutate({ params: { id: dependant.profileId }, body: { name, relation } }, { onSuccess });
    else if (birthDate && !impossibleDate) add.mutate({ body: { name, relation, birthDate } }, { onSuccess });
  }

  return (
    <>
      <NameField value={name} onChange={setName} required={submitted} />
      {!dependant && (
        <>
          <DateField
            label={t('auth.birthDate')}
            value={birthDate}
            onChange={setBirthDate}
            required={submitted}
            error={impossibleDate && t('errors.birth_date_invalid')}
          />
          <Detail>{t('family.dateIsFinal')}</Detail>
        </>
      )}
      <RelationPicker value={relation} onChange={setRelation} />
      <Button
        icon="checkmark-circle"
        label={t('common.save')}
        busy={add.isPending || edit.isPending}
        onPress={save}
      />
    </>
  );
}

export function DependantSheet({ open, ...form }: Props & { open: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      open={open}
      onClose={form.onClose}
      title={t(form.dependant ? 'common.edit' : 'family.add')}
      spoken={t(form.dependant ? 'family.spokenEdit' : 'family.spokenAdd')}
    >
      <DependantForm {...form} />
    </Sheet>
  );
}
