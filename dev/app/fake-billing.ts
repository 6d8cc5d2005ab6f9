import type { Billing } from '@furasira/app/src/device/billing';

export const fakeBilling: Billing = {};
