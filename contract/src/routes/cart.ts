import { z } from 'zod';
import type { ErrorTable, RouteTable } from '../route';
import { LIMITS } from '../rules/limits';
import { day, francs, id, maskedPharmacy, point } from '../schemas';
import { fulfilment, order } from './orders';

const checkedLine = z.object({
  medicineId: id,
  state: z.enum(['available', 'out_of_stock', 'prescription_needed']),
  priceXof: z.number().optional(),
});
export type CheckedLine = z.output<typeof checkedLine>;

/** `priceXof` is the price that the patient saw, if their tier shows one. It is compared, never charged. */
const orderedLine = z.object({ medicineId: id, qty: z.int().min(1), priceXof: francs.optional() });

// The cart itself stays on the phone.
export const cartRoutes = {
  'POST /cart/check': {
    access: ['patient'],
    body: z.object({ pharmacyId: id, medicineIds: z.array(id).min(1).max(LIMITS.lines), point }),
    response: z.object({
      pharmacy: maskedPharmacy,
      open: z.boolean(),
      onDuty: z.boolean(),
      lines: z.array(checkedLine),
    }),
  },
  'POST /orders': {
    access: ['patient'],
    body: fulfilment.extend({
      profileId: id,
      pharmacyId: id,
      lines: z
        .array(orderedLine)
        .min(1)
        .max(LIMITS.lines)
        .refine((lines) => new Set(lines.map(({ medicineId }) => medicineId)).size === lines.length),
      point: point.optional(),
      bulk: z.boolean().default(false),
      scheduledFor: day.optional(),
    }),
    response: order,
  },
} as const satisfies RouteTable;

export const cartErrors = {
  out_of_stock: 409,
  prescription_needed: 409,
  price_changed: 409,
} as const satisfies ErrorTable;
