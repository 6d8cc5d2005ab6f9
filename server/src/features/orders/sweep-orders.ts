import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { DB } from '../../platform/database/tables';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { lockOrder, type OrderRow } from './order-row';

/** Acts on each overdue order in a transaction of its own, so that one that fails holds up no other. */
export async function sweepOrders(
  { db, transact, log }: Services,
  isOverdue: (order: ExpressionBuilder<DB, 'orders'>) => Expression<SqlBool>,
  act: (tx: Tx, order: OrderRow) => Promise<void>,
): Promise<void> {
  const overdue = db.selectFrom('orders').select('id').where(isOverdue);
  for (const { id } of await overdue.execute()) {
    await transact(async (tx) => {
      const order = await lockOrder(tx, { id });
      const { rows: stillOverdue } = await tx.db.executeQuery(overdue.where('id', '=', id));
      if (stillOverdue.length > 0) await act(tx, order);
    }).catch((err: unknown) => log.error({ err, orderId: id }, 'an overdue order was left as it is'));
  }
}
