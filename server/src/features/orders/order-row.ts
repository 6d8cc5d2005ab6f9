import type { OrderAddress, OrderLine, OrderStep } from '@furasira/contract/routes/orders';
import { canMove, HANDOVER_TRIES, isClosed, type OrderStepKind } from '@furasira/contract/rules/orders';
import type { Selectable, SelectQueryBuilder, Updateable } from 'kysely';
import type { DB, Orders } from '../../platform/database/tables';
import { notFound, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';

/** The shapes of the table's JSON columns, for `$narrowType`. */
export interface OrderJson {
  lines: OrderLine[];
  steps: OrderStep[];
  address: OrderAddress | null;
}

export type OrderRow = Omit<Selectable<Orders>, keyof OrderJson> & OrderJson;

/** An order's id, with the party that it must belong to. */
export type OrderKey = Pick<OrderRow, 'id'> &
  Partial<Record<'userId' | 'pharmacyId' | 'courierId' | 'returningCourierId', string>>;

/** Every change to an order, or to its money, starts here. */
export function lockOrders(tx: Tx): SelectQueryBuilder<DB, 'orders', OrderRow> {
  return tx.db.selectFrom('orders').selectAll().forNoKeyUpdate().$narrowType<OrderJson>();
}

export function lockOrder(tx: Tx, key: OrderKey): Promise<OrderRow> {
  return lockOrders(tx)
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow(notFound);
}

function concernsCouriers({ mode, status }: OrderRow): boolean {
  return mode === 'delivery' && (status === 'ready' || status === 'out_for_delivery');
}

function announce(tx: Tx, order: OrderRow): void {
  if (order.userId) tx.announce('orders', `user:${order.userId}`);
  if (order.paidAt) tx.announce('orders', `pharmacy:${order.pharmacyId}`);
  if (order.handoverMisses >= HANDOVER_TRIES) tx.announce('orders', 'role:support');
  if (order.returningCourierId) tx.announce('deliveries', `user:${order.returningCourierId}`);
  if (concernsCouriers(order))
    tx.announce('deliveries', order.courierId ? `user:${order.courierId}` : 'role:courier');
}

/** Writes to a locked order, adds the event and new status to its history, and tells whoever saw or now sees it. */
export async function changeOrder(
  tx: Tx,
  order: OrderRow,
  changes: Updateable<Orders>,
  event?: OrderStepKind,
): Promise<OrderRow> {
  const { status } = changes;
  if (status && !canMove(order.status, status))
    throw new Refusal(order.status === 'cancelled' ? 'order_cancelled' : 'already_changed');

  const steps = [event, status].filter(Boolean).map((kind) => ({ kind, at: tx.now }));
  const changed = await tx.db
    .updateTable('orders')
    .set({
      ...changes,
      steps: JSON.stringify([...order.steps, ...steps]),
      ...(status && isClosed(status) && { closedAt: tx.now, pickupCode: null, handoverCode: null }),
      updatedAt: tx.now,
    })
    .where('id', '=', order.id)
    .returningAll()
    .$narrowType<OrderJson>()
    .executeTakeFirstOrThrow();
  announce(tx, order);
  announce(tx, changed);
  return changed;
}
