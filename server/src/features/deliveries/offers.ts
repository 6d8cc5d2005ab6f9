import { DAY, dayOf, shift } from '@furasira/contract/rules/time';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { paginate } from '../../platform/database/paginate';
import type { DB } from '../../platform/database/tables';
import { endpoint } from '../../platform/http/endpoint';

const order = expressionBuilder<DB, 'orders'>();

export const destinationDistrict = sql<string>`orders.address ->> 'district'`;

/** All that any courier may know of an order: places, and never what is in the parcel or whose it is. */
export const OFFER_COLUMNS = [
  'orders.id',
  'orders.number',
  'orders.priority',
  'orders.distanceKm',
  destinationDistrict.as('district'),
  jsonObjectFrom(
    order
      .selectFrom('pharmacies')
      .select(['name', 'district', 'lat', 'lng', 'phone'])
      .whereRef('pharmacies.id', '=', 'orders.pharmacyId'),
  )
    .$notNull()
    .as('pharmacy'),
] as const;

export function isOffered(now: Date): Expression<SqlBool> {
  return order.and([
    order('status', '=', sql.lit('ready')),
    order('mode', '=', sql.lit('delivery')),
    order('orders.courierId', 'is', null),
    order.or([order('scheduledFor', 'is', null), order('scheduledFor', '<', shift(dayOf(now), DAY))]),
  ]);
}

export const listOffers = endpoint('GET /deliveries/offers', ({ db, clock }, { caller, query }) =>
  paginate(
    db
      .selectFrom('orders')
      .innerJoin('courierShifts', (join) => join.on('courierShifts.courierId', '=', caller.userId))
      .select(OFFER_COLUMNS)
      .where(isOffered(clock.now()))
      .orderBy('priority', 'desc')
      .orderBy('paidAt')
      .orderBy('number'),
    query,
  ),
);
