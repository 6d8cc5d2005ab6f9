import type { OrderAddress } from '@furasira/contract/routes/orders';
import type { Address, SavedAddress } from '@furasira/contract/routes/places';
import { distanceKm, type Point } from '@furasira/contract/rules/geo';
import { deliveryFee, LONGEST_DELIVERY_KM, type DeliveryTariff } from '@furasira/contract/rules/orders';
import { hasPerk } from '@furasira/contract/rules/tiers';
import { dayOf } from '@furasira/contract/rules/time';
import type { Caller } from '../../platform/caller';
import { notFound, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { saveAddress } from '../places/addresses';
import type { OrderRow } from './order-row';

type Reading = Pick<Tx, 'db' | 'now'>;

function monthOf(now: Date): string {
  return dayOf(now).slice(0, 7);
}

/** Whether a delivery that the caller paid for now would be free. */
export async function hasFreeDelivery({ db, now }: Reading, caller: Caller): Promise<boolean> {
  if (!hasPerk(caller.tier, 'freeDelivery')) return false;
  const holder = await db
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', caller.userId)
    .where('freeDeliveryMonth', '=', monthOf(now))
    .executeTakeFirst();
  return !holder;
}

/** What the caller's tier makes of an order now. Only a payment stores `freeDeliveryMonth`, and so holds it. */
export async function deliveryTerms(
  reading: Reading,
  tariff: DeliveryTariff,
  caller: Caller,
  order: Pick<OrderRow, 'mode' | 'distanceKm'>,
): Promise<Pick<OrderRow, 'deliveryFeeXof' | 'freeDeliveryMonth' | 'priority'>> {
  const delivered = order.mode === 'delivery';
  const free = delivered && (await hasFreeDelivery(reading, caller));
  return {
    deliveryFeeXof: delivered && !free ? deliveryFee(order.distanceKm, tariff) : 0,
    freeDeliveryMonth: free ? monthOf(reading.now) : null,
    priority: hasPerk(caller.tier, 'priorityDelivery'),
  };
}

export function pharmacyPosition({ db }: Reading, pharmacyId: string): Promise<Point> {
  return db
    .selectFrom('pharmacies')
    .select(['lat', 'lng'])
    .where('id', '=', pharmacyId)
    .executeTakeFirstOrThrow(notFound);
}

export function isWithinReach(pharmacy: Point, address: Point): boolean {
  return distanceKm(pharmacy, address) <= LONGEST_DELIVERY_KM;
}

export function toOrderAddress({ lat, lng, district, landmark, phone }: SavedAddress): OrderAddress {
  return { lat, lng, district, landmark, phone };
}

/** Checks an address that the patient gave, and saves it for next time. */
export async function acceptAddress(
  tx: Tx,
  caller: Caller,
  pharmacy: Point,
  typed: Address,
): Promise<OrderAddress> {
  const saved = await saveAddress(tx, caller.userId, typed);
  if (!isWithinReach(pharmacy, saved)) throw new Refusal('address_too_far', { limit: LONGEST_DELIVERY_KM });
  return toOrderAddress(saved);
}
