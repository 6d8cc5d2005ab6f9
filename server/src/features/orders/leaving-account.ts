import type { Db } from '../../platform/database/connect';
import type { Tx } from '../../platform/transaction';
import { forgetPayerPhones } from '../payments/attempts';

/** A pending attempt counts, since it may yet turn into a refund. */
export async function hasOpenOrdersOrRefunds(db: Db, userId: string): Promise<boolean> {
  const open = await db
    .selectFrom('orders')
    .leftJoin('payments', 'payments.orderId', 'orders.id')
    .leftJoin('refunds', 'refunds.paymentId', 'payments.id')
    .select('orders.id')
    .where('userId', '=', userId)
    .where((eb) =>
      eb.or([
        eb('closedAt', 'is', null),
        eb('payments.status', '=', 'pending'),
        eb('refunds.status', '=', 'owed'),
      ]),
    )
    .limit(1)
    .executeTakeFirst();
  return open !== undefined;
}

/** Keeps the amounts for the books, and nothing that says who ordered what, or where. */
export async function anonymiseOrders(tx: Tx, userId: string): Promise<void> {
  await forgetPayerPhones(tx, userId);
  await tx.db
    .updateTable('orders')
    .set({
      userId: null,
      profileId: null,
      requestId: null,
      quoteId: null,
      doctorPrescriptionId: null,
      lines: '[]',
      address: null,
      cancelReason: null,
    })
    .where('userId', '=', userId)
    .execute();
}
