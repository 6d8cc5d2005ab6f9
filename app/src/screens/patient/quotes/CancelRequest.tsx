import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../../components';
import { useCancelRequest } from '../../../services/prescriptions';

export function CancelRequest({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const cancel = useCancelRequest();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button look="link" icon="close-circle-outline" label={t('prescriptions.cancelRequest')} busy={cancel.isPending} onPress={() => setAsking(true)} />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('prescriptions.cancelTitle')}
        text={t('prescriptions.cancelText')}
        confirm={{
          look: 'danger',
          icon: 'close-circle',
          label: t('prescriptions.cancelConfirm'),
          onPress() {
            setAsking(false);
            cancel.mutate({ params: { id } });
          },
        }}
      />
    </>
  );
}
