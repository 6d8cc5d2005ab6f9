import type { QueueStage } from '@furasira/contract/routes/orders';
import type { OrderStatus } from '@furasira/contract/rules/orders';
import { dayOf } from '@furasira/contract/rules/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { pharmacyOf, type Caller } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';
import { paginate } from '../../platform/database/paginate';
import type { DB } from '../../platform/database/tables';
import { endpoint, type Answer } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import type { OrderJson } from './order-row';
import { courierColumn } from './read-order';

export const OPEN_STAGES: Record<Exclude<QueueStage, 'done'>, OrderStatus[]> = {
  to_prepare: ['paid', 'preparing'],
  ready: ['ready', 'out_for_delivery'],
};

type QueuedOrder = Answer<'GET /pharmacy/orders'>['items'][number];

function paidOrders(db: Db, caller: Caller): SelectQueryBuilder<DB, 'orders', QueuedOrder> {
  return db
    .selectFrom('orders')
    .select(['id', 'number', 'status', 'mode', 'createdAt', 'paidAt', 'lines', 'itemsXof', 'steps'])
    .select(['priority', 'bulk', 'scheduledFor', 'cancelledBy', 'cancelReason'])
    .select((eb) => [
      courierColumn,
      sql<string | null>`address ->> 'district'`.as('district'),
      eb
        .selectFrom('profiles')
        .select('name')
        .whereRef('profiles.id', '=', 'orders.profileId')
        .as('patientName'),
      eb.fn
        .coalesce(
          sql<string | null>`address ->> 'phone'`,
          eb.selectFrom('users').select('phone').whereRef('users.id', '=', 'orders.userId'),
        )
        .as('patientPhone'),
      eb
        .selectFrom('prescriptionRequests')
        .select('fileRefs')
        .whereRef('prescriptionRequests.id', '=', 'orders.requestId')
        .where('orders.status', '<>', 'cancelled')
        .as('fileRefs'),
      eb
        .selectFrom('doctorPrescriptions')
        .select(sql<boolean>`used_for_order_id is not distinct from orders.id`.as('verified'))
        .whereRef('doctorPrescriptions.id', '=', 'orders.doctorPrescriptionId')
        .as('verified'),
    ])
    .where('pharmacyId', '=', pharmacyOf(caller))
    .where('paidAt', 'is not', null)
    .$narrowType<Omit<OrderJson, 'address'> & { paidAt: Date }>();
}

export const listQueue = endpoint('GET /pharmacy/orders', ({ db, clock }, { caller, query }) => {
  const orders = paidOrders(db, caller);
  if (query.stage === 'done')
    return paginate(orders.where('closedAt', 'is not', null).orderBy('paidAt', 'desc'), query);

  const dueDay = sql`greatest(scheduled_for::date, ${dayOf(clock.now())}::date)`;
  return paginate(
    orders
      .where('closedAt', 'is', null)
      .where('status', 'in', OPEN_STAGES[query.stage])
      .orderBy(dueDay)
      .orderBy('priority', 'desc')
      .orderBy('paidAt'),
    query,
  );
});

export function readPharmacyOrder(db: Db, caller: Caller, id: string): Promise<QueuedOrder> {
  return paidOrders(db, caller).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export const getPharmacyOrder = endpoint('GET /pharmacy/orders/:id', ({ db }, { caller, params }) =>
  readPharmacyOrder(db, caller, params.id),
);
