import { dayOf, type Moment } from './time';

export const ORDER_STATUSES = [
  'awaiting_payment',
  'paid',
  'preparing',
  'ready',
  'out_for_delivery',
  'delivered',
  'picked_up',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** What an order's history records: each status, and what happened between two. */
export const ORDER_STEPS = [
  ...ORDER_STATUSES,
  'switched_to_pickup',
  'courier_assigned',
  'courier_left',
  'nobody_home',
  'handover_released',
] as const;
export type OrderStepKind = (typeof ORDER_STEPS)[number];

export const ORDER_MODES = ['delivery', 'pickup'] as const;
export type OrderMode = (typeof ORDER_MODES)[number];

export const PAYMENT_METHODS = ['mobile_money', 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PICKUP_CODE_LENGTH = 6;
export const HANDOVER_CODE_LENGTH = 4;
export const HANDOVER_TRIES = 5;
export const LONGEST_DELIVERY_KM = 50;
export const SCHEDULE_DAYS = 30;

const NEXT_STATUSES: Record<OrderStatus, readonly OrderStatus[]> = {
  awaiting_payment: ['paid', 'cancelled'],
  paid: ['preparing', 'cancelled'],
  preparing: ['ready', 'cancelled'],
  ready: ['out_for_delivery', 'picked_up', 'cancelled'],
  out_for_delivery: ['delivered', 'ready', 'cancelled'],
  delivered: [],
  picked_up: [],
  cancelled: [],
};

export function canMove(from: OrderStatus, to: OrderStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export function isClosed(status: OrderStatus): boolean {
  return status === 'delivered' || status === 'picked_up' || status === 'cancelled';
}

export function isBeingPrepared(status: OrderStatus): boolean {
  return status === 'paid' || status === 'preparing';
}

export function patientMayCancel(status: OrderStatus): boolean {
  return status === 'awaiting_payment' || status === 'paid';
}

export function maySwitchToPickup({ mode, status }: { mode: OrderMode; status: OrderStatus }): boolean {
  return mode === 'delivery' && (isBeingPrepared(status) || status === 'ready');
}

/** Digits alone, however they are spaced. A prescription's code has letters. */
export function isPickupCode(typed: string): boolean {
  return /^\d+$/.test(typed.replace(/[\s.-]/g, ''));
}

/** A scheduled order reaches couriers on its Bamako day. */
export function isDue(scheduledFor: Moment | null, now: Date): boolean {
  return scheduledFor === null || dayOf(scheduledFor) <= dayOf(now);
}

export function linesTotal(lines: readonly { qty: number; priceXof: number }[]): number {
  return lines.reduce((sum, { qty, priceXof }) => sum + qty * priceXof, 0);
}

/** The server's settings are such a tariff. */
export interface DeliveryTariff {
  DELIVERY_BASE_XOF: number;
  DELIVERY_PER_KM_XOF: number;
}

export function deliveryFee(distanceKm: number, tariff: DeliveryTariff): number {
  return tariff.DELIVERY_BASE_XOF + tariff.DELIVERY_PER_KM_XOF * Math.ceil(distanceKm);
}
