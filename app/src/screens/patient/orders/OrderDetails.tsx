import type { Order } from '@furasira/contract/routes/orders';
import { maySwitchToPickup, patientMayCancel } from '@furasira/contract/rules/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, ListRow, Notice, RowsCard, Screen, SectionLabel } from '../../../components';
import { CancellationNotice } from '../../../components/orders/CancellationNotice';
import { HandoverCode } from '../../../components/orders/HandoverCode';
import { OrderLines } from '../../../components/orders/OrderLines';
import { PaymentsList } from '../../../components/orders/PaymentsList';
import { StepHistory } from '../../../components/orders/StepHistory';
import { useNavigator } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/useNow';
import { CancelOrder } from './CancelOrder';
import { refundNews, spokenOrder } from './order-state';
import { OrderHero } from './OrderHero';
import { OrderPlaces } from './OrderPlaces';
import { Receipt } from './Receipt';
import { SwitchToPickup } from './SwitchToPickup';
import { Totals } from './Totals';

interface Props {
  order: Order;
  savedAt: number;
  onRefresh: () => Promise<unknown>;
  onShowMap: () => void;
}

export function OrderDetails({ order, onShowMap, ...loading }: Props): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const now = useNow();
  const { status, requestId } = order;
  const refund = refundNews(order);
  const wasPaid = order.steps.some(({ kind }) => kind === 'paid');

  return (
    <Screen
      {...loading}
      title={t('orders.order')}
      spoken={spokenOrder(order, now)}
      dock={
        status === 'out_for_delivery' && (
          <Button icon="map" label={t('orders.followCourier')} onPress={onShowMap} />
        )
      }
    >
      <OrderHero order={order} />
      {order.cancelledBy !== 'patient' && <CancellationNotice order={order} />}
      {refund && <Notice tone={refund.settled ? 'good' : 'moving'} icon="cash-outline" text={refund.text} />}
      {status === 'cancelled' && requestId && (
        <Button
          icon="pricetags"
          label={t('orders.otherQuotes')}
          onPress={() => navigator.popTo('Quotes', { requestId })}
        />
      )}
      <OrderPlaces order={order} />
      {order.handoverCode && <HandoverCode code={order.handoverCode} />}
      {order.handoverCode && order.handoverLocked && <Notice tone="bad" text={t('orders.lockedHelp')} />}
      {maySwitchToPickup(order) && <SwitchToPickup order={order} />}

      <SectionLabel
        text={order.patientName ? t('orders.forName', { name: order.patientName }) : t('orders.yourOrder')}
      />
      <Card>
        <OrderLines lines={order.lines} />
        <Divider />
        <Totals order={order} />
      </Card>
      <PaymentsList payments={order.payments} refunds={order.refunds} />

      <SectionLabel text={t('orders.history')} />
      <StepHistory steps={order.steps} />
      <RowsCard>
        {wasPaid && <Receipt order={order} />}
        <ListRow
          icon="chatbox-ellipses-outline"
          tone="violet"
          title={t('orders.complain')}
          onPress={() => navigator.navigate('NewComplaint', { orderId: order.id })}
        />
      </RowsCard>
      {patientMayCancel(status) && <CancelOrder order={order} />}
    </Screen>
  );
}
