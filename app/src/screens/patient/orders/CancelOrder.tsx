import type { Order } from '@furasira/contract/routes/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { formatFrancs } from '../../../i18n/format';
import { useCancelOrder } from '../../../services/orders';
import { pendingAttempt } from './order-state';

export function CancelOrder({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const cancel = useCancelOrder();
  const ifUnpaid = pendingAttempt(order) ? 'orders.cancelPending' : 'orders.cancelUnpaid';

  return (
    <ConfirmButton
      icon="close-circle-outline"
      label={t('orders.cancel')}
      question={t('orders.cancelQuestion')}
      consequence={t(order.status === 'paid' ? 'orders.cancelPaid' : ifUnpaid, {
        amount: formatFrancs(order.totalXof),
      })}
      yes={{ label: t('orders.cancelYes') }}
      busy={cancel.isPending}
      onConfirm={(onSettled) => cancel.mutate({ params: { id: order.id } }, { onSettled })}
    />
  );
}
