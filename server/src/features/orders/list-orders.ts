import { sql } from 'kysely';
import { paginate } from '../../platform/database/paginate';
import { endpoint } from '../../platform/http/endpoint';
import { pharmacyAsSeen } from './read-order';

const lineCount = sql<number>`jsonb_array_length(lines)`.as('lineCount');

export const listOrders = endpoint('GET /orders', async ({ db }, { caller, query }) => {
  const { items, nextOffset } = await paginate(
    db
      .selectFrom('orders')
      .innerJoin('pharmacies', 'pharmacies.id', 'orders.pharmacyId')
      .select([
        'orders.id',
        'orders.number',
        'status',
        'mode',
        'totalXof',
        'orders.createdAt',
        'paidAt',
        lineCount,
      ])
      .select(['pharmacyId', 'publicNumber', 'distanceKm', 'name', 'lat', 'lng'])
      .where('userId', '=', caller.userId)
      .orderBy('orders.number', 'desc'),
    query,
  );
  return { items: items.map((order) => Object.assign(order, { pharmacy: pharmacyAsSeen(caller, order) })), nextOffset };
});
