import type { OrderAddress } from '@furasira/contract/routes/orders';
import { IDLE_SHIFT_MS } from '@furasira/contract/rules/deliveries';
import { shift } from '@furasira/contract/rules/time';
import type { Db } from '../../platform/database/connect';
import { action, endpoint, type Answer } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import { OFFER_COLUMNS } from './offers';

type Shift = Answer<'GET /courier/shift'>;

export async function readJob(db: Db, courierId: string): Promise<Shift['job']> {
  const job = await db
    .selectFrom('orders')
    .select(OFFER_COLUMNS)
    .select((eb) => ['address', eb('status', '=', 'out_for_delivery').$castTo<boolean>().as('collected')])
    .where('courierId', '=', courierId)
    .where('closedAt', 'is', null)
    .$narrowType<{ address: OrderAddress }>()
    .executeTakeFirst();
  return job ?? null;
}

export const getShift = endpoint('GET /courier/shift', async ({ db }, { caller }) => {
  const [started, job] = await Promise.all([
    db
      .selectFrom('courierShifts')
      .select('courierId')
      .where('courierId', '=', caller.userId)
      .executeTakeFirst(),
    readJob(db, caller.userId),
  ]);
  return { onShift: started !== undefined, job };
});

export const setShift = action('PUT /courier/shift', async (tx, { caller: { userId: courierId }, body }) => {
  if (body.onShift) {
    await tx.db
      .insertInto('courierShifts')
      .values({ courierId, activeAt: tx.now })
      .onConflict((conflict) => conflict.column('courierId').doUpdateSet({ activeAt: tx.now }))
      .execute();
  } else {
    // Deleting comes first: it waits for an acceptance under way, whose job is then seen.
    await tx.db.deleteFrom('courierShifts').where('courierId', '=', courierId).execute();
    if (await readJob(tx.db, courierId)) throw new Refusal('job_in_hand');
  }
  tx.announce('deliveries', `user:${courierId}`);
  return {};
});

export const countOnShift = endpoint('GET /couriers/on-shift', ({ db }) =>
  db.selectFrom('courierShifts').select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow(),
);

/** Patients are told whether any courier is on shift, so a forgotten shift, or a former courier's, must not count. */
export async function endAbandonedShifts({ db, clock }: Services): Promise<void> {
  await db
    .deleteFrom('courierShifts')
    .using('users')
    .whereRef('users.id', '=', 'courierId')
    .where((eb) =>
      eb.or([eb('activeAt', '<', shift(clock.now(), -IDLE_SHIFT_MS)), eb('role', '<>', 'courier')]),
    )
    .execute();
}
