import type { Order } from '@furasira/contract/routes/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../../components';
import { formatFrancs } from '../../../i18n/format';
import { useCancelOrder } from '../../../services/orders';
import { pendingAttempt } from './order-state';

export function CancelOrder({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const cancel = useCancelOrder();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const ifUnpaid = pendingAttempt(order) ? 'orders.cancelPending' : 'orders.cancelUnpaid';

  return (
    <>
      <Button
        look="link"
        icon="close-circle-outline"
        label={t('orders.cancel')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={close}
        title={t('orders.cancelQuestion')}
        text={t(order.status === 'paid' ? 'orders.cancelPaid' : ifUnpaid, {
          amount: formatFrancs(order.totalXof),
        })}
        confirm={{
          label: t('orders.cancelYes'),
          look: 'danger',
          icon: 'close-circle',
          busy: cancel.isPending,
          onPress: () => cancel.mutate({ params: { id: order.id } }, { onSettled: close }),
        }}
      />
    </>
  );
}
