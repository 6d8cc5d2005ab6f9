import { isBeingPrepared, maySwitchToPickup, PICKUP_CODE_LENGTH } from '@furasira/contract/rules/orders';
import { pharmacyOf } from '../../platform/caller';
import { takeTurn } from '../../platform/database/lock';
import { action } from '../../platform/http/endpoint';
import { randomDigits } from '../../platform/random-codes';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { oweRefund } from '../payments/refunds';
import { transferable } from '../payments/transferable';
import { notices } from './notices';
import { changeOrder, lockOrder, type OrderKey } from './order-row';
import { readOrder } from './read-order';

function findByPickupCode(tx: Tx, pharmacyId: string, pickupCode: string): Promise<OrderKey | undefined> {
  return tx.db
    .selectFrom('orders')
    .select('id')
    .where((eb) => eb.and({ pharmacyId, pickupCode }))
    .executeTakeFirst();
}

/** A code that no open order of this pharmacy has. */
export async function newPickupCode(tx: Tx, pharmacyId: string): Promise<string> {
  const code = randomDigits(PICKUP_CODE_LENGTH);
  await takeTurn(tx, `pick-up code:${pharmacyId}:${code}`);
  return (await findByPickupCode(tx, pharmacyId, code)) ? newPickupCode(tx, pharmacyId) : code;
}

export const switchToPickup = action(
  'POST /orders/:id/switch-to-pickup',
  async (tx, { caller, params, services }) => {
    const order = await lockOrder(tx, { id: params.id, userId: caller.userId });
    const { id, paymentId } = order;
    if (order.pickupCode) return readOrder(tx.db, caller, id);
    if (order.status === 'out_for_delivery') throw new Refusal('too_late_for_pickup');
    if (!paymentId || !maySwitchToPickup(order)) throw new Refusal('already_changed');

    const pickupCode = await newPickupCode(tx, order.pharmacyId);
    await changeOrder(
      tx,
      order,
      {
        mode: 'pickup',
        pickupCode,
        courierId: null,
        handoverCode: null,
        handoverMisses: 0,
        deliveryFeeXof: 0,
        freeDeliveryMonth: null,
      },
      'switched_to_pickup',
    );
    const amountXof = transferable(services, order.deliveryFeeXof);
    await oweRefund(tx, { paymentId, amountXof, reason: 'switched_to_pickup' });
    await services.push.schedule(tx, ...notices('delivery_withdrawn', id, order.courierId));
    return readOrder(tx.db, caller, id);
  },
);

export const handOverAtCounter = action('POST /pharmacy/pickups', async (tx, { caller, body }) => {
  const key = await findByPickupCode(tx, pharmacyOf(caller), body.code.replace(/\D/g, ''));
  if (!key) throw new Refusal('pickup_code_unknown');
  const order = await lockOrder(tx, key);
  if (isBeingPrepared(order.status))
    throw new Refusal('order_not_ready', { orderId: order.id, number: order.number });
  await changeOrder(tx, order, { status: 'picked_up' });
  return { id: order.id };
});
