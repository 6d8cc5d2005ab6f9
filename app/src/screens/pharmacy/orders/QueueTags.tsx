import type { PharmacyOrder } from '@furasira/contract/routes/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components';
import { OrderStatusPill } from '../../../components/orders/OrderStatusPill';
import { OrderTags } from '../../../components/orders/OrderTags';
import { MODE_ICONS } from '../../../components/orders/step-looks';

export function QueueTags({ order }: { order: PharmacyOrder }): ReactNode {
  const { t } = useTranslation();
  return (
    <OrderTags order={order}>
      <OrderStatusPill status={order.status} />
      <Pill tone="neutral" icon={MODE_ICONS[order.mode]} label={t(`orders.mode_${order.mode}`)} />
      {order.verified && <Pill tone="good" icon="shield-checkmark" label={t('orders.verified')} />}
    </OrderTags>
  );
}
