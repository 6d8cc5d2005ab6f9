import type { Relation } from '@furasira/contract/rules/family';
import { isMinorAt } from '@furasira/contract/rules/time';
import { endpoint } from '../../platform/http/endpoint';

export const getFamily = endpoint('GET /family', async ({ db, clock }, { caller }) => {
  const [relatives, holder] = await Promise.all([
    db
      .selectFrom('profiles')
      .select(['id as profileId', 'name', 'birthDate', 'relation', 'linkedUserId'])
      .where('ownerUserId', '=', caller.userId)
      .where('relation', '<>', 'self')
      .$narrowType<{ relation: Relation }>()
      .orderBy('birthDate')
      .orderBy('name')
      .execute(),
    db
      .selectFrom('profiles')
      .innerJoin('users', 'users.id', 'profiles.ownerUserId')
      .select('users.name')
      .where('linkedUserId', '=', caller.userId)
      .executeTakeFirst(),
  ]);
  return {
    holderName: holder?.name ?? null,
    relatives: relatives.map(({ linkedUserId, ...relative }) => ({
      ...relative,
      isMinor: isMinorAt(relative.birthDate, clock.now()),
      hasSignIn: linkedUserId !== null,
    })),
  };
});
