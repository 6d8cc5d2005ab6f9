import { HANDOVER_CODE_LENGTH } from '@furasira/contract/rules/orders';
import type { Verdict } from '../../platform/providers/payment-gateway';
import { randomDigits } from '../../platform/random-codes';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { recordVerdict, type Attempt } from '../payments/attempts';
import { oweRefund } from '../payments/refunds';
import { notices, staffOf } from './notices';
import { changeOrder, lockOrder, type OrderRow } from './order-row';
import { newPickupCode } from './pickup';

async function markPaid(tx: Tx, { push }: Services, order: OrderRow): Promise<void> {
  const code =
    order.mode === 'pickup'
      ? { pickupCode: await newPickupCode(tx, order.pharmacyId) }
      : { handoverCode: randomDigits(HANDOVER_CODE_LENGTH) };
  await changeOrder(tx, order, { status: 'paid', paidAt: tx.now, ...code });
  await push.schedule(
    tx,
    ...notices('payment_succeeded', order.id, order.userId),
    ...notices('order_received', order.id, ...(await staffOf(tx, order.pharmacyId))),
  );
}

async function leaveUnpaid(tx: Tx, { push }: Services, order: OrderRow): Promise<void> {
  await changeOrder(tx, order, { paymentId: null, freeDeliveryMonth: null });
  await push.schedule(tx, ...notices('payment_failed', order.id, order.userId));
}

/** Settles an attempt and its order together. Only the awaited attempt, for the amount asked, pays an order. */
export function settlePayment(services: Services, asked: Attempt, verdict: Verdict): Promise<void> {
  return services.transact(async (tx) => {
    const order = await lockOrder(tx, { id: asked.orderId });
    const attempt = await recordVerdict(tx, asked, verdict);
    if (!attempt || attempt.status === 'pending') return;

    const { id, amountXof } = attempt;
    const received = attempt.status === 'succeeded';
    const awaited = order.status === 'awaiting_payment' && order.paymentId === id;
    if (awaited && received && amountXof === asked.amountXof) return markPaid(tx, services, order);

    if (awaited) await leaveUnpaid(tx, services, order);
    if (received) await oweRefund(tx, { paymentId: id, amountXof, reason: 'unexpected_payment' });
    if (order.userId) tx.announce('orders', `user:${order.userId}`);
  });
}
