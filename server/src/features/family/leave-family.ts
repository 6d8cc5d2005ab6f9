import { isMinorAt } from '@furasira/contract/rules/time';
import type { Tx } from '../../platform/transaction';
import { announceProfile } from './announce-profile';
import { linksOf, releaseProfile } from './end-link';

/** Unties an account that is about to be deleted, so that the cascade takes only what is its own. */
export async function leaveFamily(tx: Tx, userId: string): Promise<void> {
  for (const profile of await linksOf(tx, userId).execute()) {
    if (profile.linkedUserId === userId && isMinorAt(profile.birthDate, tx.now))
      await tx.db.updateTable('profiles').set({ linkedUserId: null }).where('id', '=', profile.id).execute();
    else await releaseProfile(tx, profile);
    announceProfile(tx, profile);
  }
}
