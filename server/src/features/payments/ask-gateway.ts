import type { PaymentGateway, Verdict } from '../../platform/providers/payment-gateway';
import type { Services } from '../../platform/services';

/** Never call it inside a transaction. Undefined means that the outcome is unknown, and will be polled. */
export async function askGateway(
  { gateway, log }: Services,
  question: (gateway: PaymentGateway) => Promise<Verdict | undefined>,
): Promise<Verdict | undefined> {
  try {
    return gateway && (await question(gateway));
  } catch (err) {
    log.warn({ err }, 'the payment provider gave no answer');
    return undefined;
  }
}
