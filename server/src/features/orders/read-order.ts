import type { supportOrder } from '@furasira/contract/routes/orders';
import type { Point } from '@furasira/contract/rules/geo';
import { HANDOVER_TRIES } from '@furasira/contract/rules/orders';
import type { Moment } from '@furasira/contract/rules/time';
import type { MaskedPharmacy } from '@furasira/contract/schemas';
import { expressionBuilder } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { z } from 'zod';
import type { Caller } from '../../platform/caller';
import { compileOnce, type Given } from '../../platform/database/compile-once';
import type { Db } from '../../platform/database/connect';
import type { DB } from '../../platform/database/tables';
import { endpoint, type Answer } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import { maskPharmacy } from '../subscriptions/masks';
import type { OrderJson, OrderRow } from './order-row';

export type OrderAnswer = Answer<'GET /orders/:id'>;

const eb = expressionBuilder<DB, 'orders'>();

export const courierColumn = jsonObjectFrom(
  eb
    .selectFrom('users as couriers')
    .select(['name', 'phone'])
    .whereRef('couriers.id', '=', 'orders.courierId'),
).as('courier');

const settlementColumns = [
  courierColumn,
  eb('handoverMisses', '>=', HANDOVER_TRIES).$castTo<boolean>().as('handoverLocked'),
  jsonArrayFrom(
    eb
      .selectFrom('payments')
      .select([
        'payments.id',
        'method',
        'payments.status',
        'amountXof',
        'phone',
        'pageUrl',
        'createdAt as at',
      ])
      .whereRef('payments.orderId', '=', 'orders.id')
      .orderBy('createdAt'),
  ).as('payments'),
  jsonArrayFrom(
    eb
      .selectFrom('refunds')
      .select(['refunds.id', 'refunds.status', 'reason', 'amountXof', 'createdAt as at'])
      .whereRef('refunds.orderId', '=', 'orders.id')
      .orderBy('createdAt'),
  ).as('refunds'),
] as const;

/** Paying shows the pharmacy in full at every tier, as the parcel does. */
export function pharmacyAsSeen(
  caller: Caller,
  row: Pick<OrderRow, 'pharmacyId' | 'distanceKm'> &
    Point & { name: string; publicNumber: number; paidAt: Moment | null },
): MaskedPharmacy {
  const { pharmacyId: id, publicNumber: number, name, lat, lng, distanceKm } = row;
  return maskPharmacy(row.paidAt ? 'vip' : caller.tier, { id, number, name, lat, lng, distanceKm });
}

const selectOwnOrder = compileOnce((db, given: Given<{ id: string; userId: string }>) =>
  db
    .selectFrom('orders')
    .innerJoin('pharmacies', 'pharmacies.id', 'orders.pharmacyId')
    .leftJoin('profiles', 'profiles.id', 'orders.profileId')
    .selectAll('orders')
    .select([
      'pharmacies.name',
      'publicNumber',
      'lat',
      'lng',
      'district',
      'phone',
      'profiles.name as patientName',
    ])
    .select(settlementColumns)
    .where('orders.id', '=', given('id'))
    .where('orders.userId', '=', given('userId'))
    .$narrowType<OrderJson>(),
);

export async function readOrder(db: Db, caller: Caller, id: string): Promise<OrderAnswer> {
  const [order] = await selectOwnOrder(db, { id, userId: caller.userId });
  if (!order) throw notFound();
  const { paidAt, district, phone } = order;
  return Object.assign(order, {
    pharmacy: { ...pharmacyAsSeen(caller, order), ...(paidAt && { district, phone }) },
  });
}

export function readOrderForSupport(db: Db, id: string): Promise<z.output<typeof supportOrder>> {
  return db
    .selectFrom('orders')
    .innerJoin('pharmacies', 'pharmacies.id', 'orders.pharmacyId')
    .select(['orders.id', 'orders.number', 'status', 'mode', 'orders.createdAt', 'steps'])
    .select(['priority', 'bulk', 'scheduledFor', 'cancelledBy', 'cancelReason'])
    .select(['itemsXof', 'deliveryFeeXof', 'totalXof', 'name as pharmacyName', 'phone as pharmacyPhone'])
    .select(settlementColumns)
    .where('orders.id', '=', id)
    .$narrowType<Pick<OrderJson, 'steps'>>()
    .executeTakeFirstOrThrow(notFound);
}

export const getOrder = endpoint('GET /orders/:id', ({ db }, { caller, params }) =>
  readOrder(db, caller, params.id),
);
