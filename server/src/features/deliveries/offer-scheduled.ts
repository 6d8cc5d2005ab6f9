import { dayOf } from '@furasira/contract/rules/time';
import type { Services } from '../../platform/services';
import { isOffered, offerToCouriers } from '../orders/courier-offers';

/** Nothing happens to an order when its day comes, so this tells the couriers, once. */
export function offerScheduledOrders(services: Services): Promise<void> {
  return services.transact(async (tx) => {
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

    for (const { orderId } of due) {
      await offerToCouriers(tx, services, orderId);
      tx.announce('deliveries', 'role:courier');
    }
  });
}
