import { HANDOVER_TRIES, isDue } from '@furasira/contract/rules/orders';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { notices } from './notices';
import { changeOrder, lockOrder, type OrderRow } from './order-row';

/** An order's id, and the courier who acts on it. */
export interface Run {
  id: string;
  courierId: string;
}

export function isOnOffer({ mode, status, courierId, scheduledFor }: OrderRow, now: Date): boolean {
  return mode === 'delivery' && status === 'ready' && !courierId && isDue(scheduledFor, now);
}

export async function tellCouriersOnShift(
  tx: Tx,
  { push }: Services,
  orderId: string,
  except?: string,
): Promise<void> {
  const shifts = await tx.db.selectFrom('courierShifts').select('courierId').execute();
  const couriers = shifts.map(({ courierId }) => courierId).filter((id) => id !== except);
  await push.schedule(tx, ...notices('delivery_offered', orderId, ...couriers));
}

export async function assignCourier(tx: Tx, { id, courierId }: Run): Promise<void> {
  const order = await lockOrder(tx, { id });
  if (order.courierId === courierId) return;
  if (!isOnOffer(order, tx.now)) throw new Refusal('order_taken');
  await changeOrder(tx, order, { courierId }, 'courier_assigned');
}

/** The order is offered again. A parcel already collected goes back to the pharmacy. */
export async function unassignCourier(tx: Tx, { id, courierId }: Run): Promise<void> {
  const order = await lockOrder(tx, { id, courierId });
  const status = order.status === 'ready' ? undefined : 'ready';
  await changeOrder(tx, order, { status, courierId: null }, 'courier_left');
}

export async function collectParcel(tx: Tx, { push }: Services, { id, courierId }: Run): Promise<void> {
  const order = await lockOrder(tx, { id, courierId });
  await changeOrder(tx, order, { status: 'out_for_delivery' });
  await push.schedule(tx, ...notices('order_on_the_way', id, order.userId));
}

/** A wrong code's refusal is returned, for the caller to throw once the spent try has been committed. */
export async function handOverParcel(
  tx: Tx,
  { push }: Services,
  { id, courierId }: Run,
  typedCode: string,
): Promise<Refusal | undefined> {
  const order = await lockOrder(tx, { id, courierId });
  if (order.status === 'delivered') return undefined;
  if (order.status !== 'out_for_delivery') throw new Refusal('already_changed');
  if (order.handoverMisses >= HANDOVER_TRIES) throw new Refusal('handover_locked');

  if (typedCode.replace(/\D/g, '') !== order.handoverCode) {
    const { handoverMisses } = await changeOrder(tx, order, { handoverMisses: order.handoverMisses + 1 });
    const triesLeft = HANDOVER_TRIES - handoverMisses;
    return triesLeft > 0 ? new Refusal('handover_code_wrong', { triesLeft }) : new Refusal('handover_locked');
  }
  await changeOrder(tx, order, { status: 'delivered' });
  await push.schedule(tx, ...notices('order_delivered', id, order.userId));
  return undefined;
}

export async function reportNobodyHome(tx: Tx, { push }: Services, { id, courierId }: Run): Promise<void> {
  const order = await lockOrder(tx, { id, courierId });
  await changeOrder(tx, order, { status: 'ready', courierId: null }, 'nobody_home');
  await push.schedule(tx, ...notices('nobody_home', id, order.userId));
}

/** Support gives the courier a new set of tries at the handover code. */
export async function releaseHandover(tx: Tx, id: string): Promise<void> {
  const order = await lockOrder(tx, { id });
  if (order.closedAt || order.handoverMisses < HANDOVER_TRIES) throw new Refusal('already_changed');
  await changeOrder(tx, order, { handoverMisses: 0 }, 'handover_released');
}
