import type { PaymentGateway, Verdict } from '../../platform/providers/payment-gateway';
import type { Services } from '../../platform/services';

/** Never call it inside a transaction. Undefined means that the outcome is unknown, and will be polled. */
export async function askGateway(
  { gateway, log }: Services,
  question: (gateway: PaymentGateway) => Promise<Verdict | undefined>,
): Promise<Verdict | undefined> {
  try {
    const verdict = gateway && (await question(gateway));
    if (verdict?.status === 'failed') log.info({ cause: verdict.cause }, 'a transfer failed');
    return verdict;
  } catch (err) {
    log.warn({ err }, 'the payment provider gave no answer');
    return undefined;
  }
}
