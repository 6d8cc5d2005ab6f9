import { z } from 'zod';
import type { ErrorTable, RouteTable } from '../route';
import { PAYMENT_METHODS } from '../rules/orders';
import { empty } from '../schemas';

export const systemRoutes = {
  'GET /health': { access: 'public', response: empty },
  'GET /capabilities': {
    access: 'public',
    response: z.object({
      sms: z.boolean(),
      purchases: z.boolean(),
      paymentMethods: z.array(z.enum(PAYMENT_METHODS)),
      emergency: z.object({ ambulance: z.string(), fireBrigade: z.string() }),
    }),
  },
} as const satisfies RouteTable;

export const systemErrors = {
  invalid_input: 400,
  over_limit: 400,
  signed_out: 401,
  upgrade_needed: 402,
  forbidden: 403,
  not_found: 404,
  already_changed: 409,
  body_too_large: 413,
  internal: 500,
} as const satisfies ErrorTable;
