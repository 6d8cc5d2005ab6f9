import type { Fulfilment, Order } from '@furasira/contract/routes/orders';
import { isDue } from '@furasira/contract/rules/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Notice, WithSpeaker } from '../../../components';
import { ModePicker } from '../../../components/orders/ModePicker';
import { OrderTags } from '../../../components/orders/OrderTags';
import { AddressPicker } from '../../../components/places/AddressPicker';
import { useNow } from '../../../hooks/useNow';
import { formatKm, pharmacyName } from '../../../i18n/format';
import { useCouriersOnShift } from '../../../services/deliveries';

export function FulfilmentCard({
  order,
  onChange,
}: {
  order: Order;
  onChange: (change: Fulfilment) => void;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const delivered = order.mode === 'delivery';
  const noCourier =
    useCouriersOnShift(order.pharmacy.id) === 0 && delivered && isDue(order.scheduledFor, now);

  return (
    <Card>
      <ModePicker value={order.mode} onChange={(mode) => onChange({ mode })} />
      {delivered ? (
        <AddressPicker
          value={order.address}
          onChange={(address) => onChange({ mode: 'delivery', address })}
        />
      ) : (
        <ListRow
          icon="medkit"
          tone="good"
          title={pharmacyName(order.pharmacy)}
          subtitle={t('orders.pickupAway', { distance: formatKm(order.pharmacy.distanceKm) })}
        />
      )}
      <OrderTags order={order} />
      {noCourier && (
        <WithSpeaker label={t('orders.courier')} spoken={t('orders.noCourier')}>
          <Notice text={t('orders.noCourier')} />
        </WithSpeaker>
      )}
    </Card>
  );
}
