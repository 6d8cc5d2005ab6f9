import { expect } from 'vitest';
import type { Site } from './site';

/**
 * Each order has been charged once, and refunded once if cancelled. Each of these was announced once, and the
 * provider has moved no other money.
 */
export async function expectEachPaidOnce({ database, provider }: Site) {
  const orders = await database.query(`
    select id, status, total_xof,
      array(select id::text from payments where order_id = orders.id and status = 'succeeded') as charges,
      array(select transfer_id::text from refunds where order_id = orders.id) as refunds,
      array(select kind from notifications where subject_id = orders.id and kind <> 'payment_failed') as notices
    from orders`);
  const moved = new Map(
    provider.transfers.map(({ correlationId, transaction }) => [correlationId, Number(transaction.amount)]),
  );
  const amountsOf = (ids: string[]) => ids.map((id) => moved.get(id));

  for (const { id, status, total_xof: total, charges, refunds, notices } of orders) {
    const paid = { charged: [total], refunded: [], notices: ['order_received', 'payment_succeeded'] };
    const cancelled = {
      ...paid,
      refunded: [total],
      notices: ['order_cancelled', ...paid.notices, 'refund_settled'],
    };
    expect(
      { charged: amountsOf(charges), refunded: amountsOf(refunds), notices: notices.sort() },
      id,
    ).toEqual(status === 'cancelled' ? cancelled : paid);
  }
  expect([...moved.keys()].sort()).toEqual(
    orders.flatMap(({ charges, refunds }) => [...charges, ...refunds]).sort(),
  );
}
