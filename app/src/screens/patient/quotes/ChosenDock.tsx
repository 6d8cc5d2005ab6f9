import type { PrescriptionRequest } from '@furasira/contract/routes/prescriptions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useNavigator } from '../../../hooks/navigation';
import { useCancelOrder } from '../../../services/orders';

export function ChosenDock({
  order: { id, status },
}: {
  order: NonNullable<PrescriptionRequest['order']>;
}): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const cancel = useCancelOrder();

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
    <>
      <Button
        icon="wallet"
        label={t('prescriptions.goPay')}
        onPress={() => navigator.navigate('Payment', { orderId: id })}
      />
      <Button
        look="link"
        icon="swap-horizontal"
        label={t('prescriptions.chooseAnother')}
        busy={cancel.isPending}
        onPress={() => cancel.mutate({ params: { id }, body: {} })}
      />
    </>
  );
}
