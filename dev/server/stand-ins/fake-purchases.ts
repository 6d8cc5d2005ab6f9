import { PAID_TIERS } from '@furasira/contract/rules/tiers';
import type { PurchaseVerifier } from '@furasira/server/platform/providers/purchase-verifier';

/** Vouches for the receipts of the fake store, which read `paid:<tier>:<id>`. */
export const fakePurchases: PurchaseVerifier = {
  verify(receipt) {
    const tier = PAID_TIERS.find((candidate) => receipt.startsWith(`paid:${candidate}:`));
    return Promise.resolve(tier && { id: receipt, tier });
  },
};
