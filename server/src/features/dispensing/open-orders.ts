import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { lockPrescription, type PrescriptionRow } from '../consultations/prescription-use';
import { cancelOrder } from '../orders/cancel-order';
import { lockOrder, type OrderRow } from '../orders/order-row';

async function lockOpenOrders(tx: Tx, prescriptionId: string): Promise<OrderRow[]> {
  const keys = await tx.db
    .selectFrom('orders')
    .select('id')
    .where('doctorPrescriptionId', '=', prescriptionId)
    .where('closedAt', 'is', null)
    .orderBy('id')
    .execute();
  const orders = [];
  for (const key of keys) orders.push(await lockOrder(tx, key));
  return orders.filter(({ closedAt }) => !closedAt);
}

/** Orders are locked before their prescription, as paying and cancelling do, or the two would deadlock. */
export async function lockWithOpenOrders(
  tx: Tx,
  id: string,
): Promise<{ prescription: PrescriptionRow; orders: OrderRow[] }> {
  await lockOpenOrders(tx, id);
  const prescription = await lockPrescription(tx, id);
  // One may have been placed between the two locks. None can be now.
  return { prescription, orders: await lockOpenOrders(tx, id) };
}

export async function cancelOrders(tx: Tx, services: Services, orders: OrderRow[]): Promise<void> {
  for (const order of orders) await cancelOrder(tx, services, order, { by: 'prescription' });
}
