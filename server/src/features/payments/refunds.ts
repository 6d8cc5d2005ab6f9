import { randomUUID } from 'node:crypto';
import type { Updateable } from 'kysely';
import type { RefundReason, Refunds } from '../../platform/database/tables';
import type { Job } from '../../platform/feature';
import type { Verdict } from '../../platform/providers/payment-gateway';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { askGateway } from './ask-gateway';
import { pollTransfers } from './poll';

/** Records the debt with the act that causes it. The table refuses more than what was paid. */
export async function oweRefund(
  tx: Tx,
  refund: { paymentId: string; amountXof: number; reason: RefundReason },
): Promise<void> {
  if (refund.amountXof === 0) return;
  const { orderId } = await tx.db
    .updateTable('payments')
    .set((eb) => ({ refundedXof: eb('refundedXof', '+', refund.amountXof) }))
    .where('id', '=', refund.paymentId)
    .returning('orderId')
    .executeTakeFirstOrThrow();
  const { id } = await tx.db
    .insertInto('refunds')
    .values({ ...refund, orderId, createdAt: tx.now, pollAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx.enqueue(settleRefund, id);
}

/** Owes back all that is still kept of a payment. */
export async function oweBalance(tx: Tx, paymentId: string, reason: RefundReason): Promise<void> {
  const { amountXof, refundedXof } = await tx.db
    .selectFrom('payments')
    .select(['amountXof', 'refundedXof'])
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  await oweRefund(tx, { paymentId, reason, amountXof: amountXof - refundedXof });
}

function changesFor(verdict: Verdict): Updateable<Refunds> {
  switch (verdict.status) {
    case 'pending':
      return { status: 'owed', reference: verdict.reference };
    case 'failed':
      return { transferId: randomUUID(), reference: null };
    case 'succeeded':
      return { status: 'settled', reference: verdict.reference, pollAt: null };
  }
}

export const settleRefund: Job = {
  name: 'settleRefund',
  async run(services, refundId) {
    const refund = await services.db
      .selectFrom('refunds')
      .innerJoin('payments', 'payments.id', 'refunds.paymentId')
      .innerJoin('orders', 'orders.id', 'refunds.orderId')
      .select(['transferId as id', 'refunds.amountXof', 'refunds.reference', 'refunds.orderId', 'userId'])
      .select('payments.reference as chargeReference')
      .where('refunds.id', '=', refundId)
      .where('refunds.status', '=', 'owed')
      .$narrowType<{ chargeReference: string }>()
      .executeTakeFirst();
    if (!refund) return;

    const verdict = await askGateway(
      services,
      async (gateway) => (await gateway.lookUp(refund)) ?? gateway.refund(refund),
    );
    if (!verdict) return;
    if (verdict.status === 'failed') services.log.warn({ refundId }, 'the provider turned a refund down');

    await services.transact(async (tx) => {
      const changed = await tx.db
        .updateTable('refunds')
        .set(changesFor(verdict))
        .where((eb) => eb.and({ id: refundId, transferId: refund.id, status: 'owed' }))
        .returning('status')
        .executeTakeFirst();
      const { userId, orderId } = refund;
      if (changed?.status !== 'settled' || !userId) return;
      await services.push.schedule(tx, { userId, kind: 'refund_settled', subjectId: orderId });
      tx.announce('orders', `user:${userId}`);
    });
  },
};

export function pollRefunds(services: Services): Promise<void> {
  return pollTransfers(services, 'refunds', settleRefund);
}
