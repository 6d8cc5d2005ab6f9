import { patientMayCancel } from '@furasira/contract/rules/orders';
import { DAY, shift } from '@furasira/contract/rules/time';
import { sql } from 'kysely';
import type { OrderCanceller } from '../../platform/database/tables';
import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { sweepEach } from '../../platform/sweep-each';
import type { Tx } from '../../platform/transaction';
import { replaceIfUsedFor } from '../consultations/prescription-use';
import { oweBalance } from '../payments/refunds';
import { withoutCourier } from './courier-steps';
import { notices, staffOf } from './notices';
import { changeOrder, lockOrder, lockOrders, type OrderRow } from './order-row';
import { lockPharmacyOrder } from './prepare-order';

interface Cancellation {
  by: OrderCanceller;
  reason?: string;
}

/** Cancels an order from `lockOrder` and owes back what was paid. A second time, it does nothing. */
export async function cancelOrder(
  tx: Tx,
  services: Services,
  order: OrderRow,
  { by, reason }: Cancellation,
): Promise<void> {
  if (order.status === 'cancelled') return;
  const { id, userId, pharmacyId, paymentId, paidAt } = order;
  await changeOrder(tx, order, {
    status: 'cancelled',
    cancelledBy: by,
    cancelReason: reason,
    freeDeliveryMonth: null,
    ...withoutCourier(order),
  });
  if (paidAt && paymentId) await oweBalance(tx, paymentId, 'cancelled');
  if (order.doctorPrescriptionId) await replaceIfUsedFor(tx, services, id);

  const staff = paidAt && by !== 'pharmacy' ? await staffOf(tx, pharmacyId) : [];
  await services.push.schedule(
    tx,
    ...notices('order_cancelled', id, by === 'patient' ? null : userId, ...staff),
    ...notices('delivery_withdrawn', id, order.courierId),
  );
  if (order.requestId && userId) tx.announce('requests', `user:${userId}`, 'role:pharmacy');
}

export const cancel = action(
  'POST /orders/:id/cancel',
  async (tx, { caller, params: { id }, body, services }) => {
    if (caller.role === 'patient') {
      const order = await lockOrder(tx, { id, userId: caller.userId });
      if (order.status !== 'cancelled' && !patientMayCancel(order.status))
        throw new Refusal('too_late_to_cancel');
      await cancelOrder(tx, services, order, { by: 'patient' });
      return {};
    }

    const by = caller.role === 'support' ? 'support' : 'pharmacy';
    const order = await (by === 'support' ? lockOrder(tx, { id }) : lockPharmacyOrder(tx, caller, id));
    if (!body.reason) throw new Refusal('cancel_reason_needed');
    await cancelOrder(tx, services, order, { by, reason: body.reason });
    return {};
  },
);

export function cancelUnpaidOrders(services: Services): Promise<void> {
  return sweepEach(
    services,
    (tx) =>
      lockOrders(tx)
        .where('status', '=', sql.lit('awaiting_payment'))
        .where('paymentId', 'is', null)
        .where('createdAt', '<=', shift(tx.now, -DAY)),
    (tx, order) => cancelOrder(tx, services, order, { by: 'expiry' }),
  );
}
