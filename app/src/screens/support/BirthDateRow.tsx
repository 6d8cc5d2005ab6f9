import type { DeskComplaint } from '@furasira/contract/routes/complaints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DateField, ListRow, Notice, Sheet } from '../../components';
import { formatDate } from '../../i18n/format';
import { errorMessage } from '../../services/api-error';
import { useCorrectBirthDate } from '../../services/complaints';

interface Props {
  complaintId: string;
  person: DeskComplaint['people'][number];
}

function BirthDateForm({ complaintId, person, onSaved }: Props & { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const [birthDate, setBirthDate] = useState<string | undefined>(person.birthDate);
  const [submitted, setSubmitted] = useState(false);
  const correct = useCorrectBirthDate();

  function save(): void {
    setSubmitted(true);
    if (!birthDate) return;
    const body = { profileId: person.profileId, birthDate };
    correct.mutate({ params: { id: complaintId }, body }, { onSuccess: onSaved });
  }

  return (
    <>
      <DateField
        label={t('auth.birthDate')}
        value={birthDate}
        required={submitted}
        error={correct.error && errorMessage(correct.error)}
        onChange={(day) => {
          setBirthDate(day);
          correct.reset();
        }}
      />
      <Notice text={t('complaints.birthDateWarning')} />
      <Button icon="checkmark-circle" label={t('common.save')} busy={correct.isPending} onPress={save} />
    </>
  );
}

export function BirthDateRow(props: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const { name, birthDate } = props.person;
  return (
    <>
      <ListRow
        icon="calendar"
        tone="neutral"
        title={name}
        subtitle={formatDate(birthDate)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={name}>
        <BirthDateForm {...props} onSaved={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
