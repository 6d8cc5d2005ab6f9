import { COURIER_REACH_KM } from '@furasira/contract/rules/deliveries';
import { DAY, dayOf, shift } from '@furasira/contract/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { distanceFrom } from '../pharmacies/nearby';
import { notices } from './notices';

/** For a row of `orders`: its parcel waits at the pharmacy for a courier, and its day has come. */
export function isOffered(now: Date): RawBuilder<boolean> {
  return sql`(orders.status = 'ready' and orders.mode = 'delivery'
    and orders.courier_id is null and orders.returning_courier_id is null
    and (orders.scheduled_for is null or orders.scheduled_for < ${shift(dayOf(now), DAY)}))`;
}

const kmFromShift = distanceFrom({ lat: sql`courier_shifts.lat`, lng: sql`courier_shifts.lng` });

/** For a row of `courierShifts` and one of `pharmacies`. */
export const isInCourierReach = sql<boolean>`coalesce(${kmFromShift} <= ${sql.lit(COURIER_REACH_KM)}, true)`;

/** Tells the couriers on shift in its town of an order, if it is on offer. */
export async function offerToCouriers(
  tx: Tx,
  { push }: Services,
  orderId: string,
  except?: string | null,
): Promise<void> {
  const shifts = await tx.db
    .selectFrom('orders')
    .innerJoin('pharmacies', 'pharmacies.id', 'orders.pharmacyId')
    .innerJoin('courierShifts', (join) => join.on(isInCourierReach))
    .select('courierShifts.courierId')
    .where('orders.id', '=', orderId)
    .where(isOffered(tx.now))
    .execute();
  const couriers = shifts.map(({ courierId }) => courierId).filter((id) => id !== except);
  await push.schedule(tx, ...notices('delivery_offered', orderId, ...couriers));
}
