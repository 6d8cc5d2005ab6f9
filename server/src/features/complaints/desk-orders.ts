import type { OrderAddress } from '@furasira/contract/routes/orders';
import { HANDOVER_TRIES } from '@furasira/contract/rules/orders';
import { paginate } from '../../platform/database/paginate';
import { action, endpoint } from '../../platform/http/endpoint';
import { releaseHandover } from '../orders/courier-steps';
import { readOrderForSupport } from '../orders/read-order';

/** A courier is waiting at a door, so these reach the desk without anyone filing a complaint. */
export const listLockedHandovers = endpoint('GET /support/handovers', ({ db }, { query }) =>
  paginate(
    db
      .selectFrom('orders')
      .leftJoin('users', 'users.id', 'orders.userId')
      .select(['orders.id', 'number', 'name as patientName', 'updatedAt as since'])
      .where('closedAt', 'is', null)
      .where('handoverMisses', '>=', HANDOVER_TRIES)
      .orderBy('updatedAt')
      .orderBy('number'),
    query,
  ),
);

export const getDeskOrder = endpoint('GET /support/orders/:id', async ({ db }, { params: { id } }) => {
  const [order, patient] = await Promise.all([
    readOrderForSupport(db, id),
    db
      .selectFrom('orders')
      .innerJoin('users', 'users.id', 'orders.userId')
      .select(['name', 'phone', 'address'])
      .where('orders.id', '=', id)
      .$narrowType<{ address: OrderAddress | null }>()
      .executeTakeFirst(),
  ]);
  return {
    ...order,
    patientName: patient?.name ?? null,
    patientPhone: patient?.address?.phone ?? patient?.phone ?? null,
  };
});

export const release = action('POST /support/orders/:id/release', async (tx, { params }) => {
  await releaseHandover(tx, params.id);
  return {};
});
