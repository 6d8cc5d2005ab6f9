import { TRIP_TO_PHARMACY_MS } from '@furasira/contract/rules/deliveries';
import { shift } from '@furasira/contract/rules/time';
import { sql } from 'kysely';
import type { Services } from '../../platform/services';
import { sweepEach } from '../../platform/sweep-each';
import { endReturn, unassignCourier } from '../orders/courier-steps';
import { notices } from '../orders/notices';
import { lockOrders } from '../orders/order-row';

// A courier whose phone has died must not keep a paid order from the others for ever.

const lockStalled: typeof lockOrders = (tx) =>
  lockOrders(tx).where('updatedAt', '<', shift(tx.now, -TRIP_TO_PHARMACY_MS));

export function withdrawUncollectedJobs(services: Services): Promise<void> {
  return sweepEach(
    services,
    (tx) => lockStalled(tx).where('status', '=', sql.lit('ready')).where('courierId', 'is not', null),
    async (tx, order) => {
      await unassignCourier(tx, services, order);
      await services.push.schedule(tx, ...notices('delivery_withdrawn', order.id, order.courierId));
    },
  );
}

export function endUnconfirmedReturns(services: Services): Promise<void> {
  return sweepEach(
    services,
    (tx) => lockStalled(tx).where('returningCourierId', 'is not', null),
    (tx, order) => endReturn(tx, services, order),
  );
}
