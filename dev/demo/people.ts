import { DAY, shift } from '@furasira/contract/rules/time';
import { createOwnProfile } from '@furasira/server/features/me/update-account';
import type { Tx } from '@furasira/server/platform/transaction';
import type { DemoPerson, LoginName } from './logins';

export interface PersonIds {
  userId: string;
  /** Staff have none. */
  profileId: string | undefined;
}

/** The test logins, once they are in the database. */
export type Cast = Record<LoginName, PersonIds>;

export async function addPerson(tx: Tx, { birthDate, tier, ...user }: DemoPerson): Promise<PersonIds> {
  const { id: userId } = await tx.db
    .insertInto('users')
    .values({ ...user, createdAt: tx.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (tier)
    await tx.db
      .insertInto('subscriptions')
      .values({ userId, tier, expiresAt: shift(tx.now, 365 * DAY) })
      .execute();
  return {
    userId,
    profileId: birthDate && (await createOwnProfile(tx, userId, { name: user.name, birthDate })),
  };
}
