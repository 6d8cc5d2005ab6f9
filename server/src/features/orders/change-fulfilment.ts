import type { Fulfilment } from '@furasira/contract/routes/orders';
import { distanceKm } from '@furasira/contract/rules/geo';
import type { Caller } from '../../platform/caller';
import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { acceptAddress, deliveryTerms, pharmacyPosition } from './delivery-terms';
import { changeOrder, lockOrder, type OrderRow } from './order-row';
import { readOrder } from './read-order';

async function reroute(
  tx: Tx,
  caller: Caller,
  order: OrderRow,
  { mode, address }: Fulfilment,
): Promise<Pick<OrderRow, 'mode' | 'address' | 'distanceKm'>> {
  if (!address) return { mode, address: order.address, distanceKm: order.distanceKm };
  const pharmacy = await pharmacyPosition(tx, order.pharmacyId);
  return {
    mode,
    address: await acceptAddress(tx, caller, pharmacy, address),
    distanceKm: distanceKm(pharmacy, address),
  };
}

export const changeFulfilment = action(
  'PATCH /orders/:id',
  async (tx, { caller, params, body, services }) => {
    const order = await lockOrder(tx, { id: params.id, userId: caller.userId });
    if (order.status !== 'awaiting_payment') throw new Refusal('already_changed');
    if (order.paymentId) throw new Refusal('payment_pending');

    const route = await reroute(tx, caller, order, body);
    const { deliveryFeeXof, priority } = await deliveryTerms(tx, services.settings, caller, route);
    await changeOrder(tx, order, { ...route, deliveryFeeXof, priority });
    return readOrder(tx.db, caller, order.id);
  },
);
