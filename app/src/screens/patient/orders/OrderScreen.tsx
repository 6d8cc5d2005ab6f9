import { isBeingPrepared } from '@furasira/contract/rules/orders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../../components';
import type { ScreenProps } from '../../../hooks/navigation';
import { useMarkSeen } from '../../../hooks/useMarkSeen';
import { useOrder } from '../../../services/orders';
import { LiveDelivery } from '../deliveries/LiveDelivery';
import { Checkout } from '../payment/Checkout';
import { PaymentPending } from '../payment/PaymentPending';
import { PaymentSuccess } from '../payment/PaymentSuccess';
import { pendingAttempt } from './order-state';
import { OrderDetails } from './OrderDetails';

/** One order from payment to handover. What it shows follows the order, so no link to it goes stale. */
export function OrderScreen({ route }: ScreenProps<'Order' | 'Payment'>): ReactNode {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  useMarkSeen(route.params.orderId);
  const [paying, setPaying] = useState(false);
  const [mapPutAway, setMapPutAway] = useState(false);

  const order = query.data;
  if (!order)
    return (
      <PendingScreen title={t(route.name === 'Payment' ? 'orders.payment' : 'orders.order')} query={query} />
    );

  if (order.status === 'awaiting_payment') {
    if (!paying) setPaying(true);
    const attempt = pendingAttempt(order);
    if (!attempt) return <Checkout key={order.id} order={order} />;
    return <PaymentPending order={order} attempt={attempt} onAnswered={() => void query.refetch()} />;
  }
  if (paying && isBeingPrepared(order.status))
    return <PaymentSuccess order={order} onContinue={() => setPaying(false)} />;
  if (order.status === 'out_for_delivery' && !mapPutAway)
    return <LiveDelivery order={order} onShowDetails={() => setMapPutAway(true)} />;
  return (
    <OrderDetails
      // A cancellation or a switch starts the page again, so that its news is in sight.
      key={order.cancelledBy ?? order.mode}
      order={order}
      savedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      onShowMap={() => setMapPutAway(false)}
    />
  );
}
