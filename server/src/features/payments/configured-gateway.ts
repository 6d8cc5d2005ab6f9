import type { PaymentGateway } from '../../platform/providers/payment-gateway';
import { readSettings } from '../../platform/settings';
import { createGsmaGateway } from './gsma/gateway';
import { gsmaSettings } from './gsma/settings';

/** The gateway that the operator's settings describe, if they describe one. Half a description stops the start. */
export function configuredGateway(environment: NodeJS.ProcessEnv): PaymentGateway | undefined {
  const wanted = Object.keys(gsmaSettings.shape).some((name) => environment[name]);
  return wanted ? createGsmaGateway(readSettings(gsmaSettings, environment)) : undefined;
}
