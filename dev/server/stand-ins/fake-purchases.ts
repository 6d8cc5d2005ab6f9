import type { PurchaseVerifier } from '@furasira/server/platform/providers/purchase-verifier';

export const fakePurchases: PurchaseVerifier = {};
