import { TRIP_TO_PHARMACY_MS } from '@furasira/contract/rules/deliveries';
import { shift } from '@furasira/contract/rules/time';
import { sql } from 'kysely';
import type { Services } from '../../platform/services';
import { endReturn, unassignCourier } from '../orders/courier-steps';
import { notices } from '../orders/notices';
import { sweepOrders } from '../orders/sweep-orders';

/** A courier whose phone has died must not keep a paid order from the others for ever. */
export async function endStalledTrips(services: Services): Promise<void> {
  const longAgo = shift(services.clock.now(), -TRIP_TO_PHARMACY_MS);
  await sweepOrders(
    services,
    (eb) =>
      eb('status', '=', sql.lit('ready')).and('courierId', 'is not', null).and('updatedAt', '<', longAgo),
    async (tx, order) => {
      await unassignCourier(tx, services, order);
      await services.push.schedule(tx, ...notices('delivery_withdrawn', order.id, order.courierId));
    },
  );
  await sweepOrders(
    services,
    (eb) => eb('returningCourierId', 'is not', null).and('updatedAt', '<', longAgo),
    (tx, order) => endReturn(tx, services, order),
  );
}
