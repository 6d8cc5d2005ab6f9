import { isPlausibleBirthDate } from '@furasira/contract/rules/time';
import { action, type BodyOf } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { requirePerk } from '../subscriptions/masks';
import { requireAdult, requireRoomInFamily } from './family-head';
import { guardianNoticeAt } from './guardianship';

export async function createDependant(
  tx: Tx,
  ownerUserId: string,
  person: BodyOf<'POST /family'>,
): Promise<string> {
  if (!isPlausibleBirthDate(person.birthDate, tx.now)) throw new Refusal('birth_date_invalid');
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
