import type { Caller } from '../../platform/caller';
import type { Db } from '../../platform/database/connect';
import { endpoint, type Answer } from '../../platform/http/endpoint';

export async function readAccount(db: Db, { userId, tier }: Caller): Promise<Answer<'GET /me'>> {
  const account = await db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.id', 'users.profileId')
    .leftJoin('subscriptions', 'subscriptions.userId', 'users.id')
    .select([
      'users.id',
      'users.name',
      'role',
      'profileId',
      'pharmacyId',
      'phone',
      'email',
      'language',
      'pictureMode',
    ])
    .select(['profiles.birthDate', 'subscriptions.expiresAt as tierExpiresAt'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...account, tier };
}

export const getAccount = endpoint('GET /me', ({ db }, { caller }) => readAccount(db, caller));
