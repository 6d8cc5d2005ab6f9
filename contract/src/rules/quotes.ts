import { medicineTitle } from './medicines';
import { linesTotal } from './orders';
import { HOUR, MINUTE } from './time';

export const REQUEST_STATUSES = ['draft', 'sent', 'quoted', 'chosen', 'expired', 'cancelled'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const REQUEST_RULES = {
  pages: 3,
  readingMs: 20_000,
  openPerAccount: 5,
  lifetimeMs: 24 * HOUR,
  /** How long a patient waits for a first quote before the on-duty list is offered. */
  patienceMs: 15 * MINUTE,
} as const;

export const AVAILABILITIES = ['available', 'equivalent', 'missing'] as const;
export type Availability = (typeof AVAILABILITIES)[number];

interface PricedLine {
  availability: Availability;
  qty: number;
  priceXof: number;
}

export function countLines(
  lines: readonly { availability: Availability }[],
  availability: Availability,
): number {
  return lines.filter((line) => line.availability === availability).length;
}

export function suppliedLines<Line extends { availability: Availability }>(lines: readonly Line[]): Line[] {
  return lines.filter(({ availability }) => availability !== 'missing');
}

export function quoteTotal(lines: readonly PricedLine[]): number {
  return linesTotal(suppliedLines(lines));
}

export function totalWithDelivery(quote: { totalXof: number; deliveryFeeXof: number }): number {
  return quote.totalXof + quote.deliveryFeeXof;
}

/** The same for two readings of one line. */
export function lineKey({
  name,
  dose,
  qty,
  form,
}: {
  name: string;
  dose: string;
  qty: number;
  form?: string | undefined;
}): string {
  return [name, dose, qty, form].join('|');
}

export function lineTitle({ name, dose }: { name: string; dose: string }): string {
  return medicineTitle({ name, strength: dose });
}

/** Pharmacies may still quote, and the patient choose. */
export function isOpenStatus(status: RequestStatus): boolean {
  return status === 'sent' || status === 'quoted';
}
