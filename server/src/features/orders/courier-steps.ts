import { HANDOVER_TRIES } from '@furasira/contract/rules/orders';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { isOffered, offerToCouriers } from './courier-offers';
import { notices } from './notices';
import { changeOrder, lockOrder, type OrderRow } from './order-row';

/** An order's id, and the courier who acts on it. */
export interface Run {
  id: string;
  courierId: string;
}

export async function assignCourier(tx: Tx, { id, courierId }: Run): Promise<void> {
  const order = await lockOrder(tx, { id });
  if (order.courierId === courierId) return;
  await tx.db
    .selectFrom('orders')
    .select('id')
    .where('id', '=', id)
    .where(isOffered(tx.now))
    .executeTakeFirstOrThrow(() => new Refusal('order_taken'));
  await changeOrder(tx, order, { courierId }, 'courier_assigned');
}

/** The changes that take an order from its courier. One who has collected the parcel must bring it back. */
export function withoutCourier({
  status,
  courierId,
}: OrderRow): Partial<Pick<OrderRow, 'courierId' | 'returningCourierId'>> {
  return { courierId: null, ...(status === 'out_for_delivery' && { returningCourierId: courierId }) };
}

export async function unassignCourier(tx: Tx, services: Services, order: OrderRow): Promise<void> {
  const status = order.status === 'ready' ? undefined : 'ready';
  await changeOrder(tx, order, { status, ...withoutCourier(order) }, 'courier_left');
  await offerToCouriers(tx, services, order.id, order.courierId);
}

export async function endReturn(tx: Tx, services: Services, order: OrderRow): Promise<void> {
  await changeOrder(tx, order, { returningCourierId: null });
  await offerToCouriers(tx, services, order.id, order.returningCourierId);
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
  await changeOrder(tx, order, { status: 'ready', ...withoutCourier(order) }, 'nobody_home');
  await push.schedule(tx, ...notices('nobody_home', id, order.userId));
}

/** Support gives the courier a new set of tries at the handover code. */
export async function releaseHandover(tx: Tx, id: string): Promise<void> {
  const order = await lockOrder(tx, { id });
  if (order.closedAt || order.handoverMisses < HANDOVER_TRIES) throw new Refusal('already_changed');
  await changeOrder(tx, order, { handoverMisses: 0 }, 'handover_released');
}
