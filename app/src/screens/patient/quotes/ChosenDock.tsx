import type { PrescriptionRequest } from '@furasira/contract/routes/prescriptions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useNavigator } from '../../../hooks/navigation';

export function ChosenDock({
  order: { id, status },
}: {
  order: NonNullable<PrescriptionRequest['order']>;
}): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();

  if (status !== 'awaiting_payment') {
    return (
      <Button
        icon="bag-handle"
        label={t('prescriptions.seeOrder')}
        onPress={() => navigator.replace('Order', { orderId: id })}
      />
    );
  }
  return (
    <Button
      icon="wallet"
      label={t('prescriptions.goPay')}
      onPress={() => navigator.navigate('Payment', { orderId: id })}
    />
  );
}
