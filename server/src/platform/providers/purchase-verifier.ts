import type { PaidTier } from '@furasira/contract/rules/tiers';

export interface Purchase {
  /** The store's own id for it. */
  id: string;
  tier: PaidTier;
}

export interface PurchaseVerifier {
  /** Asks the store. Undefined means that it does not vouch for the receipt; a rejection, that it could not be asked. */
  verify: (receipt: string) => Promise<Purchase | undefined>;
}
