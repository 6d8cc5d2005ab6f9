import type { Order } from '@furasira/contract/routes/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Column } from '../../../components';
import { formatKm, joinFacts } from '../../../i18n/format';

export function Totals({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <AmountRow label={t('orders.medicines', { count: order.lines.length })} amount={order.itemsXof} />
      {order.mode === 'delivery' && (
        <AmountRow
          label={joinFacts(t('orders.deliveryFee'), formatKm(order.pharmacy.distanceKm))}
          amount={order.deliveryFeeXof || t('orders.free')}
        />
      )}
      <AmountRow total label={t('common.total')} amount={order.totalXof} />
    </Column>
  );
}
