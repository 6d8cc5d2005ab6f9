import { shift } from '@furasira/contract/rules/time';
import type { Stage } from './stage';

const PAUSE_MS = 5000;

/** Each pharmacy takes its paid orders one step further, after a pause long enough to see each. */
export async function prepareOrders({ services: { db, clock }, actAs }: Stage): Promise<void> {
  const waiting = await db
    .selectFrom('orders')
    .innerJoin('users as staff', 'staff.pharmacyId', 'orders.pharmacyId')
    .distinctOn('orders.id')
    .select(['orders.id', 'staff.id as staffId'])
    .where('closedAt', 'is', null)
    .where('status', 'in', ['paid', 'preparing'])
    .where('updatedAt', '<=', shift(clock.now(), -PAUSE_MS))
    .execute();

  for (const { id, staffId } of waiting) {
    const staff = await actAs(staffId);
    const params = { id };
    const { status, verified } = await staff.call('GET /pharmacy/orders/:id', { params });
    if (verified === false)
      await staff.attempt('POST /doctor-prescriptions/verify', { body: { orderId: id } });
    await staff.attempt(`POST /pharmacy/orders/:id/${status === 'paid' ? 'prepare' : 'ready'}`, { params });
  }
}
