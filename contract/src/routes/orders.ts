import { z } from 'zod';
import type { ErrorTable, Received, RouteTable } from '../route';
import { LIMITS } from '../rules/limits';
import { ORDER_MODES, ORDER_STATUSES, ORDER_STEPS, PAYMENT_METHODS } from '../rules/orders';
import { byId, day, empty, id, instant, maskedPharmacy, pageOf, pageQuery, point } from '../schemas';
import { address } from './places';

const status = z.enum(ORDER_STATUSES);
const mode = z.enum(ORDER_MODES);
const method = z.enum(PAYMENT_METHODS);
const typed = z.string().max(LIMITS.nameLength);

/** How the patient wants an order to reach them. */
export const fulfilment = z.object({ mode, address: address.nullish() });
export type Fulfilment = z.output<typeof fulfilment>;

/** `name` is the whole label, strength included. A free-text line has no `medicineId`. */
const orderLine = z.object({
  medicineId: id.nullable(),
  name: z.string(),
  qty: z.number(),
  priceXof: z.number(),
});
export type OrderLine = z.output<typeof orderLine>;

const orderAddress = point.extend({ district: z.string(), landmark: z.string(), phone: z.string() });
export type OrderAddress = z.output<typeof orderAddress>;

const orderStep = z.object({ kind: z.enum(ORDER_STEPS), at: z.string() });
export type OrderStep = z.output<typeof orderStep>;

const payment = z.object({
  id,
  method,
  status: z.enum(['pending', 'succeeded', 'failed']),
  amountXof: z.number(),
  at: instant,
});
export type Payment = Received<typeof payment>;

const refund = z.object({
  id,
  status: z.enum(['owed', 'settled']),
  reason: z.enum(['cancelled', 'switched_to_pickup', 'unexpected_payment']),
  amountXof: z.number(),
  at: instant,
});
export type Refund = Received<typeof refund>;

const heading = z.object({ id, number: z.number(), status, mode, createdAt: instant });

const progress = heading.extend({
  priority: z.boolean(),
  bulk: z.boolean(),
  scheduledFor: instant.nullable(),
  itemsXof: z.number(),
  steps: z.array(orderStep),
  courier: z.object({ name: z.string().nullable(), phone: z.string().nullable() }).nullable(),
  cancelledBy: z.enum(['patient', 'pharmacy', 'support', 'expiry', 'prescription']).nullable(),
  cancelReason: z.string().nullable(),
});
export type OrderProgress = Received<typeof progress>;

const settlement = progress.extend({
  deliveryFeeXof: z.number(),
  totalXof: z.number(),
  payments: z.array(payment),
  refunds: z.array(refund),
  handoverLocked: z.boolean(),
});

/** What support sees: steps and money, never medicines or codes. */
export const supportOrder = settlement.extend({
  pharmacyName: z.string(),
  pharmacyPhone: z.string().nullable(),
});

export const order = settlement.extend({
  profileId: id.nullable(),
  patientName: z.string().nullable(),
  requestId: id.nullable(),
  lines: z.array(orderLine),
  pharmacy: maskedPharmacy.extend({ district: z.string().optional(), phone: z.string().nullish() }),
  address: orderAddress.nullable(),
  payments: z.array(payment.extend({ phone: z.string().nullable(), pageUrl: z.string().nullable() })),
  handoverCode: z.string().nullable(),
  pickupCode: z.string().nullable(),
});
export type Order = Received<typeof order>;

const orderSummary = heading.extend({
  totalXof: z.number(),
  lineCount: z.number(),
  pharmacy: maskedPharmacy,
});
export type OrderSummary = Received<typeof orderSummary>;

const pharmacyOrder = progress.extend({
  lines: z.array(orderLine),
  paidAt: instant,
  patientName: z.string().nullable(),
  patientPhone: z.string().nullable(),
  district: z.string().nullable(),
  /** The photos of the prescription that it was quoted from. */
  fileRefs: z.array(id).nullable(),
  /** Null unless it comes from a doctor's prescription. */
  verified: z.boolean().nullable(),
});
export type PharmacyOrder = Received<typeof pharmacyOrder>;

const queueStage = z.enum(['to_prepare', 'ready', 'done']);
export type QueueStage = z.output<typeof queueStage>;

const takings = z.object({
  /** The last seven Bamako days, today last. */
  days: z.array(z.object({ day, orders: z.number(), cancelled: z.number(), takingsXof: z.number() })),
  toPrepare: z.number(),
  ready: z.number(),
});
export type Takings = Received<typeof takings>;

export const ordersRoutes = {
  'GET /orders': { access: ['patient'], query: pageQuery, response: pageOf(orderSummary) },
  'GET /orders/:id': { access: ['patient'], params: byId, response: order },
  'PATCH /orders/:id': { access: ['patient'], params: byId, body: fulfilment, response: order },
  'POST /orders/:id/pay': {
    access: ['patient'],
    params: byId,
    body: z.object({ method, phone: typed.nullish(), totalXof: z.int().min(0) }),
    response: order,
  },
  'POST /orders/:id/check-payment': { access: ['patient'], params: byId, response: order },
  'POST /orders/:id/switch-to-pickup': { access: ['patient'], params: byId, response: order },
  'POST /orders/:id/cancel': {
    access: ['patient', 'pharmacy', 'support'],
    params: byId,
    body: z.object({ reason: z.string().trim().max(LIMITS.textLength).optional() }),
    response: empty,
  },

  /** How the caller last paid, so that paying again needs no typing. */
  'GET /payments/usual': {
    access: ['patient'],
    response: z.object({ method, phone: z.string().nullable() }).partial(),
  },
  'PUT /payments/:id/callback': { access: 'public', params: byId, response: empty },

  'GET /pharmacy/orders': {
    access: ['pharmacy'],
    query: pageQuery.extend({ stage: queueStage.default('to_prepare') }),
    response: pageOf(pharmacyOrder),
  },
  'GET /pharmacy/orders/:id': { access: ['pharmacy'], params: byId, response: pharmacyOrder },
  'POST /pharmacy/orders/:id/prepare': { access: ['pharmacy'], params: byId, response: empty },
  'POST /pharmacy/orders/:id/ready': { access: ['pharmacy'], params: byId, response: empty },
  'POST /pharmacy/pickups': { access: ['pharmacy'], body: z.object({ code: typed }), response: byId },
  'GET /pharmacy/takings': { access: ['pharmacy'], response: takings },
} as const satisfies RouteTable;

export const ordersErrors = {
  address_needed: 400,
  address_too_far: 400,
  schedule_invalid: 400,
  cancel_reason_needed: 400,
  pickup_code_unknown: 404,
  request_already_ordered: 409,
  total_changed: 409,
  payment_pending: 409,
  order_cancelled: 409,
  order_not_ready: 409,
  order_unverified: 409,
  too_late_to_cancel: 409,
  too_late_for_pickup: 409,
  order_taken: 409,
  handover_code_wrong: 409,
  handover_locked: 423,
  payment_unavailable: 503,
} as const satisfies ErrorTable;
