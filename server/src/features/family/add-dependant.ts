import { action, type BodyOf } from '../../platform/http/endpoint';
import type { Tx } from '../../platform/transaction';
import { requirePerk } from '../subscriptions/masks';
import { requireAdult, requireRoomInFamily } from './family-head';
import { guardianNoticeAt } from './guardianship';
import { requirePlausibleBirthDate } from './require-birth-date';

export async function createDependant(
  tx: Tx,
  ownerUserId: string,
  person: BodyOf<'POST /family'>,
): Promise<string> {
  requirePlausibleBirthDate(person.birthDate, tx.now);
  await requireRoomInFamily(tx, ownerUserId);
  const { id } = await tx.db
    .insertInto('profiles')
    .values({ ...person, ownerUserId, guardianNoticeAt: guardianNoticeAt(person.birthDate, tx.now) })
    .returning('id')
    .executeTakeFirstOrThrow();
  tx.announce('family', `user:${ownerUserId}`);
  return id;
}

export const addDependant = action('POST /family', async (tx, { caller, body }) => {
  await requireAdult(tx, caller);
  requirePerk(caller, 'dependants');
  return { profileId: await createDependant(tx, caller.userId, body) };
});
