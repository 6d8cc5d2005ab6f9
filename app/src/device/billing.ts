import type { PaidTier } from '@furasira/contract/rules/tiers';

/** The app store. Each call rejects when the store cannot be reached. */
export interface Billing {
  /** As the store writes them, in the buyer's currency. */
  getPrices: () => Promise<Record<PaidTier, string>>;
  /** A receipt for the server to verify, or undefined when the buyer or the store said no. */
  buy: (tier: PaidTier) => Promise<string | undefined>;
  restore: () => Promise<string[]>;
}
