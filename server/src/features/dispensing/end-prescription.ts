import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { closePrescription, lockPrescription, type PrescriptionRow } from '../consultations/prescription-use';
import { cancelOrder } from '../orders/cancel-order';
import { lockOrders, type OrderRow } from '../orders/order-row';
import { endRequest, lockUnendedRequests, type RequestKey } from '../prescriptions/close-request';

interface Dispensing {
  prescription: PrescriptionRow;
  orders: OrderRow[];
}

function lockRequestsFor(tx: Tx, prescriptionId: string): Promise<RequestKey[]> {
  return lockUnendedRequests(tx).where('doctorPrescriptionId', '=', prescriptionId).orderBy('id').execute();
}

/**
 * Locks in the order that choosing, paying and cancelling follow, or they would deadlock: requests, orders,
 * prescription. With its requests locked, no other order can be placed for it.
 */
export async function lockWithOpenOrders(tx: Tx, id: string): Promise<Dispensing> {
  await lockRequestsFor(tx, id);
  const orders = await lockOrders(tx)
    .where('doctorPrescriptionId', '=', id)
    .where('closedAt', 'is', null)
    .orderBy('id')
    .execute();
  return { orders, prescription: await lockPrescription(tx, id) };
}

/** Ends a prescription with its requests for quotes, and with each order but the one that it is used for. */
export async function endPrescription(
  tx: Tx,
  services: Services,
  { prescription, orders }: Dispensing,
  end: Parameters<typeof closePrescription>[3],
): Promise<void> {
  await closePrescription(tx, services, prescription, end);
  // Read again, since one may have been sent just before the prescription was locked.
  for (const request of await lockRequestsFor(tx, prescription.id))
    await endRequest(tx, services, request, 'cancelled');
  for (const order of orders) {
    const served = end.status === 'used' && end.usedForOrderId === order.id;
    if (!served) await cancelOrder(tx, services, order, { by: 'prescription' });
  }
}
