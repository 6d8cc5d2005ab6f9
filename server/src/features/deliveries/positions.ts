import { shift } from '@furasira/contract/rules/time';
import { expressionBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { DB } from '../../platform/database/tables';
import { action, endpoint } from '../../platform/http/endpoint';
import { notFound } from '../../platform/refusal';
import type { Services } from '../../platform/services';

const latestPosition = jsonObjectFrom(
  expressionBuilder<DB, 'orders'>()
    .selectFrom('courierPositions')
    .select(['lat', 'lng', 'at'])
    .whereRef('orderId', '=', 'orders.id')
    .where('orders.status', '=', 'out_for_delivery')
    .orderBy('at', 'desc')
    .limit(1),
).as('position');

export const reportPositions = action('POST /courier/positions', async (tx, { caller, body, services }) => {
  // The lock keeps bursts in turn, and lets none land after the handover has erased the others.
  const order = await tx.db
    .selectFrom('orders')
    .select(['id', 'userId'])
    .where('courierId', '=', caller.userId)
    .where('closedAt', 'is', null)
    .where('status', '=', 'out_for_delivery')
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!order) return { carrying: false };

  const newest = body.positions.reduce((a, b) => (new Date(b.at) > new Date(a.at) ? b : a));
  // A position dated in the future by a wrong clock would hide all those that follow it.
  const correction = Math.min(0, tx.now.getTime() - Date.parse(newest.at));
  const at = shift(newest.at, correction);
  const rows = body.positions.map((position) => ({
    ...position,
    orderId: order.id,
    at: shift(position.at, correction),
  }));

  // A statement does not see its own insert, so this finds only what was known before.
  const newerOne = await tx.db
    .with('stored', (db) =>
      db
        .insertInto('courierPositions')
        .values(rows)
        .onConflict((conflict) => conflict.doNothing()),
    )
    .selectFrom('courierPositions')
    .select('at')
    .where('orderId', '=', order.id)
    .where('at', '>=', at)
    .limit(1)
    .executeTakeFirst();

  if (!newerOne) {
    const position = { ...newest, orderId: order.id, at: at.toISOString() };
    tx.afterCommit(() => services.realtime.to(`user:${order.userId}`).emit('courier:position', position));
  }
  return { carrying: true };
});

export const getPosition = endpoint('GET /deliveries/:id/position', ({ db }, { caller, params }) =>
  db
    .selectFrom('orders')
    .select(latestPosition)
    .where((eb) => eb.and({ id: params.id, userId: caller.userId }))
    .executeTakeFirstOrThrow(notFound),
);

/** For orders cancelled on the road, which end without any step of the courier's. */
export async function eraseStrayPositions({ db }: Services): Promise<void> {
  await db
    .deleteFrom('courierPositions')
    .using('orders')
    .whereRef('orders.id', '=', 'orderId')
    .where('status', '<>', 'out_for_delivery')
    .execute();
}
