import { action } from '../../platform/http/endpoint';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { requirePlausibleBirthDate } from '../family/require-birth-date';
import { readAccount } from './get-account';

export async function createOwnProfile(
  tx: Tx,
  userId: string,
  person: { name: string; birthDate: string },
): Promise<string> {
  requirePlausibleBirthDate(person.birthDate, tx.now);
  const { id } = await tx.db
    .insertInto('profiles')
    .values({ ...person, ownerUserId: userId, relation: 'self' })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx.db.updateTable('users').set({ profileId: id }).where('id', '=', userId).execute();
  return id;
}

export const updateAccount = action('PATCH /me', async (tx, { caller, body: { birthDate, ...changes } }) => {
  const { name, profileId } = await tx.db
    .updateTable('users')
    .set((eb) => ({ ...changes, name: changes.name ?? eb.ref('name') }))
    .where('id', '=', caller.userId)
    .returning(['name', 'profileId'])
    .executeTakeFirstOrThrow();

  if (profileId && name) {
    const profile = await tx.db
      .updateTable('profiles')
      .set({ name })
      .where('id', '=', profileId)
      .returning('birthDate')
      .executeTakeFirstOrThrow();
    if (birthDate && birthDate !== profile.birthDate) throw new Refusal('birth_date_fixed');
  } else if (birthDate) {
    if (!name) throw new Refusal('invalid_input', { field: 'name', reason: 'A birth date needs a name' });
    await createOwnProfile(tx, caller.userId, { name, birthDate });
  }

  tx.announce('me', `user:${caller.userId}`);
  return readAccount(tx.db, caller);
});
