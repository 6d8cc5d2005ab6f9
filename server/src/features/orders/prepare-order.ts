import { pharmacyOf, type Caller } from '../../platform/caller';
import { action } from '../../platform/http/endpoint';
import { notFound, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { offerToCouriers } from './courier-offers';
import { notices } from './notices';
import { changeOrder, lockOrder, type OrderRow } from './order-row';
import { readPharmacyOrder } from './pharmacy-queue';

/** A pharmacy knows of an order only once it is paid. */
export async function lockPharmacyOrder(tx: Tx, caller: Caller, id: string): Promise<OrderRow> {
  const order = await lockOrder(tx, { id, pharmacyId: pharmacyOf(caller) });
  if (!order.paidAt) throw notFound();
  return order;
}

export const startPreparing = action('POST /pharmacy/orders/:id/prepare', async (tx, { caller, params }) => {
  await changeOrder(tx, await lockPharmacyOrder(tx, caller, params.id), { status: 'preparing' });
  return {};
});

export const markReady = action(
  'POST /pharmacy/orders/:id/ready',
  async (tx, { caller, params, services }) => {
    const prepared = await lockPharmacyOrder(tx, caller, params.id);
    // Only its courier brings a parcel back from the road.
    if (prepared.status === 'out_for_delivery') throw new Refusal('already_changed');
    const order = await changeOrder(tx, prepared, { status: 'ready' });
    if (order.doctorPrescriptionId && !(await readPharmacyOrder(tx.db, caller, order.id)).verified)
      throw new Refusal('order_unverified');
    await services.push.schedule(tx, ...notices('order_ready', order.id, order.userId));
    await offerToCouriers(tx, services, order.id);
    return {};
  },
);
