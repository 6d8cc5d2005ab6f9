import type { OrderAddress } from '@furasira/contract/routes/orders';
import { IDLE_SHIFT_MS } from '@furasira/contract/rules/deliveries';
import type { Point } from '@furasira/contract/rules/geo';
import { HANDOVER_TRIES } from '@furasira/contract/rules/orders';
import { shift } from '@furasira/contract/rules/time';
import type { Db } from '../../platform/database/connect';
import { action, endpoint, type Answer } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { Tx } from '../../platform/transaction';
import { isInCourierReach } from '../orders/courier-offers';
import { OFFER_COLUMNS } from './offers';

type Shift = Answer<'GET /courier/shift'>;

async function readJob(db: Db, courierId: string): Promise<Shift['job']> {
  const job = await db
    .selectFrom('orders')
    .select(OFFER_COLUMNS)
    .select((eb) => [
      'address',
      eb('status', '=', 'out_for_delivery').$castTo<boolean>().as('collected'),
      eb('handoverMisses', '>=', HANDOVER_TRIES).$castTo<boolean>().as('handoverLocked'),
    ])
    .where('courierId', '=', courierId)
    .where('closedAt', 'is', null)
    .$narrowType<{ address: OrderAddress }>()
    .executeTakeFirst();
  return job ?? null;
}

async function readParcelToReturn(db: Db, courierId: string): Promise<Shift['toReturn']> {
  const parcel = await db
    .selectFrom('orders')
    .select(OFFER_COLUMNS)
    .where('returningCourierId', '=', courierId)
    .executeTakeFirst();
  return parcel ?? null;
}

/** Refuses a courier who has a parcel to return, or any job but `exceptId`. */
export async function requireFreeHands({ db }: Tx, courierId: string, exceptId?: string): Promise<void> {
  const job = await readJob(db, courierId);
  if ((job && job.id !== exceptId) || (await readParcelToReturn(db, courierId)))
    throw new Refusal('job_in_hand');
}

export const getShift = endpoint('GET /courier/shift', async ({ db }, { caller: { userId } }) => {
  const [started, job, toReturn] = await Promise.all([
    db.selectFrom('courierShifts').select('courierId').where('courierId', '=', userId).executeTakeFirst(),
    readJob(db, userId),
    readParcelToReturn(db, userId),
  ]);
  return { onShift: started !== undefined, job, toReturn };
});

async function startShift(tx: Tx, courierId: string, from: Point | undefined): Promise<void> {
  const start = { ...from, activeAt: tx.now };
  await tx.db
    .insertInto('courierShifts')
    .values({ courierId, ...start })
    .onConflict((conflict) => conflict.column('courierId').doUpdateSet(start))
    .execute();
}

export async function endShift(tx: Tx, courierId: string): Promise<void> {
  // Deleting comes first: it waits for an acceptance under way, whose job is then seen.
  await tx.db.deleteFrom('courierShifts').where('courierId', '=', courierId).execute();
  await requireFreeHands(tx, courierId);
}

export const setShift = action('PUT /courier/shift', async (tx, { caller: { userId }, body }) => {
  await (body.onShift ? startShift(tx, userId, body.from) : endShift(tx, userId));
  tx.announce('deliveries', `user:${userId}`);
  return {};
});

export const countOnShift = endpoint('GET /couriers/on-shift', ({ db }, { query: { pharmacyId } }) => {
  const shifts = db.selectFrom('courierShifts').select(db.fn.countAll<number>().as('count'));
  if (!pharmacyId) return shifts.executeTakeFirstOrThrow();
  return shifts
    .innerJoin('pharmacies', (join) => join.on('pharmacies.id', '=', pharmacyId))
    .where(isInCourierReach)
    .executeTakeFirstOrThrow();
});

/** Patients are told whether any courier is on shift, so a forgotten shift must not count. */
export async function endAbandonedShifts({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('courierShifts').where('activeAt', '<', shift(clock.now(), -IDLE_SHIFT_MS)).execute();
}
