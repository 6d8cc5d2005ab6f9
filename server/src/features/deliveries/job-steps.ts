import { action, endpoint } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import {
  assignCourier,
  collectParcel,
  endReturn,
  handOverParcel,
  reportNobodyHome,
  unassignCourier,
} from '../orders/courier-steps';
import { lockOrder } from '../orders/order-row';
import { endRun } from './runs';
import { requireFreeHands } from './shift';

export const accept = action('POST /deliveries/:id/accept', async (tx, { caller, params: { id } }) => {
  // The row's lock makes one courier's acceptances take turns, so that they hold one job at a time.
  await tx.db
    .updateTable('courierShifts')
    .set({ activeAt: tx.now })
    .where('courierId', '=', caller.userId)
    .returning('courierId')
    .executeTakeFirstOrThrow(() => new Refusal('off_shift'));
  await requireFreeHands(tx, caller.userId, id);
  await assignCourier(tx, { id, courierId: caller.userId });
  return {};
});

export const collect = action('POST /deliveries/:id/collect', async (tx, { caller, params, services }) => {
  await collectParcel(tx, services, { ...params, courierId: caller.userId });
  return {};
});

export const giveBack = action('POST /deliveries/:id/give-back', async (tx, { caller, params, services }) => {
  const run = { ...params, courierId: caller.userId };
  await unassignCourier(tx, services, await lockOrder(tx, run));
  await endRun(tx, run, 'given_back');
  return {};
});

export const nobodyHome = action(
  'POST /deliveries/:id/nobody-home',
  async (tx, { caller, params, services }) => {
    const run = { ...params, courierId: caller.userId };
    await reportNobodyHome(tx, services, run);
    await endRun(tx, run, 'nobody_home');
    return {};
  },
);

export const dropOff = action('POST /deliveries/:id/drop-off', async (tx, { caller, params, services }) => {
  await endReturn(tx, services, await lockOrder(tx, { ...params, returningCourierId: caller.userId }));
  return {};
});

// Not an `action`: a wrong code is refused, yet the try that it spent is committed.
export const handOver = endpoint(
  'POST /deliveries/:id/hand-over',
  async (services, { caller, params, body }) => {
    const run = { ...params, courierId: caller.userId };
    const refusal = await services.transact(
      async (tx) => (await handOverParcel(tx, services, run, body.code)) ?? endRun(tx, run, 'delivered'),
    );
    if (refusal) throw refusal;
    return {};
  },
);
