import type { DeskComplaint } from '@furasira/contract/routes/complaints';
import { isMinorAt } from '@furasira/contract/rules/time';
import type { Db } from '../../platform/database/connect';

/** Those an author can speak for. An adult with their own sign-in speaks for themselves. */
export async function peopleOfAuthor(db: Db, userId: string, now: Date): Promise<DeskComplaint['people']> {
  const people = await db
    .selectFrom('profiles')
    .select(['id as profileId', 'name', 'birthDate', 'linkedUserId'])
    .where((eb) => eb.or({ ownerUserId: userId, linkedUserId: userId }))
    .orderBy('birthDate')
    .execute();
  return people.filter(
    ({ linkedUserId, birthDate }) => (linkedUserId ?? userId) === userId || isMinorAt(birthDate, now),
  );
}
