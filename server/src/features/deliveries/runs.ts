import { DAY, shift } from '@furasira/contract/rules/time';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { paginate } from '../../platform/database/paginate';
import type { DB, RunOutcome } from '../../platform/database/tables';
import { endpoint } from '../../platform/http/endpoint';
import type { Tx } from '../../platform/transaction';
import type { Run } from '../orders/courier-steps';
import { destinationDistrict } from './offers';

/** Adds a finished job to the courier's day, and erases where they rode. */
export async function endRun(tx: Tx, { id, courierId }: Run, outcome: RunOutcome): Promise<void> {
  const toDistrict = tx.db
    .selectFrom('orders')
    .select(destinationDistrict.as('district'))
    .where('id', '=', id);
  await tx.db
    .insertInto('deliveryRuns')
    .values({ orderId: id, courierId, outcome, toDistrict, endedAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await tx.db.deleteFrom('courierPositions').where('orderId', '=', id).execute();
}

function riddenOn(day: string, courierId: string): Expression<SqlBool> {
  const run = expressionBuilder<DB, 'deliveryRuns'>();
  return run.and([
    run('deliveryRuns.courierId', '=', courierId),
    run('endedAt', '>=', new Date(day)),
    run('endedAt', '<', shift(day, DAY)),
  ]);
}

export const listRuns = endpoint('GET /courier/runs', ({ db }, { caller, query }) =>
  paginate(
    db
      .selectFrom('deliveryRuns')
      .innerJoin('orders', 'orders.id', 'orderId')
      .innerJoin('pharmacies', 'pharmacies.id', 'orders.pharmacyId')
      .select([
        'deliveryRuns.id',
        'orders.number',
        'outcome',
        'pharmacies.district as fromDistrict',
        'toDistrict',
        'distanceKm',
        'endedAt',
      ])
      .where(riddenOn(query.day, caller.userId))
      .orderBy('endedAt', 'desc')
      .orderBy('deliveryRuns.id'),
    query,
  ),
);

export const getTotals = endpoint('GET /courier/totals', ({ db }, { caller, query }) =>
  db
    .selectFrom('deliveryRuns')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select((eb) => [
      eb.fn.countAll<number>().as('delivered'),
      eb.fn.coalesce(eb.fn.sum<number>('distanceKm'), eb.lit(0)).as('distanceKm'),
    ])
    .where(riddenOn(query.day, caller.userId))
    .where('outcome', '=', 'delivered')
    .executeTakeFirstOrThrow(),
);
