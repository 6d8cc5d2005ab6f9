import type { PageQuery } from '@furasira/contract/schemas';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { compileOnce, type Given } from '../../platform/database/compile-once';
import { toPage } from '../../platform/database/paginate';
import { endpoint } from '../../platform/http/endpoint';
import { pharmacyAsSeen } from './read-order';

const selectOrders = compileOnce((db, given: Given<PageQuery & { userId: string }>) => {
  const latest = db
    .selectFrom('orders')
    .innerJoin('pharmacies', 'pharmacies.id', 'orders.pharmacyId')
    .select(['orders.id', 'orders.number', 'status', 'mode', 'totalXof', 'orders.createdAt', 'paidAt'])
    .select(sql<number>`jsonb_array_length(lines)`.as('lineCount'))
    .select(['pharmacyId', 'publicNumber', 'distanceKm', 'name', 'lat', 'lng'])
    .where('userId', '=', given('userId'))
    .orderBy('orders.number', 'desc')
    .limit(given('limit'))
    .offset(given('offset'));
  // One JSON value is read in half the time of its 300 cells.
  return db.selectNoFrom(jsonArrayFrom(latest).as('orders'));
});

export const listOrders = endpoint('GET /orders', async ({ db }, { caller, query }) => {
  const [found] = await selectOrders(db, {
    userId: caller.userId,
    offset: query.offset,
    limit: query.limit + 1,
  });
  const orders = found?.orders.map((order) =>
    Object.assign(order, { pharmacy: pharmacyAsSeen(caller, order) }),
  );
  return toPage(orders ?? [], query);
});
