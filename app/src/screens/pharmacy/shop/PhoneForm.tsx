import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field } from '../../../components';
import { formatPhone } from '../../../i18n/format';
import { errorMessage } from '../../../services/api-error';
import { useChangePhone } from '../../../services/pharmacies';

export function PhoneForm({ saved, onSaved }: { saved: string | null; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const change = useChangePhone();
  const [phone, setPhone] = useState(formatPhone(saved ?? ''));
  const save = (): void => change.mutate({ body: { phone } }, { onSuccess: onSaved });

  return (
    <>
      <Field
        label={t('pharmacies.phoneLabel')}
        icon="call-outline"
        inputMode="tel"
        maxLength={30}
        value={phone}
        onChangeText={setPhone}
        onSubmitEditing={save}
        error={change.error && errorMessage(change.error)}
      />
      <Button icon="checkmark-circle" label={t('common.save')} busy={change.isPending} onPress={save} />
    </>
  );
}
