import type { DeletionPlan } from '@furasira/contract/routes/me';
import { isMinorAt } from '@furasira/contract/rules/time';
import type { Caller } from '../../platform/caller';
import { endpoint } from '../../platform/http/endpoint';
import type { Tx } from '../../platform/transaction';
import { hasOpenOrdersOrRefunds } from '../orders/leaving-account';

type Reading = Pick<Tx, 'db' | 'now'>;

async function findObstacle(
  { db, now }: Reading,
  { userId, profileId }: Caller,
): Promise<DeletionPlan['waitsFor']> {
  const awaitedOrCarried = await db
    .selectFrom('orders')
    .select('id')
    .where('closedAt', 'is', null)
    .where((eb) => eb('profileId', '=', profileId).or('courierId', '=', userId))
    .executeTakeFirst();
  if (awaitedOrCarried || (await hasOpenOrdersOrRefunds(db, userId))) return 'open_orders';

  const promised = await db
    .selectFrom('slots')
    .select('id')
    .where('practitionerId', '=', userId)
    .where('bookedBy', 'is not', null)
    .where('endsAt', '>', now)
    .executeTakeFirst();
  return promised ? 'open_bookings' : null;
}

export async function planDeletion(reading: Reading, caller: Caller): Promise<DeletionPlan> {
  const { userId } = caller;
  const family = await reading.db
    .selectFrom('profiles')
    .select(['name', 'birthDate', 'linkedUserId'])
    .where((eb) => eb.or({ ownerUserId: userId, linkedUserId: userId }))
    .where('relation', '<>', 'self')
    .orderBy('birthDate')
    .execute();
  const relatives = family.filter(({ linkedUserId }) => linkedUserId !== userId);
  return {
    waitsFor: await findObstacle(reading, caller),
    erasedNames: relatives.filter(({ linkedUserId }) => !linkedUserId).map(({ name }) => name),
    keptNames: relatives.filter(({ linkedUserId }) => linkedUserId).map(({ name }) => name),
    staysWithGuardian: family.some(
      ({ linkedUserId, birthDate }) => linkedUserId === userId && isMinorAt(birthDate, reading.now),
    ),
  };
}

export const getDeletionPlan = endpoint('GET /me/deletion', ({ db, clock }, { caller }) =>
  planDeletion({ db, now: clock.now() }, caller),
);
