import { endpoint } from '../../platform/http/endpoint';

export const getUsualPayment = endpoint('GET /payments/usual', async ({ db }, { caller }) => {
  const latest = await db
    .selectFrom('orders')
    .innerJoin('payments', 'payments.id', 'orders.paymentId')
    .select(['method', 'phone'])
    .where('userId', '=', caller.userId)
    .where('paidAt', 'is not', null)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest ?? {};
});
