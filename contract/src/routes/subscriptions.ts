import { z } from 'zod';
import type { ErrorTable, RouteTable } from '../route';

export const subscriptionsRoutes = {
  /** Buying and restoring alike: the store's receipts, each honoured once. */
  'POST /purchases': {
    access: ['patient'],
    body: z.object({ receipts: z.array(z.string().min(1)).max(50) }),
    response: z.object({ granted: z.boolean() }),
  },
} as const satisfies RouteTable;

export const subscriptionsErrors = {
  purchases_unavailable: 503,
  store_unreachable: 503,
} as const satisfies ErrorTable;
