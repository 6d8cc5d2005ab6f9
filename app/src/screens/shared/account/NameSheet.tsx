import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Sheet } from '../../../components';
import { NameField } from '../../../components/family/NameField';
import { formatDate } from '../../../i18n/format';
import { useAccount, useUpdateAccount } from '../../../services/account';

function NameForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [name, setName] = useState(account.name ?? '');
  const update = useUpdateAccount();
  return (
    <>
      <NameField value={name} onChange={setName} required />
      {account.birthDate !== null && (
        <ListRow
          icon="calendar"
          tone="neutral"
          title={t('family.bornOn', { date: formatDate(account.birthDate) })}
          detail={t('errors.birth_date_fixed')}
        />
      )}
      <Button
        icon="checkmark-circle"
        label={t('common.save')}
        disabled={!name.trim()}
        busy={update.isPending}
        onPress={() => update.mutate({ body: { name } }, { onSuccess: onSaved })}
      />
    </>
  );
}

export function NameSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('account.editName')} spoken={t('account.spokenName')}>
      <NameForm onSaved={onClose} />
    </Sheet>
  );
}
