import { hash } from 'node:crypto';
import { IDEMPOTENCY_HEADER } from '@furasira/contract/api';
import { hasPerk } from '@furasira/contract/rules/tiers';
import { takeTurn } from '../../platform/database/lock';
import { endpoint, type Call } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { requirePhone } from '../auth/identifier';
import { requireUsablePrescription } from '../consultations/prescription-use';
import { askGateway } from '../payments/ask-gateway';
import { openAttempt, type Attempt } from '../payments/attempts';
import { transferable } from '../payments/transferable';
import { checkPayment } from './check-payment';
import { deliveryTerms } from './delivery-terms';
import { changeOrder, lockOrder } from './order-row';
import { readOrder } from './read-order';
import { settlePayment } from './settle-payment';

/** What is left to do once the transaction has committed. With none of these, nothing is. */
interface Opening {
  toCharge?: Attempt;
  toCheck?: string;
  newTotalXof?: number;
}

async function openPayment(tx: Tx, call: Call<'POST /orders/:id/pay'>): Promise<Opening> {
  const { caller, params, body, services, request } = call;
  const order = await lockOrder(tx, { id: params.id, userId: caller.userId });
  if (order.status === 'cancelled') throw new Refusal('order_cancelled');
  if (order.paidAt) return {};
  if (order.paymentId) return { toCheck: order.paymentId };

  if (!services.gateway?.methods.includes(body.method)) throw new Refusal('payment_unavailable');
  if (order.mode === 'delivery' && !order.address) throw new Refusal('address_needed');
  if (order.doctorPrescriptionId) await requireUsablePrescription(tx, order.doctorPrescriptionId, order.id);
  const phone = body.method === 'mobile_money' ? requirePhone(body.phone ?? '') : null;

  if (hasPerk(caller.tier, 'freeDelivery')) await takeTurn(tx, `free delivery:${caller.userId}`);
  const { freeDeliveryMonth, ...terms } = await deliveryTerms(tx, services.settings, caller, order);
  const totalXof = order.itemsXof + terms.deliveryFeeXof;
  if (totalXof !== body.totalXof) {
    await changeOrder(tx, order, terms);
    return { newTotalXof: totalXof };
  }

  const key = request.headers[IDEMPOTENCY_HEADER];
  const requestKey = key ? hash('sha256', JSON.stringify([key, body]), 'base64url') : null;
  const attempt = await openAttempt(tx, {
    orderId: order.id,
    requestKey,
    method: body.method,
    phone,
    amountXof: transferable(services, totalXof),
  });
  if (attempt) await changeOrder(tx, order, { ...terms, freeDeliveryMonth, paymentId: attempt.id });
  return { toCharge: attempt };
}

export const pay = endpoint('POST /orders/:id/pay', async (services, call) => {
  const { toCharge, toCheck, newTotalXof } = await services.transact((tx) => openPayment(tx, call));
  if (newTotalXof) throw new Refusal('total_changed', { totalXof: newTotalXof });
  if (toCheck) await checkPayment.run(services, toCheck);
  if (toCharge) {
    const verdict = await askGateway(services, (gateway) => gateway.charge(toCharge));
    if (verdict) await settlePayment(services, toCharge, verdict);
  }
  return readOrder(services.db, call.caller, call.params.id);
});
