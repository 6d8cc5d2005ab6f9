import type { Job } from '../../platform/feature';
import { endpoint } from '../../platform/http/endpoint';
import type { Services } from '../../platform/services';
import { findUnpaidAttempt, lookUpAttempt } from '../payments/attempts';
import { pollTransfers } from '../payments/poll';
import { readOrder } from './read-order';
import { settlePayment } from './settle-payment';

/** Asks the provider how an attempt stands, and acts on the answer. */
export const checkPayment: Job = {
  name: 'checkPayment',
  async run(services, id) {
    const attempt = await findUnpaidAttempt(services.db, id);
    const verdict = attempt && (await lookUpAttempt(services, attempt));
    if (attempt && verdict) await settlePayment(services, attempt, verdict);
  },
};

export function pollPayments(services: Services): Promise<void> {
  return pollTransfers(services, 'payments', checkPayment);
}

/** Anyone can send one, so its body is never read: it only says which attempt to ask about. */
export const paymentCallback = endpoint('PUT /payments/:id/callback', async (services, { params }) => {
  await checkPayment.run(services, params.id);
  return {};
});

export const checkOwnPayment = endpoint(
  'POST /orders/:id/check-payment',
  async (services, { caller, params }) => {
    const order = await readOrder(services.db, caller, params.id);
    const pending = order.payments.find(({ status }) => status === 'pending');
    if (!pending) return order;
    await checkPayment.run(services, pending.id);
    return readOrder(services.db, caller, params.id);
  },
);
