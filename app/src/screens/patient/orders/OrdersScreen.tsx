import type { OrderSummary } from '@furasira/contract/routes/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, List, ListRow, Row, Screen, Text, WithSpeaker } from '../../../components';
import { medicineBag } from '../../../components/art/orders';
import { OrderStatusPill } from '../../../components/orders/OrderStatusPill';
import { MODE_ICONS } from '../../../components/orders/step-looks';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { formatDay, formatFrancs, joinFacts, pharmacyName } from '../../../i18n/format';
import { useOrders } from '../../../services/orders';

function OrderCard({ order }: { order: OrderSummary }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const day = formatDay(order.createdAt, useNow());
  const pharmacy = pharmacyName(order.pharmacy);
  const total = formatFrancs(order.totalXof);
  const name = t('orders.numbered', { number: order.number });
  const summary = [day, pharmacy, t(`orders.step_${order.status}`), total].join(', ');

  return (
    <WithSpeaker label={name} spoken={summary}>
      <Card label={`${name}, ${summary}`} onPress={() => navigator.navigate('Order', { orderId: order.id })}>
        <ListRow
          icon={MODE_ICONS[order.mode]}
          title={pharmacy}
          subtitle={joinFacts(day, t('orders.medicines', { count: order.lineCount }))}
        />
        <Divider />
        <Row wrap justify="space-between">
          <OrderStatusPill status={order.status} />
          <Text variant="heading">{total}</Text>
        </Row>
      </Card>
    </WithSpeaker>
  );
}

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const orders = useOrders();
  return (
    <Screen
      fill
      title={t('orders.mine')}
      spoken={t(orders.data?.length === 0 ? 'orders.noneText' : 'orders.spokenMine')}
    >
      <List
        query={orders}
        items={orders.data}
        renderItem={(order) => <OrderCard order={order} />}
        empty={{
          art: medicineBag,
          title: t('orders.none'),
          text: t('orders.noneText'),
          action: {
            icon: 'camera',
            label: t('tabs.photograph'),
            onPress: () => navigator.navigate('Capture'),
          },
        }}
      />
    </Screen>
  );
}
