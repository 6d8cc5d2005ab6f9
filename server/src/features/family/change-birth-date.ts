import { isMinorAt } from '@furasira/contract/rules/time';
import { notFound, Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/transaction';
import { announceProfile } from './announce-profile';
import { guardianNoticeAt } from './guardianship';
import { requirePlausibleBirthDate } from './require-birth-date';

/** Never into childhood: that would open an adult's record to their family, and take its lock away. */
export async function changeBirthDate(tx: Tx, profileId: string, birthDate: string): Promise<void> {
  requirePlausibleBirthDate(birthDate, tx.now);
  const profile = await tx.db
    .selectFrom('profiles')
    .select(['birthDate', 'relation', 'ownerUserId', 'linkedUserId'])
    .where('id', '=', profileId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (isMinorAt(birthDate, tx.now) && !isMinorAt(profile.birthDate, tx.now))
    throw new Refusal('adult_stays_adult');

  await tx.db
    .updateTable('profiles')
    .set({
      birthDate,
      guardianNoticeAt: profile.relation === 'self' ? null : guardianNoticeAt(birthDate, tx.now),
    })
    .where('id', '=', profileId)
    .execute();
  announceProfile(tx, profile);
}
