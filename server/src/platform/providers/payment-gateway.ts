import type { PaymentMethod } from '@furasira/contract/rules/orders';

/** A movement of money, either way. Its `id` is ours, and the provider acts on each id only once. */
interface Transfer {
  id: string;
  amountXof: number;
}

export interface Charge extends Transfer {
  method: PaymentMethod;
  /** The wallet to ask, for mobile money. */
  phone: string | null;
}

interface Reversal extends Transfer {
  /** The `reference` of the charge that succeeded. */
  chargeReference: string;
}

/** What the provider says of a transfer. `reference` is its own name for it, and `cause` a code for the log. */
export type Verdict =
  | { status: 'pending'; reference?: string; pageUrl?: string }
  | { status: 'succeeded'; reference: string; amountXof: number }
  | { status: 'failed'; cause?: string };

/**
 * A call that throws has an unknown outcome, which `lookUp` finds later.
 * The provider may `PUT /payments/<charge id>/callback` to have a charge looked up sooner.
 */
export interface PaymentGateway {
  methods: PaymentMethod[];
  /** For a provider that moves only multiples of this many francs. */
  stepXof?: number;
  charge: (charge: Charge) => Promise<Verdict>;
  refund: (reversal: Reversal) => Promise<Verdict>;
  /** Undefined when the provider has never heard of the transfer. */
  lookUp: (transfer: { id: string; reference: string | null }) => Promise<Verdict | undefined>;
}
