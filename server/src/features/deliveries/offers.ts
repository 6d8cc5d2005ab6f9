import { expressionBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { paginate } from '../../platform/database/paginate';
import type { DB } from '../../platform/database/tables';
import { endpoint } from '../../platform/http/endpoint';
import { isInCourierReach, isOffered } from '../orders/courier-offers';

export const destinationDistrict = sql<string>`orders.address ->> 'district'`;

/** All that any courier may know of an order: places, and never what is in the parcel or whose it is. */
export const OFFER_COLUMNS = [
  'orders.id',
  'orders.number',
  'orders.priority',
  'orders.distanceKm',
  destinationDistrict.as('district'),
  jsonObjectFrom(
    expressionBuilder<DB, 'orders'>()
      .selectFrom('pharmacies')
      .select(['name', 'district', 'lat', 'lng', 'phone'])
      .whereRef('pharmacies.id', '=', 'orders.pharmacyId'),
  )
    .$notNull()
    .as('pharmacy'),
] as const;

export const listOffers = endpoint('GET /deliveries/offers', ({ db, clock }, { caller, query }) =>
  paginate(
    db
      .selectFrom('orders')
      .innerJoin('pharmacies', 'pharmacies.id', 'orders.pharmacyId')
      .innerJoin('courierShifts', (join) => join.on('courierShifts.courierId', '=', caller.userId))
      .select(OFFER_COLUMNS)
      .where(isOffered(clock.now()))
      .where(isInCourierReach)
      .orderBy('priority', 'desc')
      .orderBy('paidAt')
      .orderBy('number'),
    query,
  ),
);
