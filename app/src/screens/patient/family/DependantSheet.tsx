import type { Relative } from '@furasira/contract/routes/family';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Detail, Sheet } from '../../../components';
import { BirthDateField } from '../../../components/family/BirthDateField';
import { NameField } from '../../../components/family/NameField';
import { useAddDependant, useEditDependant } from '../../../services/family';
import { RelationPicker } from './RelationPicker';

interface Props {
  /** Leave out to add one. */
  dependant?: Relative;
  onClose: () => void;
}

function DependantForm({ dependant, onClose: onSuccess }: Props): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState(dependant?.name ?? '');
  const [relation, setRelation] = useState(dependant?.relation ?? 'child');
  const [birthDate, setBirthDate] = useState<string>();
  const [submitted, setSubmitted] = useState(false);
  const add = useAddDependant();
  const edit = useEditDependant();

  function save(): void {
    setSubmitted(true);
    if (!name.trim()) return;
    if (dependant)
      edit.mutate({ params: { id: dependant.profileId }, body: { name, relation } }, { onSuccess });
    else if (birthDate) add.mutate({ body: { name, relation, birthDate } }, { onSuccess });
  }

  return (
    <>
      <NameField value={name} onChange={setName} required={submitted} />
      {!dependant && (
        <>
          <BirthDateField onChange={setBirthDate} required={submitted} />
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
