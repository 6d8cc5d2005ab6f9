import { dayOf } from '@furasira/contract/rules/time';
import type { Services } from '../../platform/services';
import { notices } from '../orders/notices';
import { isOffered } from './offers';

/** Nothing happens to an order when its day comes, so this tells the couriers, once. */
export function offerScheduledOrders({ transact, push }: Services): Promise<void> {
  return transact(async (tx) => {
    const due = await tx.db
      .insertInto('scheduledOffers')
      .columns(['orderId'])
      .expression(
        tx.db
          .selectFrom('orders')
          .select('id')
          .where(isOffered(tx.now))
          .where('scheduledFor', 'is not', null)
          .where('updatedAt', '<', new Date(dayOf(tx.now))),
      )
      .onConflict((conflict) => conflict.doNothing())
      .returning('orderId')
      .execute();
    if (due.length === 0) return;

    const shifts = await tx.db.selectFrom('courierShifts').select('courierId').execute();
    const couriers = shifts.map(({ courierId }) => courierId);
    for (const { orderId } of due)
      await push.schedule(tx, ...notices('delivery_offered', orderId, ...couriers));
    tx.announce('deliveries', 'role:courier');
  });
}
