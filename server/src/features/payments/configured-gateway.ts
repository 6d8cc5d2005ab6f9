import type { PaymentGateway } from '../../platform/providers/payment-gateway';

/** The gateway that the operator's settings describe, if they describe one. */
export function configuredGateway(_environment: NodeJS.ProcessEnv): PaymentGateway | undefined {
  return undefined;
}
