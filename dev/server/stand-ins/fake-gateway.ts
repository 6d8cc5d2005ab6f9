import type { Clock } from '@furasira/server/platform/clock';
import type { PaymentGateway } from '@furasira/server/platform/providers/payment-gateway';
import type { FastifyInstance } from 'fastify';

export interface FakeGateway extends PaymentGateway {
  /** Adds the provider's own pages, and lets it call the API back. */
  attach: (api: FastifyInstance) => void;
}

export function createFakeGateway(_clock: Clock): FakeGateway {
  return { methods: [], attach: () => undefined };
}
